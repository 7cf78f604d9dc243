import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { serveOnLoopback } from '../../../test/loopback';
import { SourceUnavailableError } from '../../dataset/build';
import { downloadMissing } from '../../dataset/download';
import type { SourceId } from '../../dataset/manifest';
import { WRI_COLUMNS } from '../../dataset/read/wri';
import { createSmallSources } from './helpers';

type Reply = (response: ServerResponse, bytes: Buffer) => unknown;

let server: Awaited<ReturnType<typeof serveOnLoopback>>;

afterEach(() => server.close());

/** Moves one source from the sources directory to a loopback server, with its checksum in the manifest. */
async function createSourcesWithout(
  id: SourceId,
  reply: Reply = (response, bytes) => response.end(bytes),
) {
  const sources = await createSmallSources();
  const bytes = await readFile(sources.getSourcePath(id));
  await rm(sources.getSourcePath(id));
  const requests: unknown[] = [];
  server = await serveOnLoopback((request, response) => {
    requests.push(request.url);
    reply(response, bytes);
  });
  const url = `${server.origin}/copy`;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  sources.manifest.downloads[sources.manifest.sources[id].files[0].file] = { url, sha256 };
  return { ...sources, url, requests };
}

test('downloads a missing source once, with progress, and builds from it', async () => {
  const sources = await createSourcesWithout('gem');
  const { log, findByName } = await sources.build();
  await sources.build();

  expect(log).toMatch(/Downloading gem-integrated\.xlsx\n {2}gem-integrated\.xlsx: [\d.]+ MB/);
  expect(findByName('Ashfield')).toHaveLength(1);
  expect(sources.requests).toEqual(['/copy']);
});

test.each<[string, Reply, RegExp]>([
  ['is refused', (response) => response.writeHead(404).end(), /HTTP 404/],
  ['has other content', (response) => response.end('a sign-in page'), /SHA-256/],
  ['never answers', () => {}, /nothing arrived/],
  ['stalls', (response, bytes) => response.write(bytes.subarray(0, 9)), /nothing arrived/],
  [
    'is cut short',
    (response, bytes) => response.write(bytes.subarray(0, 9), () => response.destroy()),
    /closed/,
  ],
])(
  'names the source and the cause, and keeps no file, when a download %s',
  async (_, reply, cause) => {
    const { manifest, sourcesDir, getSourcePath } = await createSourcesWithout('gem', reply);
    const timeoutMs = cause.test('nothing arrived') ? 200 : undefined;
    const error = await downloadMissing(manifest, sourcesDir, () => {}, timeoutMs).catch((e) => e);

    expect(error).toBeInstanceOf(SourceUnavailableError);
    expect(error.message).toContain('Global Integrated Power Tracker');
    expect(error.message).toMatch(cause);
    expect(existsSync(getSourcePath('gem'))).toBe(false);
  },
);

test('continues when an optional source cannot be downloaded', async () => {
  const sources = await createSourcesWithout('egrid', (response) => response.writeHead(503).end());

  expect((await sources.build()).log).toMatch(/eGRID.*HTTP 503.*Without it/);
});

test('stops when Ember cannot be downloaded', async () => {
  const sources = await createSourcesWithout('ember', (response) =>
    response.end('This file has moved.'),
  );

  await expect(sources.build()).rejects.toThrow(SourceUnavailableError);
});

test('extracts a source file from a zip archive', async () => {
  const archive = zipSync({ 'data/regions.json': Buffer.from('{"features":[]}') });
  const sources = await createSourcesWithout('regions', (response) => response.end(archive));
  const sha256 = createHash('sha256').update(archive).digest('hex');
  sources.manifest.downloads['natural-earth-admin1.geojson.gz'] = {
    url: sources.url,
    sha256,
    zipEntry: 'regions.json',
  };

  await downloadMissing(sources.manifest, sources.sourcesDir, () => {});

  expect(String(gunzipSync(await readFile(sources.getSourcePath('regions'))))).toBe(
    '{"features":[]}',
  );
});

test('checks a file without a checksum by its columns and row count', async () => {
  const sources = await createSourcesWithout('wri');
  const buildWithExpectedShape = (
    minRows: number,
    layout: { required: Record<string, string[]> },
  ) => {
    sources.manifest.downloads['wri-plants.csv'] = { url: sources.url, layout, minRows };
    return sources.build();
  };

  await expect(buildWithExpectedShape(2, WRI_COLUMNS)).rejects.toThrow(
    'it has 1 row, and at least 2',
  );
  await expect(buildWithExpectedShape(1, { required: { x: ['colour'] } })).rejects.toThrow(
    '"colour" is missing',
  );
  expect((await buildWithExpectedShape(1, WRI_COLUMNS)).findByName('Juniper')).toHaveLength(1);
});

test('does not fill in a newer release with the copy of an older one', async () => {
  const sources = await createSourcesWithout('gem');
  sources.manifest.sources.gem.files[0].file = 'gem-2027.xlsx';

  await expect(sources.build()).rejects.toThrow(/gem-2027\.xlsx.*no address/);
  expect(sources.requests).toEqual([]);
});
