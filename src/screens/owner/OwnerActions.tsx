import { useMemo, useState, type ReactElement } from 'react';
import { holdingsTable } from '../../../domain/owners/holdingsTable';
import { createCompanyFilter, type Portfolio } from '../../../domain/owners/portfolio';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { SaveToListSheet } from '../shared/saved/SaveToListSheet';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';

export function OwnerActions({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name, holdings } = portfolio;
  const dataset = useDataset();
  const goTo = useGoTo();
  const { exportCsv, isExporting } = useCsvExport();
  const [isSaving, setIsSaving] = useState(false);
  const rows = useMemo(() => holdings.map(({ row }) => row), [holdings]);
  return (
    <ActionTiles>
      <ActionTile
        icon="map-outline"
        label="Show on map"
        onPress={() => goTo.filterOnMap(createCompanyFilter(portfolio))}
      />
      <ActionTile icon="bookmark-outline" label="Save as list" onPress={() => setIsSaving(true)} />
      <ActionTile
        icon="tray-arrow-down"
        label={isExporting ? 'Exporting…' : 'Export CSV'}
        active={isExporting}
        onPress={() => exportCsv(name, holdingsTable(dataset, holdings))}
      />
      {isSaving && (
        <SaveToListSheet rows={rows} suggestedName={name} onClose={() => setIsSaving(false)} />
      )}
    </ActionTiles>
  );
}
