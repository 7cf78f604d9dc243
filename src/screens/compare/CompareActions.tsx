import { useState, type ReactElement } from 'react';
import { createComparisonTable } from '../../../domain/saved/exportTables';
import type { PlantRef } from '../../../domain/saved/items';
import type { Located } from '../../../domain/saved/plantRefs';
import { suggestComparisonName } from '../../../domain/saved/suggestedName';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { SaveSheet } from '../shared/saved/SaveSheet';
import { ShareSheet } from '../shared/share/ShareSheet';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { ComparisonCard } from './ComparisonCard';

interface CompareActionsProps {
  plants: readonly PlantRef[];
  located: Located;
  /** Absent for the Compare set, which can be saved. */
  savedName?: string;
  onAdd(): void;
}

export function CompareActions(props: CompareActionsProps): ReactElement {
  const { plants, located, savedName, onAdd } = props;
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const { exportCsv } = useCsvExport();
  const [sheet, setSheet] = useState<'save' | 'share' | null>(null);
  const name = savedName ?? suggestComparisonName(plants);
  const closeSheet = (): void => setSheet(null);

  return (
    <ActionTiles>
      <ActionTile icon="plus" label="Add" spokenLabel="Add plants" onPress={onAdd} />
      {savedName === undefined && (
        <ActionTile icon="bookmark-plus-outline" label="Save" onPress={() => setSheet('save')} />
      )}
      <ActionTile icon="share-variant-outline" label="Share" onPress={() => setSheet('share')} />
      <ActionTile
        icon="tray-arrow-down"
        label="CSV"
        spokenLabel="Export CSV"
        onPress={() => exportCsv(name, createComparisonTable(dataset, located, currentYear))}
      />
      {sheet === 'save' && (
        <SaveSheet
          content={{ kind: 'comparison', plants: [...plants] }}
          suggestedName={name}
          onClose={closeSheet}
        />
      )}
      {sheet === 'share' && (
        <ShareSheet subject={name} onClose={closeSheet}>
          <ComparisonCard
            title={savedName}
            plants={located.rows.map(dataset.plantAt)}
            missing={located.missing}
          />
        </ShareSheet>
      )}
    </ActionTiles>
  );
}
