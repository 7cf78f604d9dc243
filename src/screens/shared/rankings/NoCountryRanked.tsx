import type { ReactElement } from 'react';
import { MIN_RANKED_MW } from '../../../../domain/rankings/countries';
import { EmptyState } from '../ui/EmptyState';

export function NoCountryRanked(): ReactElement {
  return (
    <EmptyState
      icon="earth-off"
      title="No country to rank"
      text={`None has ${MIN_RANKED_MW} MW in this dataset. Check for new data in Stats.`}
    />
  );
}
