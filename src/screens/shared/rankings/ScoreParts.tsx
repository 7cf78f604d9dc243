import type { ReactElement, ReactNode } from 'react';
import { formatPct, formatPower } from '../../../../domain/format/format';
import {
  computePoints,
  formatScore,
  SCORE_PARTS,
  SCORE_WEIGHTS,
  type ScorePart,
  type Transition,
} from '../../../../domain/rankings/transition';
import { useAppTheme } from '../../../theme';
import { MixBar, ProportionBar } from '../ui/Bars';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const TITLES: Record<ScorePart, string> = {
  renewable: 'Renewables',
  notCoal: 'Free of coal',
  newRenewable: 'New build',
};

/** Shades of the accent, so that no part is taken for a fuel. */
const OPACITIES: Record<ScorePart, string> = { renewable: 'FF', notCoal: 'A6', newRenewable: '59' };

function explain({ sharesPct, newMw, newSinceYear }: Transition, part: ScorePart): string {
  const share = formatPct(sharesPct[part], 1);
  if (part === 'renewable') return `${share} of capacity is renewable`;
  if (part === 'notCoal') return `${share} of capacity is not coal`;
  if (newMw === 0) return `No listed plant is dated ${newSinceYear} or later, so this part is 0`;
  return `${share} of the ${formatPower(newMw)} added since ${newSinceYear} is renewable`;
}

/** A score out of 100, split into its parts. */
export function ScoreBar({ transition }: { transition: Transition }): ReactElement {
  const { colors } = useAppTheme();
  const parts = SCORE_PARTS.map((part) => ({
    key: part,
    value: computePoints(transition.sharesPct, part),
    color: colors.primary + OPACITIES[part],
  }));
  const rest = { key: 'rest', value: 100 - transition.score, color: 'transparent' };
  return <MixBar parts={[...parts, rest]} height={6} />;
}

interface ScorePartsProps {
  transition: Transition;
  /** A row above the parts. */
  children?: ReactNode;
}

export function ScoreParts({ transition, children }: ScorePartsProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <RowsCard>
      {children}
      {SCORE_PARTS.map((part) => (
        <ListRow
          key={part}
          testID={`score:${part}`}
          title={TITLES[part]}
          subtitle={explain(transition, part)}
          value={formatScore(computePoints(transition.sharesPct, part))}
          valueCaption={`of ${100 * SCORE_WEIGHTS[part]}`}
        >
          <ProportionBar
            fraction={transition.sharesPct[part] / 100}
            color={colors.primary + OPACITIES[part]}
          />
        </ListRow>
      ))}
    </RowsCard>
  );
}
