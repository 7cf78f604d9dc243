import type { ReactElement } from 'react';
import { findCountry, type Dataset } from '../../../domain/dataset/dataset';
import {
  currentAnnualCo2T,
  lifetimeCo2T,
  likelyAnnualCo2T,
} from '../../../domain/emissions/emissions';
import { formatCo2, formatCo2Range, formatNumber } from '../../../domain/format/format';
import { CAPACITY_FACTOR_BASES, EMISSION_FACTOR_BASES } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Note } from '../shared/ui/Note';
import { Section } from '../shared/ui/Section';

/** Names the eGRID edition, and so the year, that the plant's CO₂ was reported in, if it was. */
function describeReport({ sources }: Dataset, { factors }: Plant): string | undefined {
  if (factors.emissionFactorBasis !== 'reported') return undefined;
  const egrid = sources.find(({ id }) => id === 'egrid');
  return egrid && `As reported in ${egrid.title}`;
}

export function PlantEmissions({ plant }: { plant: Plant }): ReactElement {
  const currentYear = useCurrentYear();
  const dataset = useDataset();
  const country = findCountry(dataset, plant.countryCode);
  const { factors } = plant;
  const annualT = currentAnnualCo2T(plant);
  const likelyT = likelyAnnualCo2T(plant);
  const lifetimeT = lifetimeCo2T(plant, currentYear);
  const emits = factors.emissionFactor > 0;

  return (
    <Section
      title="Estimated CO₂"
      caption={
        emits
          ? 'Capacity × capacity factor × 8,760 h × emission factor'
          : 'Only direct fossil CO₂ is counted'
      }
    >
      <RowsCard>
        <Fact
          label="Annual"
          value={annualT === null ? 'Not operating' : formatCo2(annualT)}
          basis={describeReport(dataset, plant)}
        />
        {likelyT && (
          <Fact
            label="Likely range"
            value={formatCo2Range(likelyT)}
            basis="From this method’s errors, measured on US plants"
          />
        )}
        {emits && lifetimeT === null && (
          <Fact
            label="Lifetime"
            value="Lifetime unavailable"
            basis={`The ${plant.commissionYear === null ? 'commission' : 'closing'} year is unknown`}
          />
        )}
        {emits && lifetimeT !== null && (
          <Fact
            label="Lifetime"
            value={formatCo2(lifetimeT)}
            basis={
              STATUS_PROFILES[plant.status].isClosed
                ? 'To its closure, at its full size'
                : 'To date, at today’s size'
            }
          />
        )}
        <Fact
          label="Capacity factor"
          value={formatNumber(factors.capacityFactor, 3)}
          basis={CAPACITY_FACTOR_BASES[factors.capacityFactorBasis]}
        />
        <Fact
          label="Emission factor"
          value={`${formatNumber(factors.emissionFactor, 3)} t/MWh`}
          basis={EMISSION_FACTOR_BASES[factors.emissionFactorBasis]}
        />
      </RowsCard>
      {emits && country && country.conflictingCo2T !== null && (
        <Note tone="caution">
          Our total for {country.name} is more than 2× away from what its national generation
          implies, so treat this figure with care.
        </Note>
      )}
    </Section>
  );
}
