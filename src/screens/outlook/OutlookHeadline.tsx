import type { ReactElement } from 'react';
import { describeTotalCapacity } from '../../../domain/citation/totalBasis';
import { co2, power } from '../../../domain/format/format';
import { getOutlook, getTotalCommittedCo2T } from '../../../domain/outlook/outlook';
import { describeCommittedCo2, describeFutureCapacity } from '../../../domain/outlook/outlookBasis';
import { sumFuels } from '../../../domain/outlook/years';
import { getReleaseYear, LAST_YEAR } from '../../../domain/timeline/serviceYears';
import { CitedFigures } from '../shared/share/CitedFigures';
import type { OutlookScope } from './useOutlookScope';
import { formatSubject } from './viewProps';

export function OutlookHeadline({ scope }: { scope: OutlookScope }): ReactElement {
  const { fleet } = scope;
  const { capacityMw } = getOutlook(fleet);
  return (
    <CitedFigures
      subject={formatSubject(scope)}
      figures={[
        {
          label: 'Operating',
          ...power(sumFuels(capacityMw, getReleaseYear(fleet.dataset))),
          basis: describeTotalCapacity(fleet.dataset, fleet.rows),
        },
        {
          label: `In ${LAST_YEAR}`,
          ...power(sumFuels(capacityMw, LAST_YEAR)),
          basis: describeFutureCapacity(fleet),
        },
        {
          label: 'Committed CO₂',
          ...co2(getTotalCommittedCo2T(fleet)),
          basis: describeCommittedCo2(fleet),
        },
      ]}
    />
  );
}
