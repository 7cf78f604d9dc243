import type { ReactElement } from 'react';
import { sourceOf } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { SourceRow } from '../shared/share/SourceRow';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Section } from '../shared/ui/Section';

export function PlantSource({ plant }: { plant: Plant }): ReactElement {
  const goTo = useGoTo();
  const source = sourceOf(useDataset(), plant);
  return (
    <Section title="Source" action={<Button onPress={() => goTo.screen('Sources')}>Method</Button>}>
      <RowsCard>
        <SourceRow source={{ ...source, url: plant.url ?? source.url }} />
      </RowsCard>
    </Section>
  );
}
