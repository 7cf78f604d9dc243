import type { ReactElement } from 'react';
import type { Plant } from '../../../domain/model/plant';
import { PlantRow } from '../shared/plant/PlantRow';
import { RowsCard } from '../shared/ui/Card';
import { Section } from '../shared/ui/Section';
import { useSiblings } from './useSiblings';

export function PlantSiblings({ plant }: { plant: Plant }): ReactElement | null {
  const siblings = useSiblings(plant);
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
