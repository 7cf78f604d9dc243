import type { ReactElement } from 'react';
import { formatNumber, formatPower, power } from '../../../domain/format/format';
import type { RetirementQuery, Retirements } from '../../../domain/rankings/retiringSoon';
import { MAX_YEARS_PAST } from '../../../domain/timeline/retirement';
import { Card } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';

interface RetirementSummaryProps {
  query: RetirementQuery;
  retirements: Retirements;
  currentYear: number;
}

const ABOUT_ANNOUNCEMENTS =
  'As Global Energy Monitor lists them, mostly for fossil and nuclear units. Dates can slip.';

function aboutEstimate({ unlistedMw, longPastMw }: Retirements): string {
  return [
    'Estimated from age, not from closure plans.',
    unlistedMw > 0 && `Includes ${formatPower(unlistedMw)} at plants too old to be listed.`,
    longPastMw > 0 &&
      `Leaves out ${formatPower(longPastMw)} over ${MAX_YEARS_PAST} years past typical life.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function RetirementSummary(props: RetirementSummaryProps): ReactElement {
  const { query, retirements, currentYear } = props;
  const { plantCount, retiringMw } = retirements;
  const isEstimate = query.basis === 'estimated';
  const lastYear = currentYear + query.horizonYears;
  const period = isEstimate ? `${currentYear - MAX_YEARS_PAST} to ${lastYear}` : `by ${lastYear}`;
  return (
    <Card testID="retirement-summary">
      <Figures
        figures={[
          { label: plantCount === 1 ? 'Plant' : 'Plants', value: formatNumber(plantCount) },
          { label: `Due ${period}`, ...power(retiringMw) },
        ]}
      />
      <Muted>{isEstimate ? aboutEstimate(retirements) : ABOUT_ANNOUNCEMENTS}</Muted>
    </Card>
  );
}
