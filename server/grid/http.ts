import type { Requester } from './source';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_REPLY_MEGABYTES = 8;

/** Some hosts refuse a library's default. */
const USER_AGENT = 'Wattglobe/1.0';

/** A reply whose status is not a success. */
export class StatusError extends Error {
  constructor(
    readonly status: number,
    readonly retryAfter: string | null,
    message = `HTTP ${status}`,
  ) {
    super(message);
  }
}

export function isNotFound(error: unknown): boolean {
  return error instanceof StatusError && error.status === 404;
}

/** For a publisher that is moving to a new address: calls `readFallback` if `read` gets a 404. */
export async function recoverFromNotFound<Value>(
  read: () => Promise<Value>,
  readFallback: () => Promise<Value>,
): Promise<Value> {
  try {
    return await read();
  } catch (error) {
    if (!isNotFound(error)) throw error;
    return readFallback();
  }
}

/** Counts the bytes as they arrive, since a stated length can be absent or that of a compressed body. */
async function readCapped(body: Response['body']): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_MEGABYTES * 1e6)
      throw new Error(`The reply is over ${MAX_REPLY_MEGABYTES} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Makes requests that are bounded in time and size, and that end when `stop` fires. */
export function createHttpRequester(
  fetch: Fetch,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  stop?: AbortSignal,
): Requester {
  return async (url, init) => {
    stop?.throwIfAborted();
    const headers = new Headers(init?.headers);
    headers.set('User-Agent', USER_AGENT);

    const controller = new AbortController();
    const abort = (): void => controller.abort(new Error(`No reply within ${timeoutMs / 1000} s`));
    const timer = setTimeout(abort, timeoutMs);
    stop?.addEventListener('abort', abort);
    try {
      const response = await fetch(url, { ...init, headers, signal: controller.signal });
      if (response.ok) return { headers: response.headers, bytes: await readCapped(response.body) };
      await response.body?.cancel();
      throw new StatusError(response.status, response.headers.get('Retry-After'));
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener('abort', abort);
    }
  };
}
