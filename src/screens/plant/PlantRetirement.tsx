import type { ReactElement } from 'react';
import { formatCount, formatMw } from '../../../domain/format/format';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import {
  announcedClosuresOf,
  estimatedRetirementOf,
  formatYearsRemaining,
} from '../../../domain/timeline/retirement';
import { useCurrentYear } from '../../services/clock';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';

export function PlantRetirement({ plant }: { plant: Plant }): ReactElement {
  const currentYear = useCurrentYear();
  const estimate = estimatedRetirementOf(plant, currentYear);
  const { typicalLifetimeYears } = FUEL_PROFILES[plant.fuel];

  return (
    <Section title="Retirement">
      <RowsCard>
        {STATUS_PROFILES[plant.status].isClosed ? (
          <Fact label="Retired" value={String(plant.retiredYear ?? 'Year unknown')} />
        ) : (
          <Fact
            label="Estimated"
            value={
              estimate
                ? `${estimate.year}, ${formatYearsRemaining(estimate.yearsRemaining)}`
                : 'Unavailable'
            }
            basis={
              estimate
                ? `Commission year plus a typical life of ${typicalLifetimeYears} years`
                : 'The commission year is unknown'
            }
          />
        )}
        {announcedClosuresOf(plant, currentYear).map(({ year, units, capacityMw, hasPassed }) => (
          <Fact
            key={year}
            label="Announced"
            value={String(year)}
            basis={`${formatCount(units.length, 'unit')}, ${formatMw(capacityMw)}${hasPassed ? '. Date passed, not listed as closed' : ''}`}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
