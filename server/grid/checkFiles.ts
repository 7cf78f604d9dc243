import { readFile } from 'node:fs/promises';
import type { Dataset } from '../../domain/dataset/dataset';
import type { GridId } from '../../domain/grid/grids';
import { toInstant } from '../../domain/grid/time';
import type { GridSnapshot } from '../../domain/grid/wire';
import { createReport, readFeed, type ValidatedReport } from './feed';
import { StatusError } from './http';
import { computeGridProfile } from './profile/profile';
import { buildSnapshot } from './snapshot/snapshot';
import type { GridSource, Requester } from './source';

/** Answers a source's requests for one grid with saved responses, in order, and calls nothing. */
export async function readSnapshotFromFiles(
  id: GridId,
  source: GridSource,
  files: readonly string[],
  dataset: Dataset | null,
  nowMs: number,
): Promise<GridSnapshot> {
  const unread = [...files];
  const request: Requester = async (url) => {
    const file = unread.shift();
    if (file) return { headers: new Headers(), bytes: await readFile(file) };
    throw new StatusError(404, null, `Give one --file for each request. None is left for ${url}`);
  };
  const reports: ValidatedReport[] = [];
  for (const feed of source.feeds) {
    const history = await readFeed(source, feed, request, () => nowMs);
    reports.push(createReport({ source, feed, history }, dataset));
  }
  if (unread.length > 0) throw new Error(`${source.id} makes no request for ${unread.join(', ')}`);

  const snapshot = buildSnapshot(id, reports, computeGridProfile(dataset, id).factors, nowMs);
  if (snapshot) return snapshot;
  const reasons = new Set(reports.flatMap(({ drops }) => drops.map(({ reason }) => reason)));
  const detail = reasons.size > 0 ? ` (dropped: ${[...reasons].join(', ')})` : '';
  throw new Error(`No data: no complete hour had ended by ${toInstant(nowMs)}${detail}`);
}
