import { useLayoutEffect, type ReactElement } from 'react';
import { findPlantSources } from '../../../domain/citation/totalBasis';
import { formatPct, power } from '../../../domain/format/format';
import { scoreCaveatsOf } from '../../../domain/rankings/caveats';
import { coalPhaseOutOf } from '../../../domain/rankings/coal';
import { countryOf, MIN_RANKED_MW, type Country } from '../../../domain/rankings/countries';
import { transitionRanking, transitionsOf } from '../../../domain/rankings/transition';
import { countryTrendByDecade } from '../../../domain/rankings/trend';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CapacityByFuel } from '../shared/rankings/CapacityByFuel';
import { CaveatNote } from '../shared/rankings/Caveats';
import { CoalPanel } from '../shared/rankings/CoalPanel';
import { formatScore, ScoreParts } from '../shared/rankings/ScoreParts';
import { TrendChart } from '../shared/rankings/TrendChart';
import { ChartSection } from '../shared/share/ChartSection';
import { BelowFold } from '../shared/ui/BelowFold';
import { EmptyState } from '../shared/ui/EmptyState';
import { Figures } from '../shared/ui/Figures';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { CountryLinks } from './CountryLinks';
import { GenerationChart } from './GenerationChart';
import { KeyFigures } from './KeyFigures';
import { LargestPlants } from './LargestPlants';

export function CountryScreen({ navigation, route }: ScreenProps<'Country'>): ReactElement {
  const country = countryOf(useDataset(), route.params.countryCode);
  useLayoutEffect(() => {
    if (country) navigation.setOptions({ title: country.name });
  }, [navigation, country]);

  if (!country) {
    return (
      <EmptyState
        icon="earth-off"
        title="No plants listed"
        text="This dataset has no plant in that country."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  if (country.operatingCount > 0) return <CountryPage country={country} />;
  return (
    <Screen>
      <Note tone="caution">
        No plant in {country.name} is listed as operating, so it has no totals or score.
      </Note>
      <CountryLinks country={country} />
      <GenerationChart country={country} />
    </Screen>
  );
}

function CountryPage({ country }: { country: Country }): ReactElement {
  const goTo = useGoTo();
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const transition = transitionsOf(dataset, currentYear)[country.index];
  const ranking = transitionRanking(dataset, currentYear);
  const rank = ranking.indexOf(country) + 1;
  const coal = coalPhaseOutOf(dataset, currentYear).countries.find(
    (each) => each.country === country,
  );

  return (
    <Screen>
      <Figures
        figures={[
          { label: 'Capacity', ...power(country.totalMw) },
          { label: 'Renewable capacity', value: formatPct(country.renewableSharePct) },
          { label: 'Transition score', value: formatScore(transition.score) },
        ]}
      />
      <CaveatNote caveats={scoreCaveatsOf(country)} />
      <CountryLinks country={country} />
      <ChartSection
        title="Capacity by fuel"
        caption="Listed plants in operation"
        subject={country.name}
        getSources={() => findPlantSources(dataset, { countryCodes: [country.code] })}
        hasOwnCard
      >
        <CapacityByFuel
          mwByFuel={country.mwByFuel}
          onPressFuel={(fuel) => goTo.filterOnMap({ countryCodes: [country.code], fuels: [fuel] })}
        />
      </ChartSection>
      <BelowFold>
        <KeyFigures country={country} />
        <GenerationChart country={country} />
        <Section
          title="Transition score"
          caption={`${formatScore(transition.score)} of 100 · ${rank ? `rank ${rank} of ${ranking.length}` : `not ranked, under ${MIN_RANKED_MW} MW`}`}
        >
          <ScoreParts transition={transition} />
        </Section>
        <TrendChart
          period="decade"
          country={country}
          trend={countryTrendByDecade(dataset, country.index, currentYear)}
        />
        {coal && (
          <Section title="Coal phase-out" caption="Counted unit by unit">
            <CoalPanel coal={coal} />
          </Section>
        )}
        <LargestPlants countryCode={country.code} />
      </BelowFold>
    </Screen>
  );
}
