import { z } from 'zod';
import { datasetMetaSchema } from '../../../domain/dataset/format';
import { lenientSnapshotSchema } from '../../../domain/grid/lenientSnapshot';
import { gridListSchema } from '../../../domain/grid/wire';
import { parseJson } from '../../../domain/util/json';
import { HttpStatusError, type FileStore } from '../files/FileStore';
import { ApiError, type Api, type ApiFailure } from './Api';

const RESPONSE_TIMEOUT_MS = 10_000;

/** A download may take any time, so long as it never stands still for this long. */
export const STALL_TIMEOUT_MS = 20_000;

/** A status alone names no cause, because a proxy can send any. */
const FAILURE_BY_CODE = new Map<string | undefined, ApiFailure>([
  ['GRID_NOT_COVERED', 'grid_not_covered'],
  ['GRID_NO_DATA_YET', 'grid_not_ready'],
]);

const errorBodySchema = z.object({ code: z.string() });

export function createHttpApi(address: string, files: FileStore): Api {
  const baseUrl = address.replace(/\/+$/, '');
  return {
    getMeta: () => getJson(`${baseUrl}/dataset/meta`, datasetMetaSchema),
    getGridList: () => getJson(`${baseUrl}/grid`, gridListSchema),
    getGrid(gridId) {
      const path = gridId.split('/').map(encodeURIComponent).join('/');
      return getJson(`${baseUrl}/grid/${path}`, lenientSnapshotSchema);
    },
    getPlants(version, fileName, onBytes) {
      const url = `${baseUrl}/dataset/plants?version=${version}`;
      return runRequest(url, STALL_TIMEOUT_MS, ({ signal, restartTimer, markResponded }) =>
        files.download(url, fileName, {
          signal,
          onBytes(savedBytes) {
            markResponded();
            restartTimer();
            onBytes(savedBytes);
          },
        }),
      );
    },
  };
}

function getJson<Body>(url: string, schema: z.ZodType<Body>): Promise<Body> {
  return runRequest(url, RESPONSE_TIMEOUT_MS, async ({ signal, markResponded }) => {
    const response = await fetch(url, { signal });
    markResponded();
    const text = await response.text();
    if (!response.ok) {
      const statusError = new HttpStatusError(url, response.status);
      const failure = FAILURE_BY_CODE.get(parseJson(text, errorBodySchema)?.code);
      throw failure ? new ApiError(failure, statusError.message) : statusError;
    }
    const contentType = response.headers.get('content-type');
    if (!contentType?.includes('json')) {
      throw new ApiError('intercepted', `GET ${url} returned content type ${contentType}`);
    }
    // On Android a broken body resolves truncated, so a syntax error here is a broken connection.
    const result = schema.safeParse(JSON.parse(text));
    if (result.success) return result.data;
    throw new ApiError('invalid_response', `GET ${url} failed validation`, { cause: result.error });
  });
}

interface RequestControls {
  signal: AbortSignal;
  restartTimer(): void;
  /** Call once the response has started. A later error counts as a truncated body. */
  markResponded(): void;
}

/** Aborts `request` after `timeoutMs`, and converts whatever it throws to an `ApiError`. */
async function runRequest<Result>(
  url: string,
  timeoutMs: number,
  request: (controls: RequestControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  let hasResponded = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  try {
    return await request({ signal, restartTimer, markResponded: () => (hasResponded = true) });
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    if (cause instanceof HttpStatusError) throw new ApiError('server_error', cause.message);
    if (signal.aborted) {
      throw new ApiError('timeout', `GET ${url} timed out after ${timeoutMs} ms`, { cause });
    }
    throw hasResponded
      ? new ApiError('truncated', `GET ${url} returned a truncated body`, { cause })
      : new ApiError('unreachable', `GET ${url} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
