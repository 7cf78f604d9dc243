import type { ReactElement } from 'react';
import { findCoalExit } from '../../../domain/outlook/coalExit';
import { sumAmounts } from '../../../domain/query/plantAmounts';
import { PlantsFact } from '../shared/plant/PlantsFact';
import { RowsCard } from '../shared/ui/Card';
import type { OutlookScope } from './useOutlookScope';
import { formatSubject } from './viewProps';

export function CoalExitCard({ scope }: { scope: OutlookScope }): ReactElement | null {
  const exit = findCoalExit(scope.fleet);
  if (!exit) return null;
  return (
    <RowsCard>
      <PlantsFact
        showsAnnouncements
        label={`Coal still running after ${exit.year}`}
        basis={`${exit.countryName}’s target year for leaving coal`}
        subject={formatSubject(scope)}
        total={sumAmounts(exit.runningPlants)}
        getPlants={() => exit.runningPlants}
      />
    </RowsCard>
  );
}
