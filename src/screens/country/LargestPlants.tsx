import type { ReactElement } from 'react';
import { formatMw } from '../../../domain/format/format';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { largestPlantsIn } from '../../../domain/rankings/leaderboards';
import { useDataset } from '../../services/dataset/useDataset';
import { PlantRow } from '../shared/plant/PlantRow';
import { RowsCard } from '../shared/ui/Card';
import { Section } from '../shared/ui/Section';

export function LargestPlants({ countryCode }: { countryCode: string }): ReactElement {
  const plants = largestPlantsIn(useDataset(), countryCode);
  return (
    <Section title={plants.length === 1 ? 'Its listed plant' : 'Largest plants'}>
      <RowsCard>
        {plants.map(({ plant, ownMw }) => (
          <PlantRow
            key={plant.id}
            plant={plant}
            subtitle={[
              FUEL_PROFILES[plant.fuel].label,
              plant.commissionYear,
              plant.sharedWith && 'shared',
            ]
              .filter(Boolean)
              .join(' · ')}
            value={formatMw(ownMw)}
            valueCaption={plant.sharedWith ? `of ${formatMw(plant.capacityMw)}` : undefined}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
