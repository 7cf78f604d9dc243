import type { ReactElement } from 'react';
import { describeTotalCo2 } from '../../../domain/citation/totalBasis';
import { formatCo2, formatPct, formatPower } from '../../../domain/format/format';
import { DEFAULT_FILTER } from '../../../domain/query/filter';
import { selectRows } from '../../../domain/query/selection';
import { co2CaveatsOf } from '../../../domain/rankings/caveats';
import { formatCo2PerKwh, MIN_RANKED_MW, type Country } from '../../../domain/rankings/countries';
import { cleanestCountries, mostPollutingCountries } from '../../../domain/rankings/leaderboards';
import { generationSharesOf } from '../../../domain/rankings/national';
import { countryRankingTable } from '../../../domain/rankings/countryTable';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CaveatBadges } from '../shared/rankings/Caveats';
import { ListHeading } from '../shared/rankings/ListIntro';
import { NoCountryRanked } from '../shared/rankings/NoCountryRanked';
import { HeaderExport } from '../shared/share/HeaderExport';
import type { Ranking } from '../shared/share/ShareRankingButton';
import { ProportionBar } from '../shared/ui/Bars';
import { ListRow } from '../shared/ui/ListRow';
import { ListScreen } from '../shared/ui/Screen';

const CUT = `Countries under ${MIN_RANKED_MW} MW are left out.`;

const BOARDS = {
  polluting: {
    title: 'Most polluting countries',
    caption: `Estimated CO₂ a year from listed power plants. ${CUT}`,
    countriesOf: mostPollutingCountries,
    measure: (country: Country) => country.annualCo2T,
    describe: (country: Country) => ({
      subtitle: `${formatPower(country.totalMw)} · ${formatCo2PerKwh(country)}`,
      value: formatCo2(country.annualCo2T),
      valueCaption: 'a year',
    }),
  },
  cleanest: {
    title: 'Cleanest countries',
    caption: `Estimated CO₂ per kWh from listed plants; ties go to the larger fleet. ${CUT}`,
    countriesOf: cleanestCountries,
    measure: (country: Country) => country.co2PerMwh ?? 0,
    describe(country: Country) {
      const shares = generationSharesOf(country);
      const check = shares ? ` · ${formatPct(shares.fossilPct)} fossil generation (Ember)` : '';
      return { subtitle: formatPower(country.totalMw) + check, value: formatCo2PerKwh(country) };
    },
  },
};

export function CountryBoard({ board }: { board: keyof typeof BOARDS }): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const { title, caption, countriesOf, measure, describe } = BOARDS[board];
  const countries = countriesOf(dataset);
  const highest = Math.max(...countries.map(measure));

  const getRanking = (): Ranking => ({
    caption,
    sources: describeTotalCo2(dataset, selectRows(dataset, DEFAULT_FILTER)).sources,
    rows: countries.map((country) => ({
      title: country.name,
      value: describe(country).value,
      amount: measure(country),
    })),
  });

  return (
    <>
      <HeaderExport
        title={title}
        table={() => countryRankingTable(dataset, currentYear, countries)}
        getRanking={getRanking}
        disabled={countries.length === 0}
      />
      <ListScreen
        data={countries}
        keyExtractor={({ code }) => code}
        ListHeaderComponent={<ListHeading title={title} caption={caption} />}
        ListEmptyComponent={NoCountryRanked}
        renderItem={({ item: country, index }) => (
          <ListRow
            testID="country-row"
            rank={index + 1}
            title={country.name}
            onPress={() => goTo.country(country.code)}
            {...describe(country)}
          >
            <ProportionBar fraction={measure(country) / highest} />
            <CaveatBadges caveats={co2CaveatsOf(country)} />
          </ListRow>
        )}
      />
    </>
  );
}
