import { hourOf, HOURS_PER_DAY } from '../../../domain/grid/time';
import { groupBy } from '../../dataset/util/collections';
import type { Drop } from '../ingest/drops';
import { averageHours, type FeedHour, type GridHour } from '../ingest/hours';
import type { Reading } from '../ingest/readings';
import { dropOverCapacity } from './capacity';
import { checkMissingSeries, checkReadingCount } from './completeness';
import type { ValidationContext } from './context';
import { checkContinuity } from './continuity';
import { dropFrozen } from './frozen';
import { checkMinimumOutput, checkRequiredFuels } from './yearlyGeneration';

export interface ValidationResult {
  /** The complete and plausible hours, oldest first. */
  hours: GridHour[];
  drops: Drop[];
}

/** An abrupt change that lasts this long is real, such as a blackout, and is accepted from its start. */
const CONFIRMATION_HOUR_COUNT = 3;

function validateHours(hours: readonly FeedHour[], context: ValidationContext): ValidationResult {
  const accepted: FeedHour[] = [];
  const drops: Drop[] = [];
  let unconfirmed: { hour: FeedHour; drop: Drop }[] = [];

  for (const [index, hour] of hours.entries()) {
    const violation =
      checkReadingCount(hours, index, context) ??
      checkMissingSeries(hours, index, context) ??
      checkRequiredFuels(hour, context) ??
      checkMinimumOutput(hour, accepted.at(-1), context);
    if (violation) {
      drops.push({ ...violation, timeMs: hour.startMs });
      continue;
    }

    const change = checkContinuity(hour, accepted.slice(-HOURS_PER_DAY), context.factors);
    if (change) {
      unconfirmed.push({ hour, drop: { ...change, timeMs: hour.startMs } });
      if (unconfirmed.length < CONFIRMATION_HOUR_COUNT) continue;
      accepted.push(...unconfirmed.map((entry) => entry.hour));
    } else {
      drops.push(...unconfirmed.map(({ drop }) => drop));
      accepted.push(hour);
    }
    unconfirmed = [];
  }
  return {
    hours: accepted.map(({ startMs, measuredUntilMs, mix }) => ({ startMs, measuredUntilMs, mix })),
    drops: [...drops, ...unconfirmed.map(({ drop }) => drop)],
  };
}

/** The validation of every feed. `readings` are oldest first. */
export function validateReadings(
  readings: readonly Reading[],
  context: ValidationContext,
): ValidationResult {
  const unfrozen = dropFrozen(readings, context.fuels);
  const possible = dropOverCapacity(unfrozen.readings, context);

  // A series that is over capacity for a whole hour could have any size, so that hour is unusable.
  const dropsByHour = groupBy(possible.drops, ({ timeMs }) => hourOf(timeMs));
  const hours = averageHours(possible.readings, context.fuels, context.hasSpotReadings).filter(
    ({ startMs, means }) =>
      (dropsByHour.get(startMs) ?? []).every((drop) =>
        means.some(({ series }) => series === drop.series),
      ),
  );

  const result = validateHours(hours, context);
  return { ...result, drops: [...unfrozen.drops, ...possible.drops, ...result.drops] };
}
