import type { GenerationFuel } from '../../../domain/dataset/content';
import { FOSSIL_GROUPS, sumGroups } from '../../../domain/dataset/fuelGroups';
import { totalMwOf, type GridFuel } from '../../../domain/grid/fuels';
import { sumOf } from '../../../domain/util/sum';
import type { Violation } from '../ingest/drops';
import type { GridHour } from '../ingest/hours';
import { isDark, type ValidationContext } from './context';

const FOSSIL_FUELS: GridFuel[] = ['coal', 'peat', 'oil_shale', 'oil', 'thermal', 'gas'];

/** The fuels under which a feed can report each group. Many feeds omit the remaining groups. */
const REPORTED_FUELS: [GenerationFuel, GridFuel[]][] = [
  ['coal', ['coal', 'thermal']],
  ['gas', ['gas', 'thermal']],
  ['other_fossil', ['oil', 'oil_shale', 'peat', 'thermal']],
  ['nuclear', ['nuclear']],
  ['hydro', ['hydro']],
  ['wind', ['wind']],
  ['solar', ['solar']],
];

// Fractions of the country's yearly generation.
const MIN_REQUIRED_FOSSIL_FRACTION = 0.03;
const MAJOR_FRACTION = 0.1;
const DOMINANT_FRACTION = 1 / 3;

/** A fleet with a higher mean output is several plants, which are not all offline together. */
const LARGE_FLEET_MW = 1_000;
const LARGE_FOSSIL_FLEET_MW = 2_000;

/** Output below this fraction of its yearly mean has a wrong unit, or is a gap filled with zeros. */
const MIN_OUTPUT_FRACTION = 0.005;

/** A fleet that has ramped down to this fraction of its yearly mean can go on to zero. */
const RAMPED_DOWN_FRACTION = 0.1;

const sumFossilMw = ({ mix }: GridHour): number => sumOf(FOSSIL_FUELS, (fuel) => mix[fuel] ?? 0);

/** The fuels that matter in the country's year must have a value. Zero is a value: an idle fleet. */
export function checkRequiredFuels(
  hour: GridHour,
  { meanMw, location, coversCountry, canOmitFossil }: ValidationContext,
): Violation | null {
  if (!meanMw) return null;
  const totalMw = sumGroups(meanMw);
  const lacksAll = (fuels: GridFuel[]): boolean => fuels.every((fuel) => !(fuel in hour.mix));

  const fossilMw = sumGroups(meanMw, FOSSIL_GROUPS);
  const needsFossil = !canOmitFossil && fossilMw >= MIN_REQUIRED_FOSSIL_FRACTION * totalMw;
  // Switzerland's feed has no fossil series, and reports that output as unknown fuel.
  const isFiledAsUnknown = fossilMw < LARGE_FLEET_MW && (hour.mix.other ?? 0) >= fossilMw;
  if (needsFossil && !isFiledAsUnknown && lacksAll(FOSSIL_FUELS)) {
    return { reason: 'missing_fuel', series: 'fossil' };
  }

  if (!coversCountry) return null;

  const isRequired = (group: GenerationFuel): boolean => {
    if (group === 'solar' && isDark(hour, location)) return false;
    const groupMw = meanMw[group] ?? 0;
    return groupMw / totalMw >= (groupMw >= LARGE_FLEET_MW ? MAJOR_FRACTION : DOMINANT_FRACTION);
  };
  const missing = REPORTED_FUELS.find(([group, fuels]) => lacksAll(fuels) && isRequired(group));
  return missing ? { reason: 'missing_fuel', series: missing[0] } : null;
}

/** Rejects output that is lower than in any blackout, however long it lasts. */
export function checkMinimumOutput(
  hour: GridHour,
  lastAccepted: GridHour | undefined,
  { meanMw, coversCountry }: ValidationContext,
): Violation | null {
  if (!meanMw || !coversCountry) return null;
  const totalMw = sumGroups(meanMw);
  if (totalMwOf(hour.mix) < MIN_OUTPUT_FRACTION * totalMw) {
    return { reason: 'below_minimum', series: null };
  }
  const fossilMw = sumGroups(meanMw, FOSSIL_GROUPS);
  const dependsOnFossil = fossilMw >= Math.max(LARGE_FOSSIL_FLEET_MW, DOMINANT_FRACTION * totalMw);
  const hasRampedDown = lastAccepted && sumFossilMw(lastAccepted) < RAMPED_DOWN_FRACTION * fossilMw;
  return dependsOnFossil && !hasRampedDown && sumFossilMw(hour) < MIN_OUTPUT_FRACTION * fossilMw
    ? { reason: 'below_minimum', series: 'fossil' }
    : null;
}
