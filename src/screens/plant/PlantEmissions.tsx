import type { ReactElement } from 'react';
import { describePlantCo2, formatQuotableCo2 } from '../../../domain/citation/plantBasis';
import {
  currentAnnualCo2T,
  lifetimeCo2T,
  likelyAnnualCo2T,
  yearsInService,
} from '../../../domain/emissions/emissions';
import { formatCo2, formatCo2Range, formatNumber } from '../../../domain/format/format';
import { CAPACITY_FACTOR_BASES, EMISSION_FACTOR_BASES } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { formatLifetimeBasis, STATUS_WORDING } from '../../../domain/saved/statusWording';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { CitedFact } from '../shared/share/CitedFigures';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';

export function PlantEmissions({ plant }: { plant: Plant }): ReactElement | null {
  const dataset = useDataset();
  const { factors, status } = plant;
  if (!STATUS_PROFILES[status].isCommissioned) return null;

  const annualT = currentAnnualCo2T(plant);
  const likelyT = likelyAnnualCo2T(plant);
  const isEmitter = factors.emissionFactor > 0;
  return (
    <Section title="Emissions">
      <RowsCard>
        {annualT === null ? (
          <Fact label="Annual CO₂" value={STATUS_WORDING[status].noAnnualText} />
        ) : (
          <CitedFact
            subject={plant.name}
            label="Annual CO₂"
            value={formatQuotableCo2(dataset, annualT, factors)}
            basis={describePlantCo2(dataset, plant)}
          />
        )}
        {likelyT && (
          <Fact
            label="Likely range"
            value={formatCo2Range(likelyT)}
            basis="From this method’s errors at plants that report"
          />
        )}
        {isEmitter && <LifetimeFact plant={plant} />}
        <Fact
          label="Capacity factor"
          value={formatNumber(factors.capacityFactor, 3)}
          basis={CAPACITY_FACTOR_BASES[factors.capacityFactorBasis]}
        />
        {isEmitter && (
          <Fact
            label="Emission factor"
            value={`${formatNumber(factors.emissionFactor, 3)} t/MWh`}
            basis={EMISSION_FACTOR_BASES[factors.emissionFactorBasis]}
          />
        )}
      </RowsCard>
    </Section>
  );
}

function LifetimeFact({ plant }: { plant: Plant }): ReactElement {
  const currentYear = useCurrentYear();
  const yearCount = yearsInService(plant, currentYear);
  const lifetimeT = lifetimeCo2T(plant, currentYear);
  return yearCount === null || lifetimeT === null ? (
    <Fact
      label="Lifetime"
      value="Lifetime unavailable"
      basis={STATUS_WORDING[plant.status].noLifetimeReason}
    />
  ) : (
    <Fact
      label="Lifetime"
      value={formatCo2(lifetimeT)}
      basis={formatLifetimeBasis(yearCount, plant.status)}
    />
  );
}
