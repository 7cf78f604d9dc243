import type { ReactElement } from 'react';
import { sourceOf } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { listMilestones } from '../../../domain/timeline/milestones';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { ShareChartButton } from '../shared/share/ShareChartButton';
import { RowsCard } from '../shared/ui/Card';
import { Fact } from '../shared/ui/Fact';
import { Section } from '../shared/ui/Section';
import { UnitChart } from './UnitChart';

export function PlantTimeline({ plant }: { plant: Plant }): ReactElement {
  const currentYear = useCurrentYear();
  const dataset = useDataset();
  const shareButton = (
    <ShareChartButton
      title="Timeline of units"
      subject={plant.name}
      getSources={() => [sourceOf(dataset, plant)]}
    >
      <UnitChart isImage plant={plant} currentYear={currentYear} />
    </ShareChartButton>
  );
  return (
    <Section title="Timeline" action={shareButton}>
      <RowsCard testID="plant-timeline">
        {listMilestones(plant, currentYear).map(({ label, value, detail }) => (
          <Fact key={label} label={label} value={value} basis={detail} />
        ))}
        <UnitChart plant={plant} currentYear={currentYear} />
      </RowsCard>
    </Section>
  );
}
