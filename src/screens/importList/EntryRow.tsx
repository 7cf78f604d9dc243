import type { ReactElement } from 'react';
import { formatCount, formatNumber } from '../../../domain/format/format';
import type { EntryMatch } from '../../../domain/saved/import/matchEntries';
import { useDataset } from '../../services/dataset/useDataset';
import { PlantRow } from '../shared/plant/PlantRow';
import { IconTile } from '../shared/ui/IconTile';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';

interface EntryRowProps {
  match: EntryMatch;
  selectedRow: number | undefined;
  hasChoice: boolean;
  onPress(): void;
}

/** One row of the file: the plant that it adds, or its own text if it adds none. */
export function EntryRow({ match, selectedRow, hasChoice, onPress }: EntryRowProps): ReactElement {
  const { entry, rows } = match;
  const dataset = useDataset();
  const rowLabel = `Row ${formatNumber(entry.rowNumber)}`;

  if (selectedRow !== undefined) {
    const plant = dataset.plantAt(selectedRow);
    return (
      <PlantRow testID="import-entry" plant={plant} onPress={onPress}>
        {entry.name !== plant.name && (
          <Muted numberOfLines={1}>{`${rowLabel}: ${entry.name}`}</Muted>
        )}
      </PlantRow>
    );
  }

  const hasCandidates = rows.length > 0;
  const prompt = hasCandidates ? formatCount(rows.length, 'possible plant') : 'Tap to search';
  return (
    <ListRow
      testID="import-entry"
      leading={
        hasChoice ? (
          <IconTile icon="minus" />
        ) : (
          <IconTile icon={hasCandidates ? 'help' : 'magnify'} tone="caution" />
        )
      }
      title={entry.name}
      subtitle={`${rowLabel} · ${hasChoice ? 'Left out' : prompt}`}
      onPress={onPress}
    />
  );
}
