import * as fc from 'fast-check';
import { MAX_ITEMS, MAX_LIST_PLANTS } from '../../../domain/saved/limits';
import FORMAT_1_RECORDS from '../../../test/fixtures/savedFormat1.json';
import { memoryRecords } from '../../../test/standIns/memoryStores';
import { createListContent, DAY_MS, openStore } from './storeHelpers';

const FORMAT_1_ENTRIES = Object.fromEntries(
  Object.entries(FORMAT_1_RECORDS).map(([key, record]) => [key, JSON.stringify(record)]),
);

// Devices hold records like these. Never edit the fixture: add a migration instead.
test('every item of format 1 opens unchanged', async () => {
  const store = await openStore(memoryRecords(FORMAT_1_ENTRIES));

  expect(store.getState().items).toEqual(Object.values(FORMAT_1_RECORDS).map(({ item }) => item));
});

describe.each([
  ['truncated', '{"format":1,"item":{'],
  ['invalid', '{"format":1,"item":{"kind":"list"}}'],
  ['newer', '{"format":2,"item":{}}'],
])('a %s record', (_kind, recordText) => {
  const createRecords = () => memoryRecords({ ...FORMAT_1_ENTRIES, 'saved/other': recordText });

  test('does not prevent the other records from opening', async () => {
    expect((await openStore(createRecords())).getState().items).toHaveLength(3);
  });

  test('is not modified by later edits', async () => {
    const records = createRecords();

    await (await openStore(records)).create('New', createListContent());

    expect(records.texts.get('saved/other')).toBe(recordText);
  });
});

describe('a name', () => {
  test.each(['x', '电', '🇵🇱', '👨‍👩‍👧'])('of 60 × %s is trimmed and accepted', async (character) => {
    const name = character.repeat(60);

    const item = await (await openStore()).create(` ${name} `, createListContent());

    expect(item.name).toBe(name);
  });

  test.each([
    ['   ', 'Enter a name'],
    ['\u200b\u200d\u2060', 'Enter a name'],
    ['\u3164 \u2800\ufe0f\u00ad', 'Enter a name'],
    ['电'.repeat(61), 'at most 60 characters'],
  ])('"%s" is rejected', async (name, expectedMessage) => {
    const store = await openStore();

    await expect(store.create(name, createListContent())).rejects.toThrow(expectedMessage);
  });
});

describe('the store rejects', () => {
  test('a list over MAX_LIST_PLANTS', async () => {
    const store = await openStore();
    await store.create('Full', createListContent(MAX_LIST_PLANTS));

    await expect(store.create('Over', createListContent(MAX_LIST_PLANTS + 1))).rejects.toThrow(
      'at most 5,000 plants',
    );
  });

  test('a record over 1 MB', async () => {
    const store = await openStore();

    await expect(store.create('Over', createListContent(1000, 1000))).rejects.toThrow('1 MB');
  });

  test('a total over 4 MB', async () => {
    const store = await openStore();
    const content = createListContent(1000, 900);
    for (let index = 0; index < 4; index++) await store.create('Large', content);

    await expect(store.create('Over', content)).rejects.toThrow('4 MB in all');
  });

  test('more than MAX_ITEMS items', async () => {
    const store = await openStore();
    for (let index = 0; index < MAX_ITEMS; index++) await store.create('List', createListContent());

    await expect(store.create('Over', createListContent())).rejects.toThrow('at most 500');
  });
});

describe('a deleted item', () => {
  async function createDeletedList() {
    const records = memoryRecords();
    const store = await openStore(records);
    const list = await store.create('Coal EU', createListContent(2));
    await store.deleteItem(list.id);
    return { records, list };
  }

  test('can be recovered until 30 days have passed', async () => {
    const { records, list } = await createDeletedList();
    const store = await openStore(records, 30 * DAY_MS - 1);

    await store.recoverItem(list.id);

    expect(store.getState().items).toEqual([list]);
  });

  test('is removed from storage after 30 days', async () => {
    const { records } = await createDeletedList();

    await openStore(records, 30 * DAY_MS);

    expect(records.texts.size).toBe(0);
  });

  test('counts against the 4 MB until it is purged', async () => {
    const store = await openStore();
    const content = createListContent(1000, 900);
    for (let index = 0; index < 3; index++) await store.create('Large', content);
    const { id } = await store.create('Deleted', content);
    await store.deleteItem(id);
    await expect(store.create('New', content)).rejects.toThrow('also from Recently deleted');

    await store.purgeItem(id);

    await expect(store.create('New', content)).resolves.toMatchObject({ name: 'New' });
  });
});

test('a name that the user typed stays when the plants of a comparison change', async () => {
  const store = await openStore();
  const { plants } = createListContent(3);
  const { id } = await store.create('Lignite', { kind: 'comparison', plants });

  const comparison = await store.changePlants(id, () => plants.slice(1));

  expect(comparison.name).toBe('Lignite');
});

test('two concurrent edits of one list are both stored', async () => {
  const records = memoryRecords();
  const store = await openStore(records);
  const { id } = await store.create('Before', createListContent());
  const plant = { id: 'coal-1', name: 'Alpha' };

  await Promise.all([store.rename(id, 'After'), store.changePlants(id, () => [plant])]);

  const reopened = await openStore(records);
  expect(reopened.getState().items).toMatchObject([{ name: 'After', plants: [plant] }]);
});

test('after random edits with failing writes, storage holds exactly the edits that resolved', async () => {
  const arbitraryEdit = fc.record({
    type: fc.constantFrom('create', 'rename', 'addPlant', 'remove'),
    listIndex: fc.nat(),
  });
  // The edits of one batch run concurrently.
  const arbitraryBatches = fc.array(fc.array(arbitraryEdit, { maxLength: 4 }), { maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(arbitraryBatches, fc.infiniteStream(fc.nat(2)), async (batches, draws) => {
      const records = memoryRecords();
      const injectFailures =
        (write) =>
        (...args) =>
          draws.next().value === 0 ? Promise.reject(new Error('SQLITE_FULL')) : write(...args);
      const store = await openStore({
        ...records,
        setItem: injectFailures(records.setItem),
        removeItem: injectFailures(records.removeItem),
      });
      const expectedLists = new Map();
      let editCount = 0;

      async function applyEdit({ type, listIndex }) {
        const id = [...expectedLists.keys()][listIndex % expectedLists.size];
        const name = `Edit ${editCount++}`;
        if (type === 'create') {
          const list = await store.create(name, createListContent());
          expectedLists.set(list.id, { name, plants: [] });
        } else if (type === 'rename') {
          await store.rename(id, name);
          expectedLists.get(id).name = name;
        } else if (type === 'addPlant') {
          await store.changePlants(id, (plants) => [...plants, { id: name, name }]);
          expectedLists.get(id).plants.push({ id: name, name });
        } else {
          await store.deleteItem(id);
          expectedLists.delete(id);
        }
      }
      for (const batch of batches) await Promise.allSettled(batch.map(applyEdit));

      const { items } = (await openStore(records)).getState();
      expect(new Map(items.map(({ id, name, plants }) => [id, { name, plants }]))).toEqual(
        expectedLists,
      );
    }),
  );
});
