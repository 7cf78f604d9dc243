import type { ReactElement } from 'react';
import { findPlant } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { useDataset } from '../../services/dataset/useDataset';
import { PlantRow } from '../shared/plant/PlantRow';
import { RowsCard } from '../shared/ui/Card';
import { Section } from '../shared/ui/Section';

export function PlantSiblings({ plant }: { plant: Plant }): ReactElement | null {
  const dataset = useDataset();
  const siblings = plant.siblingIds.flatMap((id) => findPlant(dataset, id) ?? []);
  if (siblings.length === 0) return null;
  return (
    <Section title="On the same site">
      <RowsCard>
        {siblings.map((sibling) => (
          <PlantRow key={sibling.id} plant={sibling} />
        ))}
      </RowsCard>
    </Section>
  );
}
