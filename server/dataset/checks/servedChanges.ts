import type { DatasetContent, DatasetHeader } from '../../../domain/dataset/content';
import type { Dataset } from '../../../domain/dataset/dataset';
import { unpackText } from '../../../domain/dataset/textColumn';
import { formatNumber } from '../../../domain/format/format';
import type { Fuel } from '../../../domain/model/fuels';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';

/** A change is reported when it exceeds both a fraction of the served figure and an amount. */
const LIMITS = {
  fuelMw: { unit: 'operating MW', fraction: 0.1, amount: 500 },
  countryMw: { unit: 'operating MW', fraction: 0.25, amount: 1000 },
  countryTwh: { unit: 'TWh a year', fraction: 0.5, amount: 5 },
};

/** These fuels come from one tracker, and a unit moves between them when its feedstock becomes known. */
const FUEL_GROUPS: Partial<Record<Fuel, string>> = {
  biomass: 'biomass and waste',
  waste: 'biomass and waste',
};

const MAX_LOST_ID_FRACTION = 0.005;
const MAX_LOST_ID_COUNT = 10;

type Measure = keyof typeof LIMITS;
type Summary = Record<Measure, Map<string, number>>;

/** One line for each difference from the served dataset that a routine release would not explain. */
export function compareWithServed(served: Dataset, content: DatasetContent): string[] {
  // A newly added battery list is expected to multiply its country's storage.
  const isComparable = ({ fuel, countryCode }: Plant): boolean =>
    fuel !== 'storage' || served.batteryCountryCodes.includes(countryCode);
  const before = summarize(served, iteratePlants(served), isComparable);
  const after = summarize(content, content.plants, isComparable);
  return [
    ...content.missingSources
      .filter(({ id }) => served.sources.some((source) => source.id === id))
      .map(({ title }) => `${title} is in the served dataset and is now missing`),
    ...(Object.keys(LIMITS) as Measure[]).flatMap((measure) => listChanges(measure, before, after)),
    ...checkLostIds(served, content),
  ];
}

function* iteratePlants(dataset: Dataset): Iterable<Plant> {
  for (let row = 0; row < dataset.count; row++) yield dataset.plantAt(row);
}

function summarize(
  { countries }: DatasetHeader,
  plants: Iterable<Plant>,
  isComparable: (plant: Plant) => boolean,
): Summary {
  const summary: Summary = { fuelMw: new Map(), countryMw: new Map(), countryTwh: new Map() };
  const addAmount = (measure: Measure, key: string, amount: number): void =>
    void summary[measure].set(key, (summary[measure].get(key) ?? 0) + amount);

  for (const plant of plants) {
    if (!STATUS_PROFILES[plant.status].isOperating || !isComparable(plant)) continue;
    addAmount('fuelMw', FUEL_GROUPS[plant.fuel] ?? plant.fuel, plant.capacityMw);
    addAmount('countryMw', plant.countryCode, plant.capacityMw);
  }
  for (const { code, national } of countries) {
    const series = Object.values(national?.generationTwh ?? {});
    addAmount(
      'countryTwh',
      code,
      sumOf(series, (twhByYear) => twhByYear.at(-1) ?? 0),
    );
  }
  return summary;
}

function listChanges(measure: Measure, before: Summary, after: Summary): string[] {
  const { unit, fraction, amount } = LIMITS[measure];
  const keys = new Set([...before[measure].keys(), ...after[measure].keys()]);
  return [...keys].sort().flatMap((key) => {
    const servedValue = before[measure].get(key) ?? 0;
    const builtValue = after[measure].get(key) ?? 0;
    return Math.abs(builtValue - servedValue) <= Math.max(amount, fraction * servedValue)
      ? []
      : `${key}, ${unit}: ${formatNumber(servedValue)} served, ${formatNumber(builtValue)} built`;
  });
}

function checkLostIds(served: Dataset, { plants, renamedIds }: DatasetContent): string[] {
  const ids = new Set([...plants.map(({ id }) => id), ...Object.keys(renamedIds)]);
  const lostCount = unpackText(served.ids).filter((id) => !ids.has(id)).length;
  return lostCount <= Math.max(MAX_LOST_ID_COUNT, MAX_LOST_ID_FRACTION * served.count)
    ? []
    : [
        `${formatNumber(lostCount)} of the ${formatNumber(served.count)} served plant ids no longer resolve`,
      ];
}
