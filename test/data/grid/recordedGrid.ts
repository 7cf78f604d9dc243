import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { GridCountryCode } from '../../../domain/grid/coverage';
import { selectSources } from '../../../server/grid/check';
import { openLiveGrid } from '../../../server/grid/liveGrid';
import { realSources } from '../../../server/grid/sources';
import { sourceStore } from '../../../server/grid/store';
import { PROJECT_DIR } from '../../../server/settings';
import { pollOnce, startFeedServer } from '../../standIns/feedServer';

export interface RecordedDay {
  countryCode: GridCountryCode;
  /** The server's clock stands still at this time. */
  now: string;
  /** Each reply, under a text that its request's address or body contains. Others get a 404. */
  replies: Record<string, Buffer | string>;
}

export function recording(name: string): Buffer {
  return readFileSync(path.join(PROJECT_DIR, '../shared/grid/recordings', name));
}

const [, NOT_FOUND_TEXT] = String(recording('energy-charts/error_404_dk.txt')).split('\n');

export const GERMAN_DAY: RecordedDay = {
  countryCode: 'DEU',
  now: '2025-03-30T22:05:00Z',
  replies: { 'public_power?country=de': recording('energy-charts/v1_de_2025-03-30.json') },
};

/** Serves the replies over loopback HTTP to the real poller, with the country's real sources. */
export async function openRecordedGrid({ countryCode, now, replies }: RecordedDay) {
  const server = await startFeedServer(({ url, body }, response) => {
    const key = Object.keys(replies).find((text) =>
      `${url} ${decodeURIComponent(body)}`.includes(text),
    );
    response.writeHead(key ? 200 : 404).end(key ? replies[key] : NOT_FOUND_TEXT);
  });
  const dataDir = await mkdtemp(path.join(tmpdir(), 'wattglobe-'));
  const log = { warn() {} };
  const sources = selectSources(
    realSources({ entsoeToken: 'test-token' }),
    [countryCode],
    undefined,
  ).map((source) => ({ ...source, requestGapMs: 0 }));
  const grid = await openLiveGrid({
    dataDir,
    sources,
    log,
    countries: () => [],
    fetch: server.fetch,
    now: () => Date.parse(now),
  });
  await pollOnce(grid);

  const histories = await Promise.all(
    sources.flatMap((source) => source.feeds.map(sourceStore(dataDir, source, log).readHistory)),
  );
  await Promise.all([server.close(), rm(dataDir, { recursive: true })]);
  return { grid, readings: histories.flatMap(({ readings }) => readings) };
}
