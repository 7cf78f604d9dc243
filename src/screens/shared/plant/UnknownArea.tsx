import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';

/** For a screen whose `areaId` the dataset does not have. */
export function UnknownArea({ onShowWorld }: { onShowWorld(): void }): ReactElement {
  return (
    <EmptyState
      icon="earth-off"
      title="Area not found"
      text="This dataset does not have that area."
      action={{ label: 'Show the world', onPress: onShowWorld }}
    />
  );
}
