import type { ReactElement } from 'react';
import { formatNumber, formatPower, power } from '../../../domain/format';
import type { RetirementQuery, Retirements } from '../../../domain/rankings/retiringSoon';
import { MAX_YEARS_PAST } from '../../../domain/retirement';
import { Card } from '../shared/Card';
import { Figures } from '../shared/Figures';
import { Muted } from '../shared/Muted';

interface RetirementSummaryProps {
  query: RetirementQuery;
  retirements: Retirements;
  currentYear: number;
}

export function RetirementSummary({
  query,
  retirements,
  currentYear,
}: RetirementSummaryProps): ReactElement {
  const { plantCount, retiringMw, unlistedMw, longPastMw } = retirements;
  const isEstimate = query.basis === 'estimated';
  const remarks = [
    isEstimate
      ? 'An estimate from age and typical life, not a closure plan.'
      : 'Closure years as Global Energy Monitor lists them. Plans often slip.',
    unlistedMw > 0 &&
      `Includes ${formatPower(unlistedMw)} of units at plants too old for the list.`,
    longPastMw > 0 &&
      `Another ${formatPower(longPastMw)} is over ${MAX_YEARS_PAST} years past typical life.`,
  ];
  return (
    <Card>
      <Figures
        figures={[
          { label: plantCount === 1 ? 'Plant' : 'Plants', value: formatNumber(plantCount) },
          { label: `Due by ${currentYear + query.horizonYears}`, ...power(retiringMw) },
        ]}
      />
      <Muted>{remarks.filter(Boolean).join(' ')}</Muted>
    </Card>
  );
}
