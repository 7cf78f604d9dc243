import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { messageOf } from '../../domain/util/errors';
import { NO_HISTORY, type History } from './feed';
import { keyOf, type Feed, type GridSource } from './source';

export interface Log {
  warn(message: string): void;
}

/** One source's files. A fault of the disk is logged and no more, so that the feeds carry on. */
interface SourceStore {
  readHistory(feed: Feed): Promise<History>;
  writeHistory(feed: Feed, history: History): Promise<void>;
  /** The time before which the source must not be called. */
  readHold(): Promise<number>;
  writeHold(untilMs: number): Promise<void>;
  /** Removes what a process that was killed while writing left behind. */
  sweep(): Promise<void>;
}

const FORMAT = 1;

const timeMs = z.number().min(0).max(Date.UTC(9999, 0));

const historySchema = z.object({
  format: z.literal(FORMAT),
  fetchedAtMs: timeMs,
  unknownSeries: z.array(z.string()),
  readings: z.array(
    z.object({ timeMs, mwBySeries: z.record(z.string(), z.number().nonnegative()) }),
  ),
});

const holdSchema = z.object({ untilMs: timeMs });

export function sourceStore(dataDir: string, source: GridSource, log: Log): SourceStore {
  const folder = path.join(dataDir, 'grid', source.id);
  const fileOf = (name: string): string => path.join(folder, `${name}.json`);

  async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    if (!existsSync(fileOf(name))) return undefined;
    try {
      return schema.parse(JSON.parse(await readFile(fileOf(name), 'utf8')));
    } catch (error) {
      const fault = error instanceof z.ZodError ? 'it has another format' : messageOf(error);
      log.warn(`Ignoring ${fileOf(name)}: ${fault}`);
      return undefined;
    }
  }

  async function write(name: string, value: object): Promise<void> {
    try {
      mkdirSync(folder, { recursive: true });
      await writeFileAtomic(fileOf(name), JSON.stringify(value));
    } catch (error) {
      log.warn(`Cannot save ${fileOf(name)}: ${messageOf(error)}`);
    }
  }

  async function sweep(): Promise<void> {
    if (!existsSync(folder)) return;
    try {
      const leftovers = (await readdir(folder)).filter((name) => /\.json\.\d+$/.test(name));
      for (const name of leftovers) await rm(path.join(folder, name));
    } catch (error) {
      log.warn(`Cannot tidy ${folder}: ${messageOf(error)}`);
    }
  }

  return {
    readHistory: async (feed) => (await read(keyOf(feed), historySchema)) ?? NO_HISTORY,
    writeHistory: (feed, history) => write(keyOf(feed), { format: FORMAT, ...history }),
    readHold: async () => (await read('hold', holdSchema))?.untilMs ?? 0,
    writeHold: (untilMs) => write('hold', { untilMs }),
    sweep,
  };
}
