import { useState, type ReactElement } from 'react';
import { findPlantSources } from '../../../domain/citation/totalBasis';
import { formatPct, formatPower } from '../../../domain/format/format';
import { scoreCaveatsOf } from '../../../domain/rankings/caveats';
import { MIN_RANKED_MW } from '../../../domain/rankings/countries';
import { countryRankingTable } from '../../../domain/rankings/countryTable';
import { transitionRanking, transitionsOf } from '../../../domain/rankings/transition';
import { matchCountries } from '../../../domain/search/countries';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { CaveatBadges } from '../shared/rankings/Caveats';
import { ListHeading } from '../shared/rankings/ListIntro';
import { formatScore, ScoreBar, ScoreParts } from '../shared/rankings/ScoreParts';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { SearchField } from '../shared/ui/SearchField';
import { OpeningRow } from './OpeningRow';

export function ScoreRanking(): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [query, setQuery] = useState('');
  const [openCodes, setOpenCodes] = useState<string[]>([]);
  const transitions = transitionsOf(dataset, currentYear);
  const ranking = transitionRanking(dataset, currentYear);
  const matches = new Set(matchCountries(ranking, query));

  const getRanking = (): Ranking => ({
    caption: 'Score out of 100, from shares of capacity',
    sources: findPlantSources(dataset),
    rows: ranking.map(({ name, index }) => ({
      title: name,
      value: formatScore(transitions[index].score),
      amount: transitions[index].score,
    })),
  });

  return (
    <>
      <HeaderExport
        title="Transition ranking"
        table={() => countryRankingTable(dataset, currentYear, ranking)}
        getRanking={getRanking}
        disabled={ranking.length === 0}
      />
      <ListScreen
        data={ranking.filter((country) => matches.has(country))}
        keyExtractor={({ code }) => code}
        ListHeaderComponent={
          <ListHeading
            title="Transition score"
            caption="Out of 100, from shares of capacity, not of generation. Rooftop solar is not counted. Tap a score for its three parts."
          >
            <SearchField placeholder="Find a country" value={query} onChangeText={setQuery} />
          </ListHeading>
        }
        ListEmptyComponent={
          <EmptyState
            icon="earth-off"
            title="No such country in the ranking"
            text={`Check the spelling. Countries under ${MIN_RANKED_MW} MW are left out.`}
          />
        }
        renderItem={({ item: country }) => {
          const transition = transitions[country.index];
          return (
            <OpeningRow
              country={country}
              rank={ranking.indexOf(country) + 1}
              subtitle={`${formatPct(country.renewableSharePct)} of ${formatPower(country.totalMw)} is renewable`}
              label="Score"
              figure={formatScore(transition.score)}
              figureWidth={46}
              isOpen={openCodes.includes(country.code)}
              onToggle={() => setOpenCodes(toggled(openCodes, country.code))}
              details={<ScoreParts transition={transition} />}
            >
              <ScoreBar transition={transition} />
              <CaveatBadges caveats={scoreCaveatsOf(country)} />
            </OpeningRow>
          );
        }}
      />
    </>
  );
}
