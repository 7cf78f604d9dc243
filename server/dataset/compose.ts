import { DateTime } from 'luxon';
import type { CountryFacts, DatasetContent, Source } from '../../domain/dataset/content';
import type { Plant } from '../../domain/model/plant';
import { assignCo2 } from './co2/assign';
import type { Link } from './co2/links';
import { resolveCompanies } from './companies/resolveCompanies';
import { continentOf, countryNameOf } from './geo/countries';
import { assemblePlants } from './plants/assemble';
import { collectFormerIds } from './plants/renamedIds';
import type { Selection } from './plants/select';
import { unitsIn } from './read/record';
import type { SourceData } from './read/sourceData';
import { compareNames } from './util/collections';

export function composeContent(
  data: Omit<SourceData, 'rows' | 'totals'>,
  selection: Pick<Selection, 'rows'>,
): { content: DatasetContent; co2Links: Link[] } {
  const companies = resolveCompanies(unitsIn([...selection.rows.values()].flat()), data.ownership);
  const drafts = assemblePlants(selection.rows, data.findRegion);
  const { links } = assignCo2(drafts, data);
  const plants = drafts.map(({ plant }) => plant);
  const countries = listCountryFacts(plants, data);
  const listedCodes = new Set(countries.map(({ code }) => code));
  const filterListed = (codes: string[]): string[] => codes.filter((code) => listedCodes.has(code));
  const content: DatasetContent = {
    publishedDate: data.credits.map(releaseDateOf).sort().reverse()[0],
    notice: null,
    sources: data.credits,
    missingSources: data.missingSources,
    countries,
    countryGroups: data.countryGroups
      .map((group) => ({ ...group, countryCodes: filterListed(group.countryCodes) }))
      .filter(({ countryCodes }) => countryCodes.length > 0),
    batteryCountryCodes: filterListed(data.batteryCountryCodes),
    renamedIds: collectFormerIds(drafts),
    plants,
    companies,
  };
  return { content, co2Links: links };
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
function listCountryFacts(
  plants: readonly Plant[],
  { statistics, coalPhaseOutYears }: Pick<SourceData, 'statistics' | 'coalPhaseOutYears'>,
): CountryFacts[] {
  const partners = plants.flatMap((plant) => plant.sharedWith?.countryCode ?? []);
  return [...new Set([...plants.map((plant) => plant.countryCode), ...partners])]
    .map((code) => {
      const national = statistics.get(code) ?? null;
      return {
        code,
        name: countryNameOf(code),
        continent: continentOf(code),
        coalPhaseOutYear: coalPhaseOutYears.get(code) ?? null,
        national,
      };
    })
    .sort((a, b) => compareNames(a.name, b.name));
}
