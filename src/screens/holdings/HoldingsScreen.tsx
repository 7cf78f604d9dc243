import { useMemo, type ReactElement } from 'react';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { selectHoldings } from '../../../domain/owners/holdings';
import { createHoldingsTable } from '../../../domain/owners/holdingsTable';
import { SUBSETS } from '../../../domain/owners/subsets';
import { findArea, WORLD } from '../../../domain/query/area';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import { Chip, Chips } from '../shared/ui/Chip';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { HoldingRow } from './HoldingRow';
import { HoldingsFigures } from './HoldingsFigures';

/** The plants behind one total of a company, each by the company's share. */
export function HoldingsScreen({ route }: ScreenProps<'Holdings'>): ReactElement {
  const { name, fuel, areaId = 'world' } = route.params;
  const subset = SUBSETS[route.params.subset ?? 'operating'];
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const goTo = useGoTo();
  const area = findArea(dataset, areaId) ?? WORLD;
  const selection = useMemo(
    () => selectHoldings(dataset, name, { subset, fuel, area: area.area }, currentYear),
    [dataset, name, subset, fuel, area, currentYear],
  );
  const fuelLabel = fuel === 'renewable' ? 'Renewables' : fuel && FUEL_PROFILES[fuel].label;
  const criteria = [subset.label, fuelLabel, area !== WORLD && area.name]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <HeaderExport
        title={`${name} ${criteria}`}
        table={() => createHoldingsTable(selection)}
        disabled={selection.holdings.length === 0}
      />
      <ListScreen
        testID="holdings"
        data={selection.holdings}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <HoldingRow dataset={selection.dataset} holding={item} />}
        ListHeaderComponent={
          <ListHeading title={name} caption={`${criteria} · by equity share`}>
            <HoldingsFigures subject={`${name} · ${criteria}`} holdings={selection.holdings} />
            {fuel === 'storage' && <BatteryCoverageNote />}
            <Chips>
              <Chip
                role="button"
                label="Company page"
                trailingIcon="chevron-right"
                onPress={() => goTo.owner(name)}
              />
              {area !== WORLD && (
                <Chip
                  role="button"
                  label={area.name}
                  trailingIcon="chevron-right"
                  onPress={() => goTo.area(area.id)}
                />
              )}
            </Chips>
          </ListHeading>
        }
        ListEmptyComponent={
          <EmptyState
            icon="domain-off"
            title="No such plants"
            text="The company’s page shows what it holds."
          />
        }
      />
    </>
  );
}
