import { screen, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { aPlant, createDatasetContent } from '../../test/fixtures/plants';
import { launchApp, press, returnToForeground, startApp } from '../../test/launchApp';
import { standInServices, TEST_NOW } from '../../test/standIns/services';
import { StandInApi } from '../../test/standIns/StandInApi';
import { createDatasetStore } from '../services/dataset/datasetStore';

type Phone = ReturnType<typeof standInServices>;

const FIRST = [aPlant({ name: 'Old' })];
const SECOND = createDatasetContent([...FIRST, aPlant({ name: 'New' })]);

const daysLater = (days: number) => new Date(Date.parse(TEST_NOW) + days * 86_400_000);
const plantFiles = (phone: Phone) =>
  [...phone.files.texts.keys()].filter((name) => name.startsWith('plants'));

/** Runs a launch without its screens, and gives what the app would show. */
async function launchQuietly(phone: Phone) {
  const store = createDatasetStore(phone);
  await store.getState().keepCurrent();
  return store.getState();
}

/** A phone that downloaded the first release `days` ago, whose server now has the second. */
async function phoneWithUpdateWaiting(days = 8) {
  const phone = standInServices(FIRST);
  await launchQuietly(phone);
  phone.api.publish(SECOND);
  phone.now.mockReturnValue(daysLater(days));
  return phone;
}

async function openStats(phone: Phone) {
  await launchApp(phone);
  await press('Stats');
}

function expectPlantsListed(count: number) {
  return waitFor(() =>
    expect(screen.getByTestId('fact:Plants listed')).toHaveTextContent(
      new RegExp(`listed${count}\\D`),
    ),
  );
}

const FAULTS: [fault: string, arrange: (phone: Phone) => void, message: RegExp][] = [
  ['no connection', ({ api }) => (api.failure = 'unreachable'), /could not reach its server/],
  ['a stall', ({ api }) => (api.failure = 'timeout'), /could not reach its server/],
  ['an HTTP 500', ({ api }) => (api.failure = 'server_error'), /server could not send/],
  [
    'a wrong checksum',
    ({ api }) => (api.packed.text = api.packed.text.replace('Old', 'Odd')),
    /failed its check/,
  ],
  ['a truncated body', ({ api }) => (api.failure = 'truncated'), /connection broke/],
  ['a file with no plants', ({ api }) => api.publish(createDatasetContent([])), /failed its check/],
  ['a newer format', ({ api }) => api.packed.meta.format++, /needs a newer version of the app/],
  [
    'too little room',
    ({ files }) => jest.spyOn(files, 'freeBytes').mockResolvedValue(10),
    /Free some space/,
  ],
  [
    'a disk that fills up',
    ({ records }) => jest.spyOn(records, 'setItem').mockRejectedValue(new Error('SQLITE_FULL')),
    /Free some space/,
  ],
];

describe('on first launch', () => {
  test('offline, the app asks to connect, and Retry loads it', async () => {
    const phone = standInServices(FIRST);
    phone.api.failure = 'unreachable';
    startApp(phone);
    expect(await screen.findByText('Connect once to download plant data')).toBeVisible();

    phone.api.failure = null;
    await press('Retry');
    await press('Stats');
    await expectPlantsListed(1);
  });

  test('the screen says that the map is being prepared before the download is parsed', async () => {
    const phone = standInServices(FIRST);
    jest.spyOn(phone.files, 'md5').mockReturnValue(new Promise(() => {}));
    startApp(phone);
    expect(await screen.findByText('Preparing the map…')).toBeVisible();
  });

  test.each(FAULTS)('%s is named and leaves no file behind', async (_fault, arrange, message) => {
    const phone = standInServices(FIRST);
    arrange(phone);
    startApp(phone);
    expect(await screen.findByText(message)).toBeVisible();
    expect(plantFiles(phone)).toEqual([]);
  });
});

describe('the weekly check', () => {
  test('waits for a week, then runs when the app returns to the foreground', async () => {
    const phone = await phoneWithUpdateWaiting(6);
    const getMeta = jest.spyOn(phone.api, 'getMeta');
    await openStats(phone);
    await returnToForeground();
    expect(getMeta).not.toHaveBeenCalled();

    phone.now.mockReturnValue(daysLater(7));
    await returnToForeground();
    await expectPlantsListed(2);
    expect(plantFiles(phone)).toHaveLength(1);
  });

  test('downloads nothing when the version is the same, and then rests for another week', async () => {
    const phone = await phoneWithUpdateWaiting();
    phone.api.publish(createDatasetContent(FIRST));
    const [getMeta, getPlants] = [
      jest.spyOn(phone.api, 'getMeta'),
      jest.spyOn(phone.api, 'getPlants'),
    ];
    await launchQuietly(phone);
    await launchQuietly(phone);
    expect(getMeta).toHaveBeenCalledTimes(1);
    expect(getPlants).not.toHaveBeenCalled();
  });

  test('is not put off by a clock that was set back', async () => {
    await openStats(await phoneWithUpdateWaiting(-400));
    await expectPlantsListed(2);
  });

  test('can be run by hand', async () => {
    await openStats(await phoneWithUpdateWaiting(1));
    await press(/Check for new data/);
    await expectPlantsListed(2);
    expect(screen.getByText(/^New data downloaded/)).toBeVisible();
  });

  test('says when it found no new data', async () => {
    await openStats(standInServices(FIRST));
    await press(/Check for new data/);
    expect(await screen.findByText(/^No new data/)).toBeVisible();
  });
});

describe('an update', () => {
  test.each(FAULTS)(
    'that meets %s says so and keeps the current data',
    async (_fault, arrange, message) => {
      const phone = await phoneWithUpdateWaiting();
      const before = new Map(phone.files.texts);
      arrange(phone);
      await openStats(phone);
      expect(await screen.findByText(message)).toBeVisible();
      await expectPlantsListed(1);
      expect(phone.files.texts).toEqual(before);
    },
  );

  test('cut short at any point keeps the current data', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), async (cut) => {
        const phone = await phoneWithUpdateWaiting();
        const { text } = phone.api.packed;
        phone.api.packed.text = text.slice(0, cut % text.length);
        const { local, activity } = await launchQuietly(phone);
        expect(local?.dataset.count).toBe(1);
        expect(activity).toEqual({ kind: 'failed', failure: 'damaged' });
      }),
    );
  });

  test('takes a version that was published between the meta call and the download', async () => {
    const phone = await phoneWithUpdateWaiting();
    jest.spyOn(phone.api, 'getMeta').mockResolvedValueOnce(phone.api.packed.meta);
    phone.api.publish(createDatasetContent([...SECOND.plants, aPlant({ name: 'Newest' })]));
    await openStats(phone);
    await expectPlantsListed(3);
  });

  test('killed before any of its writes leaves a whole dataset for the next launch', async () => {
    const counts = [];
    for (let writesBeforeKill = 0; writesBeforeKill <= 12; writesBeforeKill++) {
      const phone = await phoneWithUpdateWaiting();
      await new Promise((killed) => {
        let writes = 0;
        const mortal =
          (write) =>
          (...args) =>
            writes++ < writesBeforeKill ? write(...args) : new Promise(killed);
        const files = {
          ...phone.files,
          writeText: mortal(phone.files.writeText),
          writeBytes: mortal(phone.files.writeBytes),
          remove: mortal(phone.files.remove),
        };
        const records = { ...phone.records, setItem: mortal(phone.records.setItem) };
        launchQuietly({ ...phone, files, records, api: new StandInApi(files, SECOND) }).then(
          killed,
        );
      });

      phone.api.failure = 'unreachable';
      counts.push((await launchQuietly(phone)).local?.dataset.count);
      expect(plantFiles(phone)).toHaveLength(1);
    }
    expect(counts).toEqual([1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
  });
});

test.each([
  ['files', ({ files: { texts } }: Phone) => texts.forEach((_, name) => texts.set(name, '{'))],
  ['record', (phone: Phone) => phone.records.texts.set('dataset', '\0\0')],
])('a damaged stored dataset (%s) is reported and downloaded again', async (_part, damage) => {
  const phone = standInServices(FIRST);
  await launchQuietly(phone);
  damage(phone);
  phone.api.failure = 'unreachable';
  startApp(phone);
  expect(await screen.findByText(/on this device was damaged/)).toBeVisible();

  phone.api.failure = null;
  await press('Retry');
  await press('Stats');
  await expectPlantsListed(1);
});
