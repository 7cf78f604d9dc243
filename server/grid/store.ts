import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { messageOf } from '../../domain/util/errors';
import { writeFileAtomically } from '../atomicFile';
import { NO_HISTORY, type History } from './feed';
import { NO_FORECAST, type StoredForecast } from './forecast';
import { DROP_REASONS } from './ingest/drops';
import { inferHoldDurationMs, NO_HOLD, type Hold } from './pace';
import { keyOf, type Feed, type GridSource } from './source';

export interface Log {
  warn(message: string): void;
}

/** One source's files. A fault of the disk is logged and no more, so that the feeds carry on. */
interface SourceStore {
  readHistory(feed: Feed): Promise<History>;
  writeHistory(feed: Feed, history: History): Promise<void>;
  readForecast(feed: Feed): Promise<StoredForecast>;
  writeForecast(feed: Feed, forecast: StoredForecast): Promise<void>;
  readHold(nowMs: number): Promise<Hold>;
  writeHold(hold: Hold): Promise<void>;
  /** Removes what a process that was killed while writing left behind. */
  sweep(): Promise<void>;
}

const FORMAT = 1;

const timeMs = z.number().min(0).max(Date.UTC(9999, 0));

const dropSummarySchema = z.object({
  reason: z.enum(DROP_REASONS),
  series: z.string().nullable(),
  count: z.number(),
  latestMs: timeMs,
});

const historySchema = z.object({
  format: z.literal(FORMAT),
  fetchedAtMs: timeMs,
  unknownSeries: z.array(z.string()),
  hasLargeUnknownSeries: z.boolean().default(false),
  unreadableSamples: z.array(dropSummarySchema).default([]),
  readings: z.array(
    z.object({ timeMs, mwBySeries: z.record(z.string(), z.number().nonnegative()) }),
  ),
});

const forecastSchema = z.object({
  fetchedAtMs: timeMs,
  points: z.array(z.object({ timeMs, value: z.number().nonnegative() })),
});

const holdSchema = z.object({ untilMs: timeMs, durationMs: z.number().nonnegative().optional() });

export function createSourceStore(dataDir: string, source: GridSource, log: Log): SourceStore {
  const directory = path.join(dataDir, 'grid', source.id);
  const getFilePath = (name: string): string => path.join(directory, `${name}.json`);

  async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    if (!existsSync(getFilePath(name))) return undefined;
    try {
      return schema.parse(JSON.parse(await readFile(getFilePath(name), 'utf8')));
    } catch (error) {
      const fault = error instanceof z.ZodError ? 'it has another format' : messageOf(error);
      log.warn(`Ignoring ${getFilePath(name)}: ${fault}`);
      return undefined;
    }
  }

  async function write(name: string, value: object): Promise<void> {
    try {
      mkdirSync(directory, { recursive: true });
      await writeFileAtomically(getFilePath(name), JSON.stringify(value));
    } catch (error) {
      log.warn(`Cannot save ${getFilePath(name)}: ${messageOf(error)}`);
    }
  }

  async function sweep(): Promise<void> {
    if (!existsSync(directory)) return;
    try {
      const leftovers = (await readdir(directory)).filter((name) => /\.json\.\d+$/.test(name));
      for (const name of leftovers) await rm(path.join(directory, name));
    } catch (error) {
      log.warn(`Cannot tidy ${directory}: ${messageOf(error)}`);
    }
  }

  return {
    readHistory: async (feed) => (await read(keyOf(feed), historySchema)) ?? NO_HISTORY,
    writeHistory: (feed, history) => write(keyOf(feed), { format: FORMAT, ...history }),
    readForecast: async (feed) =>
      (await read(`${keyOf(feed)}.forecast`, forecastSchema)) ?? NO_FORECAST,
    writeForecast: (feed, forecast) => write(`${keyOf(feed)}.forecast`, forecast),
    async readHold(nowMs) {
      const { untilMs, durationMs } = (await read('hold', holdSchema)) ?? NO_HOLD;
      return { untilMs, durationMs: durationMs ?? inferHoldDurationMs(untilMs, nowMs) };
    },
    writeHold: (hold) => write('hold', hold),
    sweep,
  };
}
