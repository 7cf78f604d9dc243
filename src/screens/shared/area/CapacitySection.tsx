import type { ReactElement } from 'react';
import { sumGroups } from '../../../../domain/dataset/fuelGroups';
import { formatCount, formatPct, formatPower } from '../../../../domain/format/format';
import type { Fuel } from '../../../../domain/model/fuels';
import {
  describeCapacity,
  describeCoalCapacity,
  describeRenewableCapacity,
} from '../../../../domain/rankings/areaBasis';
import { getAreaFigures } from '../../../../domain/rankings/areas';
import { createCapacityTable } from '../../../../domain/rankings/areaTables';
import { useDataset } from '../../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { CapacityByFuel } from '../rankings/CapacityByFuel';
import { ChartSection } from '../share/ChartSection';
import { CitedFact } from '../share/CitedFigures';
import { RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';
import type { AreaProps } from './AreaPage';

/** An area's capacity, its listed and unlisted parts, and its fuels. Renders nothing without any. */
export function CapacitySection({ area }: AreaProps): ReactElement | null {
  const goTo = useGoTo();
  const dataset = useDataset();
  const figures = getAreaFigures(dataset, area);
  const { listed, unlistedMwByGroup, totalMw } = figures;
  if (totalMw === 0) return null;

  const unlistedMw = sumGroups(unlistedMwByGroup);
  const basis = describeCapacity(dataset, area);
  const isInHeadline = figures.generationYear === null && unlistedMw === 0;
  const showPlants = (fuels: Fuel[]): void =>
    goTo.filterOnMap({ ...area.area, fuels }, { mode: 'table' });

  return (
    <>
      <Section title="Capacity">
        <RowsCard>
          {!isInHeadline && (
            <CitedFact
              subject={area.name}
              label="Total capacity"
              value={formatPower(totalMw)}
              basis={basis}
            />
          )}
          {!isInHeadline && (
            <Fact
              label="Listed plants"
              value={formatPower(listed.capacityMw)}
              linkText={formatCount(listed.plantCount, 'plant')}
              onPress={() => showPlants([])}
            />
          )}
          {unlistedMw > 0 && (
            <Fact
              label="Not listed one by one"
              value={formatPower(unlistedMw)}
              basis={`Such as rooftop solar and small plants. Ember ${figures.capacityYear}`}
            />
          )}
          <CitedFact
            subject={area.name}
            label="Renewable share of capacity"
            value={formatPct(figures.renewableSharePct)}
            basis={describeRenewableCapacity(dataset, area)}
          />
          <CitedFact
            subject={area.name}
            label="Coal capacity"
            value={formatPower(figures.coalMw)}
            basis={describeCoalCapacity(dataset, area)}
          />
        </RowsCard>
      </Section>
      <ChartSection
        title="Capacity by fuel"
        caption={unlistedMw > 0 ? 'All plants, listed or not' : 'Listed plants in operation'}
        subject={area.name}
        getSources={() => basis.sources}
        getTable={() => createCapacityTable(dataset, area)}
        hasOwnCard
      >
        <CapacityByFuel
          mwByFuel={listed.mwByFuel}
          unlistedMwByGroup={unlistedMwByGroup}
          onPressFuel={(fuel) => showPlants([fuel])}
        />
      </ChartSection>
    </>
  );
}
