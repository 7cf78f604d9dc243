import type { ReactElement } from 'react';
import { co2, formatNumber, power } from '../../../domain/format/format';
import { worldOf } from '../../../domain/rankings/world';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { BelowFold } from '../shared/ui/BelowFold';
import { Card, RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Figures } from '../shared/ui/Figures';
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

  return (
    <Screen>
      <ToolTiles />
      <Section title="The world" caption="Operating plants. Rooftop solar is not included.">
        <Card>
          <Figures
            figures={[
              { label: 'Capacity', ...power(world.capacityMw) },
              { label: 'CO₂ a year, estimated', ...co2(world.annualCo2T) },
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
        <Section title="Capacity by fuel" caption="Tap a row to see its plants on the map">
          <CapacityByFuel
            mwByFuel={world.mwByFuel}
            onPressFuel={(fuel) => goTo.filterOnMap({ fuels: [fuel] })}
          />
          <Muted>
            Batteries and the smallest plants come from an older list, so many are missing.
          </Muted>
        </Section>
        <Section title="Capacity by continent" caption="Split by fuel, in the colours above">
          <CapacityByContinent world={world} />
        </Section>
        <DatasetCard />
      </BelowFold>
    </Screen>
  );
}
