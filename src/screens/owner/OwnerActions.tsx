import { useState, type ReactElement } from 'react';
import { createCompanyFilter } from '../../../domain/owners/companyScope';
import { selectAllHoldings } from '../../../domain/owners/holdings';
import { createHoldingsTable } from '../../../domain/owners/holdingsTable';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { SaveToListSheet } from '../shared/saved/SaveToListSheet';
import { useCsvExport } from '../shared/share/useCsvExport';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';

export function OwnerActions({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { name } = portfolio;
  const dataset = useDataset();
  const goTo = useGoTo();
  const { exportCsv, isExporting } = useCsvExport();
  const [isSaving, setIsSaving] = useState(false);
  return (
    <ActionTiles>
      <ActionTile
        icon="map-outline"
        label="Map"
        spokenLabel="Show on map"
        onPress={() => goTo.filterOnMap(createCompanyFilter(portfolio))}
      />
      <ActionTile
        icon="chart-timeline-variant"
        label="Outlook"
        onPress={() => goTo.screen('Outlook', { companyName: name })}
      />
      <ActionTile
        icon="bookmark-plus-outline"
        label="Save"
        spokenLabel="Save as list"
        onPress={() => setIsSaving(true)}
      />
      <ActionTile
        icon="tray-arrow-down"
        label="CSV"
        spokenLabel="Export CSV"
        active={isExporting}
        onPress={() => exportCsv(name, createHoldingsTable(selectAllHoldings(dataset, name)))}
      />
      {isSaving && (
        <SaveToListSheet
          rows={selectAllHoldings(dataset, name).holdings.map(({ row }) => row)}
          suggestedName={name}
          onClose={() => setIsSaving(false)}
        />
      )}
    </ActionTiles>
  );
}
