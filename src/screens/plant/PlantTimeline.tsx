import type { ReactElement } from 'react';
import type { Plant } from '../../../domain/model/plant';
import { listMilestones } from '../../../domain/timeline/milestones';
import { useCurrentYear } from '../../services/clock';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';
import { UnitChart } from './UnitChart';

export function PlantTimeline({ plant }: { plant: Plant }): ReactElement {
  const currentYear = useCurrentYear();
  return (
    <Section title="Timeline">
      <RowsCard testID="plant-timeline">
        {listMilestones(plant, currentYear).map(({ label, value, detail }) => (
          <Fact key={label} label={label} value={value} basis={detail} />
        ))}
        <UnitChart plant={plant} currentYear={currentYear} />
      </RowsCard>
    </Section>
  );
}
