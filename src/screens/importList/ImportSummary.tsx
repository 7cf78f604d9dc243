import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '../../../domain/format/format';
import type { EntryMatch, MatchStatus } from '../../../domain/saved/import/matchEntries';
import { hasUndecodedName } from '../../../domain/saved/import/readEntries';
import { space } from '../../theme';
import { Button } from '../shared/ui/Button';
import { Card } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';

export const STATUS_LABELS: Record<MatchStatus, string> = {
  matched: 'Matched',
  ambiguous: 'To choose',
  unmatched: 'Not found',
};

interface ImportSummaryProps {
  fileName: string;
  matches: readonly EntryMatch[];
  counts: Record<MatchStatus, number>;
  plantCount: number;
  onCreate(): void;
  onChooseFile(): void;
}

export function ImportSummary(props: ImportSummaryProps): ReactElement {
  const { fileName, matches, counts, plantCount, onCreate, onChooseFile } = props;
  const hasEncodingError = matches.some(
    ({ entry, status }) => status === 'unmatched' && hasUndecodedName(entry),
  );
  const hasNoMatch = matches.every(({ status }) => status === 'unmatched');

  return (
    <View style={styles.summary}>
      <Card>
        <Muted variant="labelMedium" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Muted>
        <Figures
          figures={(['matched', 'ambiguous', 'unmatched'] as const).map((status) => ({
            label: STATUS_LABELS[status],
            value: formatNumber(counts[status]),
          }))}
        />
        <Button mode="contained" disabled={plantCount === 0} onPress={() => onCreate()}>
          {`Import ${formatCount(plantCount, 'plant')}`}
        </Button>
      </Card>
      {(hasEncodingError || hasNoMatch) && (
        <>
          <Note tone="caution">
            {hasEncodingError
              ? 'Some letters could not be read. In your spreadsheet, save the file as “CSV UTF-8”.'
              : 'No row matched. Check that the plants’ column is headed “name” or “id”.'}
          </Note>
          <Button mode="outlined" onPress={() => onChooseFile()}>
            Choose another file
          </Button>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
