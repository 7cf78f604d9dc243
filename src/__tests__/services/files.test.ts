import 'fake-indexeddb/auto';
import '../../../test/phone/nativeModules';
import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { createBrowserFiles } from '../../../dev/preview/browserFiles';
import { md5Of } from '../../../server/dataset/pack';
import { serveOnLoopback } from '../../../test/loopback';
import { createHttpApi, STALL_TIMEOUT_MS } from '../../services/api/httpApi';
import type { FileStore } from '../../services/files/FileStore';
import { createPhoneFiles } from '../../services/files/phoneFiles';

const TEXT = 'Bełchatów 三峡 🔌 '.repeat(5000);
const SIZE = Buffer.byteLength(TEXT);

let respond: RequestListener;
let server: Awaited<ReturnType<typeof serveOnLoopback>>;

beforeAll(async () => {
  server = await serveOnLoopback((request, response) => respond(request, response));
  Object.assign(globalThis, {
    navigator: { storage: { estimate: async () => ({ quota: 1e9, usage: 1 }) } },
  });
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

describe.each([
  ['the phone', createPhoneFiles],
  ['the preview', createBrowserFiles],
])('files on %s', (_where, createFiles) => {
  let files: FileStore;
  const download = (onBytes = (_bytes: number) => {}) =>
    createHttpApi(`${server.origin}/`, files).getPlants('v1', 'a', onBytes);

  beforeEach(async () => {
    files = createFiles();
    for (const name of await files.list()) await files.remove(name);
  });

  test('are written, replaced, hashed, listed and removed', async () => {
    await files.writeText('a', TEXT + TEXT);
    await files.writeText('a', TEXT);
    expect(await files.readText('a')).toBe(TEXT);
    expect(await files.md5('a')).toBe(md5Of(TEXT));
    expect(await files.list()).toEqual(['a']);
    expect(await files.freeBytes()).toBeGreaterThan(SIZE);
    await files.remove('a');
    expect(await files.list()).toEqual([]);
  });

  test('keep bytes that are not valid UTF-8', async () => {
    await files.writeBytes('a', new Uint8Array([0, 0x80, 0xff]));
    expect([...(await files.readBytes('a'))]).toEqual([0, 0x80, 0xff]);
  });

  test('may be missing without that being an error', async () => {
    await files.remove('none');
    expect([await files.readText('none'), await files.md5('none')]).toEqual([null, null]);
  });

  test('are downloaded over an old one, decompressed, with progress in plain bytes', async () => {
    await files.writeText('a', 'old');
    respond = ({ url }, response) =>
      response
        .writeHead(url === '/dataset/plants?version=v1' ? 200 : 404, { 'content-encoding': 'gzip' })
        .end(gzipSync(TEXT));
    const onBytes = jest.fn();
    await download(onBytes);
    expect(await files.readText('a')).toBe(TEXT);
    expect(onBytes.mock.calls.length).toBeGreaterThan(1);
    expect(onBytes).toHaveBeenLastCalledWith(SIZE);
  });

  test.each<[string, string, RequestListener]>([
    ['an error status', 'server_error', (_request, response) => response.writeHead(500).end('{}')],
    [
      'a cut connection',
      'truncated',
      (_request, response) =>
        response
          .writeHead(200, { 'content-length': SIZE })
          .write('Be', () => setTimeout(() => response.destroy(), 100)),
    ],
  ])('fail to download on %s', async (_fault, failure, fault) => {
    respond = fault;
    await expect(download()).rejects.toMatchObject({ failure });
  });

  test('may download slowly, but not stand still', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    let sendByte = () => true;
    respond = (_request, response) => (sendByte = () => response.write('x'))();
    const onBytes = jest.fn((savedBytes) => {
      jest.advanceTimersByTime(savedBytes < 4 ? STALL_TIMEOUT_MS - 1 : STALL_TIMEOUT_MS);
      if (savedBytes < 4) sendByte();
    });
    await expect(download(onBytes)).rejects.toMatchObject({ failure: 'timeout' });
    expect(onBytes).toHaveBeenLastCalledWith(4);
  });
});
