import type { ReactElement } from 'react';
import { formatNumber } from '../../../domain/format/format';
import { WORLD } from '../../../domain/query/area';
import { describeListedCapacity } from '../../../domain/rankings/areaBasis';
import { createCapacityTable, createSubareaTable } from '../../../domain/rankings/areaTables';
import { getWorldTotals } from '../../../domain/rankings/world';
import { useDataset } from '../../services/dataset/useDataset';
import { GenerationChart } from '../shared/area/GenerationChart';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { ChartSection } from '../shared/share/ChartSection';
import { BelowFold } from '../shared/ui/BelowFold';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Screen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { CapacityByContinent } from './CapacityByContinent';
import { DatasetCard } from './DatasetCard';
import { ToolTiles } from './ToolTiles';
import { WorldHeadline } from './WorldHeadline';

export function StatsScreen(): ReactElement {
  const goTo = useGoTo();
  const detailsButton = (
    <Button compact onPress={() => goTo.area(WORLD.id)}>
      In detail
    </Button>
  );
  return (
    <Screen>
      <Section title="The world" action={detailsButton}>
        <WorldHeadline />
      </Section>
      <BelowFold>
        <GenerationChart area={WORLD} />
        <Section title="Tools">
          <ToolTiles />
        </Section>
        <ListedPlants />
        <DatasetCard />
      </BelowFold>
    </Screen>
  );
}

function ListedPlants(): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const world = getWorldTotals(dataset);
  const { sources } = describeListedCapacity(dataset, WORLD);
  const continents = world.continents.map((totals) => ({ ...totals, name: totals.continent }));

  return (
    <BelowFold>
      <Section title="Listed plants" caption="Rooftop solar and most small plants are in no list">
        <RowsCard>
          <Fact
            label="Operating plants"
            value={`${formatNumber(world.operatingCount)} of ${formatNumber(dataset.count)}`}
            onPress={() => goTo.filterOnMap({}, { mode: 'table' })}
          />
          <Fact
            label="Countries and areas"
            value={formatNumber(world.countryCount)}
            basis="With an operating plant"
          />
          <Fact label="Fuel types" value={formatNumber(world.fuelCount)} />
          <Fact label="Continents" value={formatNumber(world.continents.length)} />
        </RowsCard>
      </Section>
      <ChartSection
        title="Capacity by fuel"
        caption="Listed plants in operation"
        subject={WORLD.name}
        getSources={() => sources}
        getTable={() => createCapacityTable(dataset, WORLD)}
        hasOwnCard
      >
        <CapacityByFuel
          mwByFuel={world.mwByFuel}
          onPressFuel={(fuel) => goTo.filterOnMap({ fuels: [fuel] }, { mode: 'table' })}
        />
      </ChartSection>
      <ChartSection
        title="Capacity by continent"
        caption="Listed plants in operation, split by fuel"
        subject={WORLD.name}
        getSources={() => sources}
        getTable={() => createSubareaTable(dataset, WORLD, continents)}
        hasOwnCard
      >
        <CapacityByContinent world={world} />
      </ChartSection>
    </BelowFold>
  );
}
