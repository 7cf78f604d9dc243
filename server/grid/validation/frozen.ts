import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS } from '../../../domain/grid/time';
import type { Drop } from '../ingest/drops';
import type { Reading, SeriesFuels } from '../ingest/readings';

const FROZEN_AFTER_MS = 3 * HOUR_MS;

/** Splits `readings` into runs in which no series changes. */
function splitIntoRuns(readings: readonly Reading[]): Reading[][] {
  const runs: Reading[][] = [];
  for (const reading of readings) {
    const run = runs.at(-1);
    if (run && isDeepStrictEqual(run[0].mwBySeries, reading.mwBySeries)) run.push(reading);
    else runs.push([reading]);
  }
  return runs;
}

/** Constant output is possible only in a grid without wind or solar, such as Iceland's. */
function isFrozen(run: readonly Reading[], fuels: SeriesFuels): boolean {
  return (
    run[run.length - 1].timeMs - run[0].timeMs >= FROZEN_AFTER_MS &&
    Object.keys(run[0].mwBySeries).some(
      (series) => fuels[series] === 'wind' || fuels[series] === 'solar',
    )
  );
}

/** Removes the repeats of a reading that a stalled feed republishes under new timestamps. */
export function dropFrozen(
  readings: readonly Reading[],
  fuels: SeriesFuels,
): { readings: Reading[]; drops: Drop[] } {
  const frozenRuns = splitIntoRuns(readings).filter((run) => isFrozen(run, fuels));
  const repeats = new Set(frozenRuns.flatMap((run) => run.slice(1)));
  return {
    readings: readings.filter((reading) => !repeats.has(reading)),
    drops: [...repeats].map(({ timeMs }) => ({ reason: 'frozen', series: null, timeMs })),
  };
}
