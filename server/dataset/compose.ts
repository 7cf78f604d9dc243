import { DateTime } from 'luxon';
import type { CountryFacts, DatasetContent, Source } from '../../domain/dataset/content';
import { currentAnnualCo2T } from '../../domain/emissions/emissions';
import type { Plant } from '../../domain/model/plant';
import { sumOf } from '../../domain/util/sum';
import { assignFactors } from './co2/estimate';
import { conflictingCo2T } from './co2/national';
import { linkReports } from './co2/reportedSites';
import { compareNames, groupBy } from './collections';
import { continentOf, countryNameOf } from './countries';
import { assemble, type Draft } from './plants/assemble';
import type { Selection } from './plants/select';
import { linkSiblings } from './plants/siblings';
import { unitsIn } from './read/record';
import type { SourceData } from './read/sources';

/** The selected rows as plants, which still have their fuel's default factors. */
export function draftPlants({ rows }: Pick<Selection, 'rows'>): Draft[] {
  const drafts = [...rows].flatMap(([source, results]) => assemble(source, unitsIn(results)));
  linkSiblings(drafts);
  return drafts;
}

export function composeContent(
  data: Omit<SourceData, 'rows'>,
  selection: Pick<Selection, 'rows'>,
): DatasetContent {
  const drafts = draftPlants(selection);
  assignFactors(drafts, data.statistics, linkReports(drafts, data));
  const plants = drafts.map(({ plant }) => plant);
  const renamed = drafts.flatMap(({ plant, formerIds }) => formerIds.map((id) => [id, plant.id]));
  return {
    publishedDate: data.credits.map(releaseDateOf).sort().reverse()[0],
    notice: null,
    sources: data.credits,
    missingSources: [],
    countries: countriesOf(plants, data),
    countryGroups: [],
    batteryCountryCodes: [],
    renamedIds: Object.fromEntries(renamed.sort()),
    plants,
  };
}

/** The first day of the month, or failing that the year, in which a release's name ends. */
function releaseDateOf({ id, release }: Source): string {
  const period = release.split(',').reverse()[0].trim();
  const [date] = ['LLLL yyyy', 'LLL yyyy', 'yyyy'].flatMap(
    (format) => DateTime.fromFormat(period, format, { locale: 'en' }).toISODate() ?? [],
  );
  if (date) return date;
  throw new Error(
    `The release of ${id} must end like "March 2026" in the manifest, not "${release}"`,
  );
}

/** The facts of every country that has a plant, or a side of one. */
function countriesOf(
  plants: readonly Plant[],
  { statistics, coalPhaseOutYears }: Pick<SourceData, 'statistics' | 'coalPhaseOutYears'>,
): CountryFacts[] {
  const fleets = groupBy(plants, (plant) => plant.countryCode);
  const partners = plants.flatMap((plant) => plant.sharedWith?.countryCode ?? []);
  return [...new Set([...fleets.keys(), ...partners])]
    .map((code) => {
      const national = statistics.get(code) ?? null;
      return {
        code,
        name: countryNameOf(code),
        continent: continentOf(code),
        coalPhaseOutYear: coalPhaseOutYears.get(code) ?? null,
        national,
        conflictingCo2T: national && conflictingCo2T(national, totalCo2T(fleets.get(code) ?? [])),
      };
    })
    .sort((a, b) => compareNames(a.name, b.name));
}

export function totalCo2T(plants: readonly Plant[]): number {
  return sumOf(plants, (plant) => currentAnnualCo2T(plant) ?? 0);
}
