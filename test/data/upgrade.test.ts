import { findPlant, openDataset } from '../../domain/dataset/dataset';
import { unpackText } from '../../domain/dataset/textColumn';
import { distanceKm } from '../../server/dataset/geo/geography';
import { readPublishedDataset } from '../../server/dataset/store';
import { createDatasetStore } from '../../src/services/dataset/datasetStore';
import { createSavedStore } from '../../src/services/saved/savedStore';
import { aPlant } from '../fixtures/plants';
import FORMAT_1_RECORDS from '../fixtures/savedFormat1.json';
import { storeFormat1Data } from '../standIns/format1Device';
import { standInServices } from '../standIns/services';
import { openRealDataset, readReleasedText, REAL_DATA_DIR } from './realDataset';

// The global setup built REAL_DATA_DIR over the released dataset.

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../standIns/ListMapView', () => ({}));

const releasedText = readReleasedText();
const released = openDataset(releasedText);
const releasedIds = unpackText(released.ids);

describe('an upgraded DATA_DIR', () => {
  test('resolves at least 99.9% of the released ids', async () => {
    const rows = (await openRealDataset()).rowsOf(releasedIds);

    expect(rows.filter((row) => row !== undefined).length / rows.length).toBeGreaterThan(0.999);
  });

  test('resolves every id that the release had already renamed', async () => {
    const rows = (await openRealDataset()).rowsOf(Object.keys(released.renamedIds));

    expect(rows.filter((row) => row !== undefined)).toHaveLength(102);
  });

  test('maps an id over 30 km only for the one plant that GEM has moved', async () => {
    const dataset = await openRealDataset();
    const changedIds = releasedIds.filter((id) => dataset.currentId(id) !== id);
    const newRows = dataset.rowsOf(changedIds);

    const movedPlants = released
      .rowsOf(changedIds)
      .map((row) => released.plantAt(row!))
      .filter((plant, index) => distanceKm(plant, dataset.plantAt(newRows[index]!)) > 30);

    expect(movedPlants.map(({ name }) => name)).toEqual(['TG 04 power station']);
  });
});

describe('an upgraded device', () => {
  async function createReleasedDevice() {
    const services = standInServices([aPlant()]);
    services.api.packed = await readPublishedDataset(REAL_DATA_DIR);
    storeFormat1Data(services, releasedText);
    return services;
  }

  async function launchDatasetStore(services: ReturnType<typeof standInServices>) {
    const store = createDatasetStore(services);
    await store.getState().keepCurrent();
    return store.getState().local!.dataset;
  }

  test('opens the released dataset offline', async () => {
    const services = await createReleasedDevice();
    services.api.failure = 'unreachable';

    expect((await launchDatasetStore(services)).count).toBe(117_417);
  });

  test('downloads the new dataset and keeps every saved item with its plants', async () => {
    const services = await createReleasedDevice();
    const expectedItems = Object.values(FORMAT_1_RECORDS).map(({ item }) => item);
    const savedPlants = expectedItems.flatMap((item) =>
      'plant' in item ? item.plant : item.plants,
    );

    const dataset = await launchDatasetStore(services);
    const savedStore = createSavedStore(services);
    await savedStore.getState().actions.open();

    expect(dataset.version).toBe(services.api.packed.meta.version);
    expect(savedStore.getState().items).toMatchObject(expectedItems);
    expect(savedPlants.map(({ id }) => findPlant(dataset, id)?.name)).toEqual(
      savedPlants.map(({ name }) => name),
    );
  });
});
