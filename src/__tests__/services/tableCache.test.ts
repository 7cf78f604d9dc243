import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import { aPlant, createDatasetContent } from '../../../test/fixtures/plants';
import { storeFormat1Data } from '../../../test/standIns/format1Device';
import { standInServices } from '../../../test/standIns/services';
import { createDatasetStore } from '../../services/dataset/datasetStore';
import { getCacheFileNames } from '../../services/dataset/tableCache';

type Device = ReturnType<typeof standInServices>;

// The name is long enough to be stored in the cache's text file.
const PLANT = aPlant({ name: 'Drax'.repeat(70), capacityMw: 2580 });

async function launch(device: Device) {
  const store = createDatasetStore(device);
  await store.getState().keepCurrent();
  return store;
}

async function launchOffline(device: Device) {
  device.api.failure = 'unreachable';
  return (await launch(device)).getState().local?.dataset;
}

async function createInstalledDevice() {
  const device = standInServices([PLANT]);
  await launch(device);
  const { md5 } = device.api.packed.meta;
  return { device, names: { ...getCacheFileNames(md5), plantFile: `plants-${md5}.json` } };
}

async function installUpdate(device: Device) {
  const store = await launch(device);
  device.api.publish(createDatasetContent([PLANT, aPlant()]));
  await store.getState().checkNow();
  return store.getState();
}

const listCacheFiles = async ({ files }: Device) =>
  (await files.list()).filter((name) => name.startsWith('tables-')).sort();

test('a launch opens the cache without reading the plant file', async () => {
  const { device, names } = await createInstalledDevice();
  const readText = jest.spyOn(device.files, 'readText');

  expect((await launchOffline(device))?.plantAt(0)).toEqual(PLANT);
  expect(readText).not.toHaveBeenCalledWith(names.plantFile);
});

test.each([
  ['a changed byte', ({ binaries }, names) => binaries.get(names.bytes)[0]++],
  ['no bytes', ({ binaries }, names) => binaries.delete(names.bytes)],
  [
    'a changed name',
    ({ texts }, names) => texts.set(names.text, texts.get(names.text).replace('Drax', 'Trax')),
  ],
  [
    'changed JSON',
    ({ texts }, names) => texts.set(names.json, texts.get(names.json).replace(PLANT.id, 'other')),
  ],
  ['a half-written manifest', ({ texts }, names) => texts.set(names.manifest, '{"decod')],
  ['no manifest', ({ texts }, names) => texts.delete(names.manifest)],
  [
    'the fuels of another app version',
    ({ texts }, names) =>
      texts.set(names.manifest, texts.get(names.manifest).replace('coal', 'peat')),
  ],
])('a cache with %s is rebuilt offline', async (_fault, damageCache) => {
  const { device, names } = await createInstalledDevice();
  const expectedTexts = new Map(device.files.texts);
  damageCache(device.files, names);

  expect((await launchOffline(device))?.plantAt(0)).toEqual(PLANT);
  expect(device.files.texts).toEqual(expectedTexts);
});

test('a short write that reports no error is detected at the next launch', async () => {
  const device = standInServices([PLANT]);
  jest
    .spyOn(device.files, 'writeBytes')
    .mockImplementationOnce(
      async (name, bytes) => void device.files.binaries.set(name, bytes.slice(0, 8)),
    );
  await launch(device);

  expect((await launchOffline(device))?.plantAt(0)).toEqual(PLANT);
});

test('an update replaces the previous cache', async () => {
  const { device } = await createInstalledDevice();
  await installUpdate(device);

  const expectedNames = Object.values(getCacheFileNames(device.api.packed.meta.md5)).sort();
  expect(await listCacheFiles(device)).toEqual(expectedNames);
});

test('a disk that fills while the cache is written leaves the update and no cache file', async () => {
  const { device } = await createInstalledDevice();
  const { writeText } = device.files;
  jest.spyOn(device.files, 'writeText').mockImplementation(async (name, text) => {
    if (name.startsWith('tables-')) throw new Error('ENOSPC');
    await writeText(name, text);
  });

  expect((await installUpdate(device)).activity).toEqual({ kind: 'checked', hasNewData: true });
  expect(await listCacheFiles(device)).toEqual([]);
  expect((await launchOffline(device))?.count).toBe(2);
});

test('a nearly full disk gets no cache', async () => {
  const device = standInServices([PLANT]);
  jest.spyOn(device.files, 'freeBytes').mockResolvedValue(50e6);
  await launch(device);

  expect((await launchOffline(device))?.count).toBe(1);
  expect(await listCacheFiles(device)).toEqual([]);
});

test('a cached format 1 dataset is still replaced at the next connection', async () => {
  const device = standInServices([PLANT]);
  storeFormat1Data(device, JSON.stringify(FORMAT_1_FILE));
  await launchOffline(device);
  expect((await launchOffline(device))?.storedFormat).toBe(1);

  device.api.failure = null;
  expect((await launch(device)).getState().local?.dataset.storedFormat).toBe(2);
});

test('a restored device backup, which has no files, is not reported as damage', async () => {
  const { device } = await createInstalledDevice();
  for (const name of await device.files.list()) await device.files.remove(name);

  expect((await launch(device)).getState()).toMatchObject({
    wasDamaged: false,
    local: { dataset: { count: 1 } },
  });
});
