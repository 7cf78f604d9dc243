import type { ReactElement } from 'react';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { describeEquityTotal } from '../../../domain/owners/equityBasis';
import type { Portfolio } from '../../../domain/owners/portfolio';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { ChartSection } from '../shared/share/ChartSection';

export function OwnerFuelMix({ portfolio }: { portfolio: Portfolio }): ReactElement | null {
  const { name, totals, operatingRows } = portfolio;
  const dataset = useDataset();
  const goTo = useGoTo();
  if (totals.operating.capacityMw === 0) return null;
  return (
    <ChartSection
      title="Capacity by fuel"
      caption="In operation, by equity share"
      subject={name}
      getSources={() =>
        describeEquityTotal(dataset, describeTotalCapacity(dataset, operatingRows)).sources
      }
      hasOwnCard
    >
      <CapacityByFuel
        mwByFuel={totals.operating.mwByFuel}
        onPressFuel={(fuel) => goTo.screen('Holdings', { name, fuel })}
      />
    </ChartSection>
  );
}
