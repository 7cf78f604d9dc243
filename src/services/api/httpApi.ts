import type { z } from 'zod';
import { datasetMetaSchema } from '../../../domain/dataset/format';
import { gridListSchema, gridSnapshotSchema } from '../../../domain/grid/wire';
import { parseJson } from '../../../domain/util/json';
import type { FileStore } from '../files/FileStore';
import { ApiError, type Api, type ApiFailure } from './Api';

const REPLY_TIMEOUT_MS = 10_000;

/** A download may take any time, so long as it never stands still for this long. */
export const STALL_TIMEOUT_MS = 20_000;

const FAILURE_BY_STATUS: Partial<Record<number, ApiFailure>> = {
  404: 'not_found',
  503: 'not_ready',
};

export function createHttpApi(address: string, files: FileStore): Api {
  const base = address.replace(/\/+$/, '');

  function getJson<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply> {
    return withTimeout(REPLY_TIMEOUT_MS, async (signal) => {
      const response = await fetch(base + path, { signal });
      if (!response.ok) throw new ApiError(FAILURE_BY_STATUS[response.status] ?? 'server_error');
      const reply = parseJson(await response.text(), schema);
      if (reply === null) throw new ApiError('bad_reply');
      return reply;
    });
  }

  return {
    getMeta: () => getJson('/dataset/meta', datasetMetaSchema),
    getGridList: () => getJson('/grid', gridListSchema),
    getGrid: (code) => getJson(`/grid/${encodeURIComponent(code)}`, gridSnapshotSchema),
    getPlants: (version, fileName, onBytes) =>
      withTimeout(STALL_TIMEOUT_MS, (signal, restartTimer) =>
        files.download(`${base}/dataset/plants?version=${version}`, fileName, {
          signal,
          onBytes(savedBytes) {
            restartTimer();
            onBytes(savedBytes);
          },
        }),
      ),
  };
}

/** Aborts the request when its time is up, and turns whatever it throws into an `ApiError`. */
async function withTimeout<Result>(
  timeoutMs: number,
  request: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  try {
    return await request(controller.signal, restartTimer);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
  }
}
