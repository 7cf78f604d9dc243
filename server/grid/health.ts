import { HOUR_MS, toInstant } from '../../domain/grid/time';
import type { History, ValidatedReport } from './feed';
import type { Violation } from './ingest/drops';
import type { FeedState, PollState, PollStates } from './poller';
import { getFeedGridId } from './source';

interface PollHealth {
  source: string;
  countryCode: string;
  zone: string | null;
  lastSuccessAt: string | null;
  error: string | null;
}

interface FeedHealth extends PollHealth {
  region: string | null;
  unknownSeries: string[];
  dropped: (Violation & { count: number; latestAt: string })[];
}

/** A feed that responds, but whose data needs an operator's attention. */
interface Alarm {
  kind: 'large_unknown_series' | 'data_rejected';
  message: string;
}

export interface GridHealth {
  alarms: (Alarm & { source: string; grid: string })[];
  feeds: FeedHealth[];
  forecasts: PollHealth[];
}

/** A feed's newest hours are often incomplete, so only a longer run of rejections is an alarm. */
const MAX_REJECTED_MS = 3 * HOUR_MS;

export function findAlarms(history: History, { hours, drops }: ValidatedReport): Alarm[] {
  const alarms: Alarm[] = [];
  if (history.hasLargeUnknownSeries) {
    const message = `Large unknown series, not counted: ${history.unknownSeries.join(', ')}`;
    alarms.push({ kind: 'large_unknown_series', message });
  }
  if (drops.length === 0) return alarms;

  const { readings } = history;
  const rejectedSinceMs = hours.at(-1)?.measuredUntilMs ?? readings[0].timeMs;
  if (readings[readings.length - 1].timeMs - rejectedSinceMs >= MAX_REJECTED_MS) {
    const recentDrops = drops.filter(({ latestMs }) => latestMs >= rejectedSinceMs);
    const reasons = [...new Set(recentDrops.map(({ reason }) => reason))].join(', ');
    const message = `All data since ${toInstant(rejectedSinceMs)} fails validation: ${reasons}`;
    alarms.push({ kind: 'data_rejected', message });
  }
  return alarms;
}

function describePoll({ source, feed, error }: PollState, fetchedAtMs: number): PollHealth {
  return {
    source: source.id,
    countryCode: feed.countryCode,
    zone: feed.zone ?? null,
    lastSuccessAt: fetchedAtMs > 0 ? toInstant(fetchedAtMs) : null,
    error,
  };
}

export function describeHealth(
  { feeds, forecasts }: PollStates,
  getReport: (state: FeedState) => ValidatedReport,
): GridHealth {
  return {
    alarms: feeds.flatMap((state) =>
      findAlarms(state.history, getReport(state)).map((alarm) => ({
        source: state.source.id,
        grid: getFeedGridId(state.feed),
        ...alarm,
      })),
    ),
    feeds: feeds.map((state) => ({
      ...describePoll(state, state.history.fetchedAtMs),
      region: state.feed.region ?? null,
      unknownSeries: state.history.unknownSeries,
      dropped: [...state.history.unreadableSamples, ...getReport(state).drops].map(
        ({ latestMs, ...drop }) => ({ ...drop, latestAt: toInstant(latestMs) }),
      ),
    })),
    forecasts: forecasts.map((state) => describePoll(state, state.forecast.fetchedAtMs)),
  };
}
