import { useMemo, type ReactElement } from 'react';
import { co2, formatNumber, power } from '../../../domain/format/format';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { selectHoldings, sumHoldings, type HoldingTotals } from '../../../domain/owners/holdings';
import { createHoldingsTable } from '../../../domain/owners/holdingsTable';
import { SUBSETS } from '../../../domain/owners/subsets';
import { findArea, WORLD } from '../../../domain/query/area';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import { Chip, Chips } from '../shared/ui/Chip';
import { EmptyState } from '../shared/ui/EmptyState';
import { Figures, type Figure } from '../shared/ui/Figures';
import { ListScreen } from '../shared/ui/Screen';
import { HoldingRow } from './HoldingRow';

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
            <Figures figures={listFigures(sumHoldings(dataset, selection.holdings))} />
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

function listFigures({ plantCount, capacityMw, annualCo2T }: HoldingTotals): Figure[] {
  return [
    { label: 'Capacity', ...power(capacityMw) },
    ...(annualCo2T > 0 ? [{ label: 'CO₂ a year', ...co2(annualCo2T) }] : []),
    { label: plantCount === 1 ? 'Plant' : 'Plants', value: formatNumber(plantCount) },
  ];
}
