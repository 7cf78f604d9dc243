import type { Dataset } from '../../dataset/dataset';
import { getShortName } from '../../format/shortName';
import { parseAmount } from '../../format/typedNumber';
import { FUELS, type Fuel } from '../../model/fuels';
import { findCountryByName } from '../../search/countries';
import { fold } from '../../util/fold';
import { parseFuels } from './fuelWords';
import { findRowsByName } from './nameLookup';
import type { ImportEntry } from './readEntries';

/** `ambiguous` needs the user's choice: several plants fit, or the row contradicts the only one. */
export type MatchStatus = 'matched' | 'ambiguous' | 'unmatched';

export interface EntryMatch {
  entry: ImportEntry;
  status: MatchStatus;
  /** The dataset rows that `entry` can mean, largest first. */
  rows: number[];
}

/** Sources differ by about this much, for example between gross and net capacity. */
const CAPACITY_TOLERANCE = 0.1;

/** What "power plant" or "power station" in a name can stand for. */
const STATION_FUELS = FUELS.filter((fuel) => fuel !== 'solar' && fuel !== 'wind');

/** Finds each entry by id, or else by its exact name, apart from case, accents and punctuation. */
export function matchImportEntries(
  dataset: Dataset,
  entries: readonly ImportEntry[],
): EntryMatch[] {
  const idRows = dataset.rowsOf(entries.map(({ id }) => id));
  const hasDatasetIds = idRows.some((row) => row !== undefined);
  const namedEntries = entries.filter((_, index) => idRows[index] === undefined);
  const findCandidateGroups = createCandidateFinder(dataset, namedEntries);
  const filterByColumns = createColumnFilter(dataset, namedEntries);
  const { capacityMw } = dataset.plants;

  return entries.map((entry, index): EntryMatch => {
    const idRow = idRows[index];
    if (idRow !== undefined) return { entry, status: 'matched', rows: [idRow] };

    const groups = findCandidateGroups(entry);
    if (groups.length === 0) return { entry, status: 'unmatched', rows: [] };

    const fittingRows = groups.map((rows) => filterByColumns(entry, rows)).find(isNotEmpty);
    // The dataset has dropped the plant with this id, so a plant of the same name may be another.
    const hasDroppedId = hasDatasetIds && entry.id !== '' && entry.id !== entry.name;
    return {
      entry,
      status: fittingRows?.length === 1 && !hasDroppedId ? 'matched' : 'ambiguous',
      rows: [...(fittingRows ?? groups[0])].sort((a, b) => capacityMw[b] - capacityMw[a]),
    };
  });
}

const isNotEmpty = (rows: readonly number[]): boolean => rows.length > 0;

function filterByFuel(dataset: Dataset, rows: number[], fuels: readonly Fuel[]): number[] {
  return rows.filter((row) => fuels.includes(FUELS[dataset.plants.fuel[row]]));
}

/**
 * The finder returns the non-empty groups of rows that have an entry's name, best first: as their
 * own name, as another name, or with other words for the plant type ("Drax power plant").
 */
function createCandidateFinder(
  dataset: Dataset,
  entries: readonly ImportEntry[],
): (entry: ImportEntry) => number[][] {
  const keys = entries.flatMap((entry) => {
    const name = fold(entry.name);
    return [name, getShortName({ name })];
  });
  const rowsByOwnName = findRowsByName(dataset.names, keys);
  const rowsByOtherName = findRowsByName(dataset.otherNames, keys);

  return (entry) => {
    const name = fold(entry.name);
    const typeFuels = parseFuels(name) ?? STATION_FUELS;
    return [
      [...(rowsByOwnName.get(name) ?? [])],
      [...(rowsByOtherName.get(name) ?? [])],
      filterByFuel(dataset, [...(rowsByOwnName.get(getShortName({ name })) ?? [])], typeFuels),
    ].filter(isNotEmpty);
  };
}

function parseDistinct<Value>(
  texts: readonly string[],
  parseText: (text: string) => Value,
): Map<string, Value> {
  return new Map([...new Set(texts)].map((text) => [text, parseText(text)]));
}

/**
 * The filter keeps the rows that agree with an entry's country and fuel, where it knows those.
 * Capacity only decides between several rows, since a file may list units or another year's size.
 */
function createColumnFilter(
  dataset: Dataset,
  entries: readonly ImportEntry[],
): (entry: ImportEntry, rows: number[]) => number[] {
  const { countries, plants, kinds } = dataset;
  const fuelsByText = parseDistinct(
    entries.map((entry) => entry.fuel),
    parseFuels,
  );
  const countryByText = parseDistinct(
    entries.map((entry) => entry.country),
    (text) => findCountryByName(countries, text),
  );

  return (entry, rows) => {
    const country = countryByText.get(entry.country);
    const fittingRows = filterByFuel(dataset, rows, fuelsByText.get(entry.fuel) ?? FUELS).filter(
      (row) =>
        country === undefined ||
        country === countries[plants.country[row]] ||
        country === countries[kinds.secondCountry[plants.kind[row]]],
    );
    const expectedMw = parseAmount(entry.capacity.replace(/MW$/i, ''));
    if (expectedMw === null) return fittingRows;
    const sizedRows = fittingRows.filter(
      (row) => Math.abs(plants.capacityMw[row] - expectedMw) <= expectedMw * CAPACITY_TOLERANCE,
    );
    return isNotEmpty(sizedRows) ? sizedRows : fittingRows;
  };
}
