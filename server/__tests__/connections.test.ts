import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { buildApp, type AppParts } from '../app';

/** More than the socket buffers hold, so a client that does not read stalls the response. */
const FILE_SIZE_BYTES = 32_000_000;

/** Requests the plant file and reads only the headers. */
async function startDownload(connectionTimeoutMs?: number) {
  const served = { meta: { version: 'v1' }, plain: Buffer.alloc(FILE_SIZE_BYTES) };
  const parts = { dataset: { current: () => served, close() {} }, grid: { stop() {} } };
  const app = buildApp({ ...(parts as unknown as AppParts), connectionTimeoutMs });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const connection = once(app.server, 'connection');
  const [response] = await once(get(`${origin}/dataset/plants`, { agent: false }), 'response');
  const [serverSocket] = await connection;
  return { app, origin, serverSocket, response: response as IncomingMessage };
}

test('closing the server lets a download finish', async () => {
  const { app, origin, response } = await startDownload();

  const closing = app.close();
  expect((await fetch(`${origin}/health`)).status).toBe(503);

  expect((await buffer(response)).length).toBe(FILE_SIZE_BYTES);
  await closing;
});

test('a stalled download is closed', async () => {
  const { app, serverSocket, response } = await startDownload(500);

  await once(serverSocket, 'close');

  await expect(buffer(response)).rejects.toThrow('aborted');
  await app.close();
});
