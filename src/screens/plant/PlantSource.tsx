import type { ReactElement } from 'react';
import { sourceOf } from '../../../domain/dataset/dataset';
import type { Plant } from '../../../domain/model/plant';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../navigation/useGoTo';
import { Button } from '../shared/Button';
import { RowsCard } from '../shared/Card';
import { Section } from '../shared/Section';
import { SourceRow } from '../shared/SourceRow';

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
