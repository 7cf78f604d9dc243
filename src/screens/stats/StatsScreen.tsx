import type { ReactElement } from 'react';
import {
  describeTotalCapacity,
  describeTotalCo2,
  findPlantSources,
} from '../../../domain/citation/totalBasis';
import { co2, formatNumber, power } from '../../../domain/format/format';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { selectRows } from '../../../domain/query/selection';
import { worldOf } from '../../../domain/rankings/world';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { ChartSection } from '../shared/share/ChartSection';
import { CitedFigures } from '../shared/share/CitedFigures';
import { BelowFold } from '../shared/ui/BelowFold';
import { Card, RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Muted } from '../shared/ui/Muted';
import { Screen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { CapacityByContinent } from './CapacityByContinent';
import { DatasetCard } from './DatasetCard';
import { ToolTiles } from './ToolTiles';

export function StatsScreen(): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const world = worldOf(dataset);
  const rows = selectRows(dataset, DEFAULT_FILTER);

  return (
    <Screen>
      <ToolTiles />
      <Section title="The world" caption="Operating plants. Rooftop solar is not included.">
        <Card>
          <CitedFigures
            subject="World"
            figures={[
              {
                label: 'Capacity',
                ...power(world.capacityMw),
                basis: describeTotalCapacity(dataset, rows),
              },
              {
                label: 'CO₂ a year',
                ...co2(world.annualCo2T),
                basis: describeTotalCo2(dataset, rows),
              },
            ]}
          />
        </Card>
        <RowsCard>
          <Fact
            label="Operating plants"
            value={`${formatNumber(world.operatingCount)} of ${formatNumber(dataset.count)}`}
          />
          <Fact label="Countries and areas" value={formatNumber(world.countryCount)} />
          <Fact label="Fuel types" value={formatNumber(world.fuelCount)} />
          <Fact label="Continents" value={formatNumber(world.continents.length)} />
        </RowsCard>
      </Section>
      <BelowFold>
        <ChartSection
          title="Capacity by fuel"
          caption="Listed plants in operation"
          subject="World"
          getSources={() => findPlantSources(dataset)}
          hasOwnCard
        >
          <CapacityByFuel
            mwByFuel={world.mwByFuel}
            onPressFuel={(fuel) => goTo.filterOnMap({ fuels: [fuel] })}
          />
          <Muted>
            Batteries and the smallest plants come from an older list, so many are missing.
          </Muted>
        </ChartSection>
        <Section title="Capacity by continent" caption="Split by fuel, in the colours above">
          <CapacityByContinent world={world} />
        </Section>
        <DatasetCard />
      </BelowFold>
    </Screen>
  );
}
