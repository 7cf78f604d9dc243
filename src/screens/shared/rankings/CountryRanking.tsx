import { useMemo, useState, type ReactElement } from 'react';
import { WORLD } from '../../../../domain/query/area';
import {
  getCountryRanking,
  MIN_RANKED_MW,
  type RankedCountry,
  type RankingId,
} from '../../../../domain/rankings/countryRankings';
import { createCountryTable } from '../../../../domain/rankings/countryTable';
import { matchCountries } from '../../../../domain/search/countries';
import { useCurrentYear } from '../../../services/clock';
import { useDataset } from '../../../services/dataset/useDataset';
import type { RankingMode } from '../navigation/routes';
import { useGoTo } from '../navigation/useGoTo';
import { HeaderExport } from '../share/HeaderExport';
import type { Ranking } from '../share/ShareRankingButton';
import { ProportionBar } from '../ui/Bars';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { CountryRow } from './CountryRow';
import { ListHeading } from './ListIntro';
import { hasRankingMap, RankingMap } from './RankingMap';
import { RANKING_VIEWS } from './rankingViews';

interface CountryRankingProps {
  rankingId: RankingId;
  /** The most rows to list and export. A list without a limit has a search field. */
  limit?: number;
  /** Only a ranking that has a map uses it. */
  mode?: RankingMode;
  onModeChange?(mode: RankingMode): void;
  /** Replaces the default row. */
  renderRow?(country: RankedCountry): ReactElement;
}

/** A ranking of countries as a list or a shaded map, with its image and CSV in the header. */
export function CountryRanking(props: CountryRankingProps): ReactElement {
  const { rankingId, limit, mode = 'list', onModeChange, renderRow = renderDefaultRow } = props;
  const { title, caption, formatValue, formatSubtitle, describeBasis } = RANKING_VIEWS[rankingId];
  const goTo = useGoTo();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [query, setQuery] = useState('');
  const ranking = getCountryRanking(dataset, rankingId, currentYear);
  const countries = useMemo(() => ranking.slice(0, limit), [ranking, limit]);
  const matches = query ? matchCountries(countries, query) : countries;
  const largestValue = Math.max(0, ...countries.map(({ value }) => value));

  function renderDefaultRow(country: RankedCountry): ReactElement {
    return (
      <CountryRow country={country} rankingId={rankingId}>
        <ProportionBar fraction={country.value / largestValue} />
      </CountryRow>
    );
  }

  function openFirstMatch(): void {
    const [firstMatch] = matches;
    if (query && firstMatch) goTo.country(firstMatch.code);
  }

  const getRanking = (): Ranking => ({
    caption,
    sources: describeBasis(dataset, WORLD).sources,
    rows: countries.map((country) => ({
      title: country.name,
      subtitle: formatSubtitle(country, dataset),
      value: formatValue(country.value),
      amount: country.value,
    })),
  });

  const mapToggle = hasRankingMap(rankingId) && (
    <Chip
      label="Map"
      spokenLabel="Show as map"
      selected={mode === 'map'}
      leading={<Icon name="map-outline" size={18} />}
      onPress={() => onModeChange?.(mode === 'map' ? 'list' : 'map')}
    />
  );

  return (
    <>
      <HeaderExport
        title={title}
        table={() => createCountryTable(dataset, countries, rankingId, currentYear)}
        getRanking={getRanking}
        disabled={countries.length === 0}
      />
      {mode === 'map' && hasRankingMap(rankingId) ? (
        <>
          <ListHeading title={title} caption={caption} action={mapToggle} />
          <RankingMap rankingId={rankingId} ranking={ranking} />
        </>
      ) : (
        <ListScreen
          data={matches}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={
            <ListHeading title={title} caption={caption} action={mapToggle}>
              {limit === undefined && (
                <SearchField
                  placeholder="Find a country"
                  value={query}
                  onChangeText={setQuery}
                  onSubmitEditing={openFirstMatch}
                />
              )}
            </ListHeading>
          }
          ListEmptyComponent={
            <EmptyState
              icon="earth-off"
              title={query ? 'No such country in the ranking' : 'No country to rank'}
              text={`A ranked country needs ${MIN_RANKED_MW} MW and recent national statistics. ${query ? 'Check the spelling.' : 'Check for new data in Stats.'}`}
            />
          }
        />
      )}
    </>
  );
}
