import type { UnitRecord } from '../read/record';
import { compareNames, groupBy } from '../util/collections';
import { compareUnitAges, type UnitGroup } from './grouping';

const NAME_SUFFIX = ' hydroelectric plant';
const listFormat = new Intl.ListFormat('en-GB');

/** Merges the hydro powerhouses of one fuel that lie on the same exact point. */
export function mergePowerhouses(groups: UnitGroup[]): UnitGroup[] {
  return [...groupBy(groups, getMergeKey).values()].map((powerhouses) =>
    powerhouses.length === 1 ? powerhouses[0] : mergeGroups(powerhouses),
  );
}

function getMergeKey({ id, records }: UnitGroup): string {
  const [{ idPrefix, isLocationApproximate, countryCode, fuel, lat, lon }] = records;
  return idPrefix === 'hydro' && !isLocationApproximate
    ? `${countryCode} ${fuel} ${lat} ${lon}`
    : id;
}

/** The lowest id is kept, since a powerhouse that GEM adds later gets a higher one. */
function mergeGroups(powerhouses: UnitGroup[]): UnitGroup {
  const [id, ...otherIds] = powerhouses.map((group) => group.id).sort(compareNames);
  const records = powerhouses.flatMap((group) => group.records).sort(compareUnitAges);
  const plantName = findSiteName([...new Set(records.map(getShortName))]) + NAME_SUFFIX;
  return {
    id,
    records: records.map((unit) => ({
      ...unit,
      plantName,
      otherNames: [unit.plantName, ...unit.otherNames],
      name: unit.name === null ? getShortName(unit) : `${getShortName(unit)}, ${unit.name}`,
    })),
    formerIds: [...otherIds, ...powerhouses.flatMap((group) => group.formerIds)],
  };
}

function getShortName({ plantName }: UnitRecord): string {
  return plantName.replace(NAME_SUFFIX, '');
}

/** The words with which two of the names start, such as "Grand Coulee", or else a list of all. */
function findSiteName(names: string[]): string {
  const wordLists = [...names].sort().map((name) => name.split(/[ -]/));
  for (let index = 1; index < wordLists.length; index++) {
    const [first, second] = [wordLists[index - 1], wordLists[index]];
    const end = first.findIndex(
      (word, position) => word !== second[position] || word.endsWith('.'),
    );
    const sharedWords = end < 0 ? first : first.slice(0, end);
    if (sharedWords.length > 0) return sharedWords.join(' ');
  }
  return listFormat.format(names);
}
