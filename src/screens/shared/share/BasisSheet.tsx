import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  formatCitation,
  formatDatasetVersion,
  type CitedFigure,
} from '../../../../domain/citation/basis';
import { useDataset } from '../../../services/dataset/useDataset';
import { useServices } from '../../../services/Services';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SourceRow } from './SourceRow';

const COPIED_LABEL = 'Citation copied';

interface BasisSheetProps {
  figure: CitedFigure;
  onClose(): void;
}

/** Shows a figure's method, sources, releases and licences, and copies its citation. */
export function BasisSheet({ figure, onClose }: BasisSheetProps): ReactElement {
  const { subject, label, value, basis } = figure;
  const dataset = useDataset();
  return (
    <Sheet title={label} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content} testID="basis-sheet">
        <View accessible>
          <Text variant="headlineMedium">{value}</Text>
          <Muted variant="bodyMedium">
            {subject} · {basis.label}
          </Muted>
        </View>
        <Text variant="bodyMedium">{basis.method}</Text>
        {basis.sources.length > 0 && (
          <RowsCard>
            {basis.sources.map((source, index) => (
              <SourceRow key={index} source={source} />
            ))}
          </RowsCard>
        )}
        <Muted selectable>{formatDatasetVersion(dataset)}</Muted>
      </ScrollView>
      <CopyCitation citation={formatCitation(dataset, figure)} />
    </Sheet>
  );
}

function CopyCitation({ citation }: { citation: string }): ReactElement {
  const { copyText, logger } = useServices();
  const [status, setStatus] = useState<'ready' | 'copied' | 'failed'>('ready');
  const isCopied = status === 'copied';
  useAnnouncement(isCopied ? COPIED_LABEL : null);

  async function copyCitation(): Promise<void> {
    try {
      await copyText(citation);
      setStatus('copied');
    } catch (error) {
      logger.logError('Copying a citation', error);
      setStatus('failed');
    }
  }

  return (
    <View style={styles.footer}>
      {status === 'failed' && (
        <Note tone="error">The citation could not be copied. Try again.</Note>
      )}
      <Button mode="contained" icon={isCopied ? 'check' : 'content-copy'} onPress={copyCitation}>
        {isCopied ? COPIED_LABEL : 'Copy citation'}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.md, padding: space.lg },
});
