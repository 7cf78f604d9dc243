import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPlantSources } from '../../../domain/citation/totalBasis';
import {
  COAL_HORIZON_YEARS,
  getCoalPhaseOut,
  rankCoalCountries,
  type CountryCoal,
} from '../../../domain/rankings/coal';
import { createCoalTable } from '../../../domain/rankings/tables';
import { listSearchCountries } from '../../../domain/search/areas';
import { matchCountries } from '../../../domain/search/countries';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { column, space, useAppTheme } from '../../theme';
import { powerFormatFor } from '../shared/charts/scales';
import type { ScreenProps, TransitionParams } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ListHeading } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { SearchField } from '../shared/ui/SearchField';
import { Segments } from '../shared/ui/Segments';
import { useScrollReset } from '../shared/ui/useScrollReset';
import { CoalCountryRow, type CoalSort } from './CoalCountryRow';
import { CoalExits } from './CoalExits';
import { WorldCoal } from './WorldCoal';

type SortId = NonNullable<TransitionParams['coalSort']>;

const SORT_MEASURES: Record<SortId, CoalSort> = {
  capacity: 'operatingMw',
  closing: 'announcedMw',
  construction: 'constructionMw',
};

const SORTS: { value: SortId; label: string }[] = [
  { value: 'capacity', label: 'Capacity' },
  { value: 'closing', label: 'Closing' },
  { value: 'construction', label: 'Being built' },
];

const CAPTIONS: Record<CoalSort, (lastYear: number) => string> = {
  operatingMw: () => 'Operating coal capacity',
  announcedMw: (lastYear) => `Coal announced to close by ${lastYear}`,
  constructionMw: () => 'Coal under construction',
};

export function CoalPhaseOut(): ReactElement {
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const [query, setQuery] = useState('');
  const navigation = useNavigation<ScreenProps<'Transition'>['navigation']>();
  const { coalSort = 'capacity' } = useRoute<ScreenProps<'Transition'>['route']>().params ?? {};
  const sort = SORT_MEASURES[coalSort];
  const [openCodes, setOpenCodes] = useState<string[]>([]);
  const listRef = useScrollReset<CountryCoal>(query);
  const phaseOut = getCoalPhaseOut(dataset, currentYear);
  const ranking = useMemo(() => rankCoalCountries(phaseOut, sort), [phaseOut, sort]);
  const largestMw = ranking[0]?.fleet[sort];
  const format = powerFormatFor(phaseOut.world.operatingMw);
  const caption = CAPTIONS[sort](currentYear + COAL_HORIZON_YEARS);

  const isSearching = query.trim() !== '';
  const matches = matchCountries(listSearchCountries(dataset), query);
  const applySearch = (entries: CountryCoal[]): CountryCoal[] =>
    isSearching
      ? matches.flatMap(({ code }) => entries.filter(({ country }) => country.code === code))
      : entries;
  const rows = applySearch(ranking);
  const exits = applySearch(phaseOut.countries.filter(({ exitYear }) => exitYear !== null));

  function openFirstMatch(): void {
    const firstMatch = rows[0] ?? exits[0];
    if (isSearching && firstMatch) goTo.country(firstMatch.country.code);
  }

  const getRanking = (): Ranking => ({
    caption,
    sources: findPlantSources(dataset, { fuels: ['coal'], statuses: [] }),
    rows: ranking.map(({ country, fleet }) => ({
      title: country.name,
      value: format(fleet[sort]),
      amount: fleet[sort],
      color: colors.fuel.coal,
    })),
  });

  const header = (
    <>
      {!isSearching && <WorldCoal />}
      {rows.length > 0 && (
        <ListHeading title="Coal by country" caption={caption}>
          <Segments
            label="Sort by"
            options={SORTS}
            value={coalSort}
            onChange={(value) => navigation.setParams({ coalSort: value })}
          />
        </ListHeading>
      )}
      {rows.length + exits.length === 0 && (
        <EmptyState
          icon="magnify-close"
          title="No country found"
          text="Only countries that have, had or plan coal plants are listed."
        />
      )}
    </>
  );

  return (
    <>
      <HeaderExport
        title="Coal phase-out"
        table={() => createCoalTable(dataset, currentYear)}
        getRanking={getRanking}
        disabled={phaseOut.countries.length === 0}
      />
      <View style={styles.search}>
        <SearchField
          placeholder="Find a country"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openFirstMatch}
        />
      </View>
      <ListScreen
        ref={listRef}
        data={rows}
        keyExtractor={({ country }) => country.code}
        ListHeaderComponent={header}
        ListFooterComponent={exits.length > 0 ? <CoalExits exits={exits} /> : null}
        renderItem={({ item: coal }) => (
          <CoalCountryRow
            coal={coal}
            rank={ranking.indexOf(coal) + 1}
            sort={sort}
            largestMw={largestMw}
            format={format}
            isOpen={openCodes.includes(coal.country.code)}
            onToggle={() => setOpenCodes(toggled(openCodes, coal.country.code))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
