import type { ReactElement } from 'react';
import { listCo2Scopes } from '../../../../domain/citation/basis';
import { describePlantCo2 } from '../../../../domain/citation/plantBasis';
import { sourceOf } from '../../../../domain/dataset/dataset';
import type { Plant } from '../../../../domain/model/plant';
import { useDataset } from '../../../services/dataset/useDataset';
import { ImageCard, type ImageCardProps } from './ImageCard';

const FOOTNOTE = 'CO₂ is direct fossil CO₂. Lifetime is the years in service at today’s rate.';

interface SummaryCardProps extends Omit<ImageCardProps, 'footnote' | 'sources'> {
  plants: readonly Plant[];
}

/** An image about `plants` that credits the sources of their capacity and of their CO₂. */
export function SummaryCard({ plants, ...props }: SummaryCardProps): ReactElement {
  const dataset = useDataset();
  const sources = [
    ...plants.map((plant) => sourceOf(dataset, plant)),
    ...plants.flatMap((plant) => describePlantCo2(dataset, plant).sources),
  ];
  return (
    <ImageCard
      {...props}
      footnote={[FOOTNOTE, ...listCo2Scopes(sources)].join(' ')}
      sources={sources}
    />
  );
}
