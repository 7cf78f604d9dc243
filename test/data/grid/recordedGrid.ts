import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Dataset } from '../../../domain/dataset/dataset';
import type { GridId } from '../../../domain/grid/grids';
import { openLiveGrid } from '../../../server/grid/liveGrid';
import { selectSources } from '../../../server/grid/selectSources';
import { realSources } from '../../../server/grid/sources';
import { createSourceStore } from '../../../server/grid/store';
import { PROJECT_DIR } from '../../../server/settings';
import { pollOnce, startFeedServer } from '../../standIns/feedServer';

export interface RecordedDay {
  gridId: GridId;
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
  gridId: 'DEU',
  now: '2025-03-30T22:05:00Z',
  replies: { 'public_power?country=de': recording('energy-charts/v1_de_2025-03-30.json') },
};

/** Serves the replies over loopback HTTP to the real poller, with the grid's real sources. */
export async function openRecordedGrid(
  { gridId, now, replies }: RecordedDay,
  dataset: Dataset | null = null,
) {
  const server = await startFeedServer(({ url, body }, response) => {
    const key = Object.keys(replies).find((text) =>
      `${url} ${decodeURIComponent(body)}`.includes(text),
    );
    response.writeHead(key ? 200 : 404).end(key ? replies[key] : NOT_FOUND_TEXT);
  });
  const dataDir = await mkdtemp(path.join(tmpdir(), 'wattglobe-'));
  const log = { warn() {} };
  const sources = selectSources(realSources({ entsoeToken: 'test-token' }), [gridId]).map(
    (source) => ({ ...source, requestGapMs: 0 }),
  );
  const grid = await openLiveGrid({
    dataDir,
    sources,
    log,
    getDataset: () => dataset,
    fetch: server.fetch,
    now: () => Date.parse(now),
  });
  await pollOnce(grid);

  const histories = await Promise.all(
    sources.flatMap((source) =>
      source.feeds.map(createSourceStore(dataDir, source, log).readHistory),
    ),
  );
  await Promise.all([server.close(), rm(dataDir, { recursive: true })]);
  return { grid, readings: histories.flatMap(({ readings }) => readings) };
}
