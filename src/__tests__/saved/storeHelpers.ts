import type { SavedItem } from '../../../domain/saved/items';
import { memoryRecords } from '../../../test/standIns/memoryStores';
import { TEST_NOW } from '../../../test/standIns/services';
import { createSavedStore } from '../../services/saved/savedStore';

export const DAY_MS = 86_400_000;

/** Storage that holds `items`. */
export function createRecords(items: readonly SavedItem[]) {
  const entries = items.map((item) => [`saved/${item.id}`, JSON.stringify({ format: 1, item })]);
  return memoryRecords(Object.fromEntries(entries));
}

/** Opens `records` as a launch does, `elapsedMs` after `TEST_NOW`. */
export async function openStore(records = memoryRecords(), elapsedMs = 0) {
  const { getState } = createSavedStore({
    records,
    logger: { logError: jest.fn(), readLog: jest.fn() },
    now: () => new Date(Date.parse(TEST_NOW) + elapsedMs),
  });
  await getState().actions.open();
  return { ...getState().actions, getState };
}

export function createListContent(plantCount = 0, nameLength = 10) {
  const plants = Array.from({ length: plantCount }, (_, index) => ({
    id: `plant-${index}`,
    name: 'x'.repeat(nameLength),
  }));
  return { kind: 'list' as const, plants };
}
