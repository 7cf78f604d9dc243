import type { ReactElement } from 'react';
import { describeTransitionScore } from '../../../domain/rankings/areaBasis';
import { listAreaCountries } from '../../../domain/rankings/areas';
import {
  findExclusionReason,
  findRank,
  getCountryRanking,
} from '../../../domain/rankings/countryRankings';
import { formatScore, getTransitions } from '../../../domain/rankings/transition';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { AreaProps } from '../shared/area/AreaPage';
import { ScoreParts } from '../shared/rankings/ScoreParts';
import { CitedFact } from '../shared/share/CitedFigures';
import { Section } from '../shared/ui/Section';

/** A country's transition score, its rank and its parts. Renders nothing without capacity. */
export function ScoreSection({ area }: AreaProps): ReactElement | null {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [country] = listAreaCountries(dataset, area);
  if (country.totalMw === 0) return null;

  const transition = getTransitions(dataset, currentYear)[country.index];
  const ranking = getCountryRanking(dataset, 'transition', currentYear);
  const exclusionReason = findExclusionReason(country, 'transition');
  const caption = exclusionReason
    ? `Not ranked: ${exclusionReason}`
    : `Rank ${findRank(ranking, country.code)} of ${ranking.length}`;

  return (
    <Section title="Transition" caption={caption}>
      <ScoreParts transition={transition}>
        <CitedFact
          subject={country.name}
          label="Transition score"
          value={`${formatScore(transition.score)} of 100`}
          basis={describeTransitionScore(dataset, area)}
        />
      </ScoreParts>
    </Section>
  );
}
