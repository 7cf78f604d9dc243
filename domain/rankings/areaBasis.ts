import { findSources, NATIONAL_STATISTICS_SOURCE_ID, type Basis } from '../citation/basis';
import { describeTotalCapacity, describeTotalCo2 } from '../citation/totalBasis';
import type { Dataset } from '../dataset/dataset';
import { FOSSIL_GROUPS, GROUP_PROFILES, sumGroups } from '../dataset/fuelGroups';
import { MWH_PER_TWH } from '../emissions/generation';
import { getEmissionFactorLookup } from '../emissions/rates';
import { describeBatteryCoverage } from '../format/batteryCoverage';
import { formatTwh } from '../format/energy';
import { formatCo2, formatCount, formatNumber, formatPct, formatPower } from '../format/format';
import type { NamedArea } from '../query/area';
import { sharePct, sumOf } from '../util/sum';
import { getAreaFigures, listAreaCountries, selectArea } from './areas';
import type { Country } from './countries';
import type { MeasureId } from './measures';

type DescribeFigure = (dataset: Dataset, area: NamedArea) => Basis;

export const describeListedCapacity: DescribeFigure = (dataset, area) => {
  const selection = selectArea(dataset, area);
  return describeTotalCapacity(selection.dataset, selection.rows);
};

export const describeListedCo2: DescribeFigure = (dataset, area) => {
  const selection = selectArea(dataset, area);
  return describeTotalCo2(selection.dataset, selection.rows);
};

function prependStatisticsSource(dataset: Dataset, sources: Basis['sources']): Basis['sources'] {
  return [...new Set([...findSources(dataset, [NATIONAL_STATISTICS_SOURCE_ID]), ...sources])];
}

function prependSentence(sentence: string, basis: Basis): Basis {
  return { ...basis, method: `${sentence} ${basis.method}` };
}

export const describeCapacity: DescribeFigure = (dataset, area) => {
  const { capacityYear, listed, unlistedMwByGroup } = getAreaFigures(dataset, area);
  const listedBasis = describeListedCapacity(dataset, area);
  const storage = describeBatteryCoverage(dataset);
  if (capacityYear === null) return { ...listedBasis, method: `${listedBasis.method} ${storage}` };
  return {
    label: 'All plants',
    method:
      `${formatPower(listed.capacityMw)} of listed plants, plus ${formatPower(sumGroups(unlistedMwByGroup))} that is not listed one by one, such as rooftop solar. ` +
      `For each fuel we take the larger of our list and Ember’s latest national figure (${capacityYear}). ` +
      `Coal and nuclear come from our list alone. ${storage}`,
    sources: prependStatisticsSource(dataset, listedBasis.sources),
  };
};

export const describeRenewableCapacity: DescribeFigure = (dataset, area) =>
  prependSentence(
    'Hydro, wind, solar, geothermal, biomass, wave and tidal, as a share of all capacity. Storage is not renewable. The capacity:',
    describeCapacity(dataset, area),
  );

export const describeCoalCapacity: DescribeFigure = (dataset, area) => ({
  ...describeListedCapacity(dataset, area),
  method: 'The sum of the coal units that are listed as operating. Mothballed units are left out.',
});

export const describeTransitionScore: DescribeFigure = (dataset, area) => ({
  ...describeCapacity(dataset, area),
  method:
    '0.5 × renewable share + 0.3 × (100 − coal share) + 0.2 × the renewable share of what was added this year and in the nine before. ' +
    'All are shares of capacity, not of generation. New solar and wind are the larger of our dated units and the growth in national statistics.',
});

/** For a group of countries, how much of its generation is from `year`. Empty if all of it is. */
function describeMixedYears(countries: readonly Country[], year: number): string {
  const sumTwh = (members: readonly Country[]): number =>
    sumOf(members, ({ generation }) => sumGroups(generation.twhByGroup));
  const others = countries.filter(({ generationYear }) => generationYear !== year);
  if (others.length === 0) return '';
  const share = formatPct(sharePct(sumTwh(others), sumTwh(countries)));
  return ` ${year} is not published for ${formatCount(others.length, 'country', 'countries')} with ${share} of the generation. Each counts with its latest year, or else with its listed plants.`;
}

export const describeGeneration: DescribeFigure = (dataset, area) => {
  const year = getAreaFigures(dataset, area).generationYear;
  if (year === null) {
    const method = 'Estimated for the listed plants: capacity × capacity factor × 8,760 hours.';
    return { ...describeListedCo2(dataset, area), method };
  }
  return {
    label: `Ember ${year}`,
    method:
      `All electricity generated in ${year}, rooftop solar included. Imports and storage are left out.` +
      describeMixedYears(listAreaCountries(dataset, area), year),
    sources: prependStatisticsSource(dataset, []),
  };
};

/** One line for each fossil fuel, such as "Coal: 103 TWh × 1.07 t/MWh = 110 Mt". */
function listCo2Terms(dataset: Dataset, { code, generation }: Country): string[] {
  return FOSSIL_GROUPS.flatMap((group) => {
    const { label, mainFuel } = GROUP_PROFILES[group];
    const twh = generation.twhByGroup[group] ?? 0;
    const tPerMwh = getEmissionFactorLookup(dataset)(code, [mainFuel]);
    const co2 = formatCo2(twh * MWH_PER_TWH * tPerMwh);
    return twh > 0
      ? `${label}: ${formatTwh(twh)} × ${formatNumber(tPerMwh, 3)} t/MWh = ${co2}`
      : [];
  });
}

export const describeCo2: DescribeFigure = (dataset, area) => {
  const year = getAreaFigures(dataset, area).generationYear;
  const listedBasis = describeListedCo2(dataset, area);
  if (year === null) return listedBasis;
  const countries = listAreaCountries(dataset, area);
  const method =
    'Direct fossil CO₂: each country’s generation from Ember, times the emission factor of its own plants for each fuel.' +
    describeMixedYears(countries, year);
  const terms = countries.length === 1 ? listCo2Terms(dataset, countries[0]) : [];
  return {
    label: `Estimated ${year}`,
    method: [method, ...terms].join('\n'),
    sources: prependStatisticsSource(dataset, listedBasis.sources),
  };
};

export const describeIntensity: DescribeFigure = (dataset, area) => {
  const { co2T, twhByGroup } = getAreaFigures(dataset, area).generation;
  return prependSentence(
    `${formatCo2(co2T)} of CO₂ ÷ ${formatTwh(sumGroups(twhByGroup))} of generation.`,
    describeCo2(dataset, area),
  );
};

export const MEASURE_BASES: Record<MeasureId, DescribeFigure> = {
  intensity: describeIntensity,
  co2: describeCo2,
  generation: describeGeneration,
  renewables: describeGeneration,
  'wind-solar': describeGeneration,
  coal: describeGeneration,
};
