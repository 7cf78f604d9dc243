import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { aPlant, createDatasetContent } from '../../test/fixtures/plants';
import { tempFolder } from '../../test/tempFolder';
import { md5Of, packDataset } from '../dataset/pack';
import { getMetaPath, publishDataset } from '../dataset/store';
import { PROJECT_DIR } from '../settings';

const FIRST = packDataset(createDatasetContent([aPlant({ name: 'Bełchatów' })]));
const SECOND = packDataset(
  createDatasetContent([aPlant({ name: 'One' }), aPlant({ name: 'Two' })]),
);
const THIRD = packDataset(createDatasetContent([aPlant({ name: 'Three' })]));

async function waitUntil<Value>(probe: () => Value | Promise<Value>) {
  for (let tries = 0; tries < 1000; tries++) {
    const value = await probe();
    if (value) return value;
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${probe}`);
}

function runServer(env: Record<string, string>) {
  const child = spawn('npm', ['start', '--silent'], {
    cwd: PROJECT_DIR,
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', GRID_POLL: 'off', ...env },
  });
  const run = {
    child,
    stdout: '',
    stderr: '',
    exitCode: once(child, 'close').then(([code]) => code),
  };
  child.stdout.on('data', (chunk) => (run.stdout += chunk));
  child.stderr.on('data', (chunk) => (run.stderr += chunk));
  return run;
}

describe('a running server', () => {
  const dataDir = tempFolder();
  let server: ReturnType<typeof runServer>;
  let origin: string;
  const get = (route: string, headers = {}) => fetch(origin + route, { headers });
  const meta = async () => (await get('/dataset/meta')).json();

  beforeAll(async () => {
    await publishDataset(dataDir, FIRST);
    server = runServer({ DATA_DIR: dataDir });
    [origin] = await waitUntil(() => /http:\/\/[\d.:]+/.exec(server.stdout));
  });
  afterAll(() => server.child.kill());

  test('sends a compressed plant file that matches its meta', async () => {
    const reply = await get('/dataset/plants');
    const plain = Buffer.from(await reply.arrayBuffer());
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    expect(await meta()).toEqual({
      version: JSON.parse(plain.toString()).version,
      publishedDate: '2026-01-01',
      plantCount: 1,
      format: 2,
      sizeBytes: plain.length,
      md5: md5Of(plain),
    });
  });

  test.each(['identity', 'br', 'gzip;q=0'])(
    'sends it plain for Accept-Encoding: %s',
    async (coding) => {
      const reply = await get('/dataset/plants', { 'accept-encoding': coding });
      expect(reply.headers.get('content-encoding')).toBeNull();
      expect(await reply.text()).toBe(FIRST.text);
    },
  );

  test('lets a cache keep a named version for good and revalidate the rest', async () => {
    const { headers } = await get(`/dataset/plants?version=${FIRST.meta.version}`);
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('vary')).toBe('Accept-Encoding');

    const again = await get('/dataset/plants', { 'if-none-match': headers.get('etag') });
    expect(again.status).toBe(304);
    expect(again.headers.get('cache-control')).toBe(
      'public, max-age=0, s-maxage=60, must-revalidate',
    );
  });

  test.each([
    ['/nothing', 404],
    ['/dataset/plants?version=old', 404],
    ['/grid/%zz', 400],
    ['/grid/deu', 503],
  ])('answers %s with a JSON error %i', async (route, statusCode) => {
    const reply = await get(route);
    expect(reply.status).toBe(statusCode);
    expect(await reply.json()).toMatchObject({ statusCode, message: expect.any(String) });
  });

  test('reports its health', async () => {
    expect(await (await get('/health')).json()).toMatchObject({
      status: 'ok',
      dataset: FIRST.meta,
      grid: { polling: false },
    });
  });

  test('keeps its dataset when the one on disk breaks, and picks up the next build', async () => {
    await writeFile(getMetaPath(dataDir), '{');
    await waitUntil(() => server.stdout.includes('Keeping the current dataset'));
    expect(await meta()).toEqual(FIRST.meta);

    await publishDataset(dataDir, SECOND);
    await waitUntil(async () => (await meta()).version === SECOND.meta.version);
    expect(await (await get('/dataset/plants')).text()).toBe(SECOND.text);
  });

  test('reports a meta.json without its plant file, and loads the file when it arrives', async () => {
    const getHealthStatus = async () => (await (await get('/health')).json()).status;
    await writeFile(getMetaPath(dataDir), JSON.stringify(THIRD.meta));
    await waitUntil(async () => (await getHealthStatus()) === 'dataset_unreadable');

    const plantPath = path.join(dataDir, 'dataset', `plants-${THIRD.meta.version}.json.gz`);
    await writeFile(plantPath, gzipSync(THIRD.text));
    await waitUntil(async () => (await getHealthStatus()) === 'ok');

    expect(await meta()).toEqual(THIRD.meta);
  });

  test('stops cleanly on SIGTERM to npm, having logged only JSON', async () => {
    server.child.kill('SIGTERM');
    expect(await server.exitCode).toBe(0);
    const lines = server.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.at(-1)).toMatchObject({ msg: 'Shutting down', signal: 'SIGTERM' });
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535, not "eighty"'],
  [{ HOST: 'http://localhost' }, 'HOST must be a host name or an IP address'],
  [{}, 'holds no dataset. Run "npm run data:build" first.'],
])('with %j and an empty DATA_DIR it refuses to start', async (env, message) => {
  const server = runServer({ DATA_DIR: tempFolder(), ...env });
  expect(await server.exitCode).toBe(1);
  expect(server.stderr).toContain(message);
});
