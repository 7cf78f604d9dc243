import { listMixFuels, totalMwOf, type GridFuel } from '../../../domain/grid/fuels';
import { sumOf } from '../../../domain/util/sum';
import type { Violation } from '../ingest/drops';
import { listSeriesMw, type FeedHour } from '../ingest/hours';
import type { EmissionFactors } from '../profile/emissionFactors';

/** The total may be this many times above the recent maximum, or below the recent minimum. */
const MAX_TOTAL_RATIO = 2;

/** A series spikes if it passes this multiple of its recent peak and this fraction of the grid's. */
const SPIKE_RATIO = 20;
const SPIKE_FRACTION_OF_TOTAL = 0.25;

/** A series with a lower recent peak was idle, and can start at any level. */
const RUNNING_MW = 10;

/** A fuel collapses if it falls below this fraction of its previous hour. */
const COLLAPSE_FRACTION = 0.01;

/** One fuel can lose this much when a plant trips. */
const MAX_TRIP_MW = 1_000;

function findSpikedSeries(hour: FeedHour, recent: readonly FeedHour[], peakMw: number): string[] {
  const spiked = hour.means.filter(({ series, fuel, mw }) => {
    if (fuel === 'solar' || mw < SPIKE_FRACTION_OF_TOTAL * peakMw) return false;
    const seriesPeakMw = Math.max(...listSeriesMw(recent, series));
    return seriesPeakMw >= RUNNING_MW && mw > SPIKE_RATIO * seriesPeakMw;
  });
  return spiked.map(({ series }) => series);
}

/** Empty if one tripped plant can explain the loss, or if the loss hardly changes the figures. */
function findCollapsedFuels(
  hour: FeedHour,
  previous: FeedHour,
  factors: EmissionFactors,
): GridFuel[] {
  const running = listMixFuels(previous.mix).filter(({ fuel }) => fuel !== 'solar');
  const collapsed = running.filter(
    ({ fuel, mw }) => (hour.mix[fuel] ?? mw) < COLLAPSE_FRACTION * mw,
  );
  const isMajority = (getWeight: (part: { fuel: GridFuel; mw: number }) => number): boolean =>
    sumOf(collapsed, getWeight) > sumOf(running, getWeight) / 2;
  const isWidespread =
    collapsed.length > 1 &&
    (isMajority(({ mw }) => mw) || isMajority(({ fuel, mw }) => mw * factors[fuel]));
  const isLarge = sumOf(collapsed, ({ mw }) => mw) > MAX_TRIP_MW;
  return isWidespread || isLarge ? collapsed.map(({ fuel }) => fuel) : [];
}

/** Compares `hour` with the feed's own `recent` accepted hours, so it needs no dataset. */
export function checkContinuity(
  hour: FeedHour,
  recent: readonly FeedHour[],
  factors: EmissionFactors,
): Violation | null {
  const previous = recent.at(-1);
  if (!previous) return null;
  const totalsMw = recent.map(({ means }) => sumOf(means, ({ mw }) => mw));
  const peakMw = Math.max(...totalsMw);
  const totalMw = totalMwOf(hour.mix);
  const isInRange =
    totalMw <= peakMw * MAX_TOTAL_RATIO && totalMw >= Math.min(...totalsMw) / MAX_TOTAL_RATIO;
  const names = [
    ...findSpikedSeries(hour, recent, peakMw),
    ...findCollapsedFuels(hour, previous, factors),
  ];
  if (isInRange && names.length === 0) return null;
  return { reason: 'abrupt_change', series: names.join(', ') || null };
}
