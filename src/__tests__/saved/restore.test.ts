import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { decodeBackup, encodeBackup } from '../../../domain/saved/backup';
import { createArbitraryItems, createListItem } from '../../../test/fixtures/savedItems';
import { memoryRecords } from '../../../test/standIns/memoryStores';
import { TEST_NOW } from '../../../test/standIns/services';
import { createListContent, createRecords, DAY_MS, openStore } from './storeHelpers';

const OLDER = createListItem({ name: 'Older' });
const NEWER = createListItem({ name: 'Newer', updatedAt: '2027-04-01T09:00:00.000Z' });
const KEY = `saved/${OLDER.id}`;

// Few ids, so that a device and a backup often hold versions of the same item.
const arbitraryOverlappingItems = createArbitraryItems(
  fc.nat(7).map((digit) => `00000000-0000-4000-8000-00000000000${digit}`),
);

const indexById = (items) => new Map(items.map((item) => [item.id, item]));

test('backup then restore on an empty device gives the same items', async () => {
  await fc.assert(
    fc.asyncProperty(createArbitraryItems(), async (items) => {
      const source = await openStore(createRecords(items));
      const backupText = encodeBackup(source.getState().items, new Date(TEST_NOW));
      const records = memoryRecords();

      await (await openStore(records)).restoreItems(decodeBackup(backupText).items);

      expect(indexById((await openStore(records)).getState().items)).toEqual(indexById(items));
    }),
  );
});

test('a repeated restore writes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryOverlappingItems,
      arbitraryOverlappingItems,
      async (local, backup) => {
        const records = createRecords(local);
        const store = await openStore(records);
        await store.restoreItems(backup);
        const setItem = jest.spyOn(records, 'setItem');

        await store.restoreItems(backup);

        expect(setItem).not.toHaveBeenCalled();
      },
    ),
  );
});

describe('a restore whose write fails at any step', () => {
  const arbitraryCase = fc.record({
    local: arbitraryOverlappingItems,
    backup: arbitraryOverlappingItems,
    failingWriteIndex: fc.nat(4),
  });

  /** Resolves with the store as the next launch opens it. */
  async function interruptRestore({ local, backup, failingWriteIndex }) {
    const records = createRecords(local);
    let writeIndex = 0;
    const setItem = (key, text) =>
      writeIndex++ === failingWriteIndex
        ? Promise.reject(new Error('SQLITE_FULL'))
        : records.setItem(key, text);
    await Promise.allSettled([(await openStore({ ...records, setItem })).restoreItems(backup)]);
    return openStore(records);
  }

  test('loses no version that the device had', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryCase, async (testCase) => {
        const { items, deleted } = (await interruptRestore(testCase)).getState();

        const versions = [...items, ...deleted.map(({ item }) => item)];
        for (const item of testCase.local) {
          expect(versions).toContainEqual({ ...item, id: expect.any(String) });
        }
      }),
    );
  });

  test('is completed by a repeat', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryCase, async (testCase) => {
        const uninterrupted = await openStore(createRecords(testCase.local));
        await uninterrupted.restoreItems(testCase.backup);
        const store = await interruptRestore(testCase);

        await store.restoreItems(testCase.backup);

        expect(store.getState().items).toEqual(uninterrupted.getState().items);
      }),
    );
  });
});

test('a newer version on the device is kept', async () => {
  const store = await openStore(createRecords([NEWER]));

  await store.restoreItems([OLDER]);

  expect(store.getState().items).toEqual([NEWER]);
});

test('an edit made after the clock went back still counts as newer', async () => {
  const store = await openStore(createRecords([NEWER]), -365 * DAY_MS);
  await store.rename(NEWER.id, 'Edited');

  await store.restoreItems([NEWER]);

  expect(store.getState().items).toMatchObject([{ name: 'Edited' }]);
});

test('an older version on the device moves to Recently deleted', async () => {
  const store = await openStore(createRecords([OLDER]));

  await store.restoreItems([NEWER]);

  expect(store.getState()).toMatchObject({
    items: [NEWER],
    deleted: [{ item: { name: 'Older' } }],
  });
});

test('a deleted item returns in its newer version', async () => {
  const store = await openStore(createRecords([NEWER]));
  await store.deleteItem(NEWER.id);

  await store.restoreItems([OLDER]);

  expect(store.getState()).toMatchObject({ items: [NEWER], deleted: [] });
});

test('a damaged record is repaired', async () => {
  const store = await openStore(memoryRecords({ [KEY]: '{"format":1,' }));

  await store.restoreItems([OLDER]);

  expect(store.getState()).toMatchObject({ items: [OLDER], unreadable: [] });
});

test('a record of a newer format is not overwritten', async () => {
  const records = memoryRecords({ [KEY]: '{"format":2}' });

  await (await openStore(records)).restoreItems([OLDER]);

  expect(records.texts.get(KEY)).toBe('{"format":2}');
});

test('a record whose read failed is not overwritten', async () => {
  const records = createRecords([NEWER]);
  jest.spyOn(records, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await (await openStore(records)).restoreItems([OLDER]);

  expect((await openStore(records)).getState().items).toEqual([NEWER]);
});

test('a backup that exceeds the storage quota changes nothing', async () => {
  const records = memoryRecords();
  const items = Array.from({ length: 5 }, () =>
    createListItem({ id: randomUUID(), ...createListContent(1000, 900) }),
  );

  await expect((await openStore(records)).restoreItems(items)).rejects.toThrow('4 MB in all');

  expect(records.texts.size).toBe(0);
});
