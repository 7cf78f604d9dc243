import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import {
  stampEdit,
  type Calculation,
  type Content,
  type PlantRef,
  type SavedItem,
} from '../../../domain/saved/items';
import { validateStorageQuota } from '../../../domain/saved/limits';
import { validateName } from '../../../domain/saved/name';
import {
  countDaysLeft,
  getRecordKey,
  type SavedRecord,
  type StoredRecord,
} from '../../../domain/saved/record';
import { groupRecords, type RecordGroups } from '../../../domain/saved/recordGroups';
import { isWriteStep, planRestore } from '../../../domain/saved/restore';
import { setCalculationContent, setComparedPlants } from '../../../domain/saved/suggestedName';
import type { Services } from '../Services';
import { createSavedRecords, prepareRecord, type PreparedRecord } from './savedRecords';

/** An edit resolves once it is stored. Otherwise it rejects with a message for the user. */
export interface SavedActions {
  /** Reads the stored items, unless that has been done. Never rejects: `status` tells how it went. */
  open(): Promise<void>;
  create(name: string, content: Content): Promise<SavedItem>;
  rename(id: string, name: string): Promise<SavedItem>;
  /** `change` is given the plants as they are after every earlier edit. */
  changePlants(id: string, change: (plants: PlantRef[]) => PlantRef[]): Promise<SavedItem>;
  updateCalculation(id: string, content: Content<Calculation>): Promise<SavedItem>;
  /** Moves the item to `deleted`. This and the next two are idempotent. */
  deleteItem(id: string): Promise<void>;
  recoverItem(id: string): Promise<void>;
  /** Removes a deleted item from storage. */
  purgeItem(id: string): Promise<void>;
  /** Applies `planRestore`. After a failed write the earlier ones stay, and a repeat completes it. */
  restoreItems(backupItems: readonly SavedItem[]): Promise<void>;
}

export interface SavedState extends RecordGroups {
  status: 'opening' | 'open' | 'failed';
  /** Mirrors storage: it changes only after a write has succeeded. */
  stored: StoredRecord[];
  actions: SavedActions;
}

function assertValid(errorMessage: string | null): void {
  if (errorMessage !== null) throw new Error(errorMessage);
}

function parseName(text: string): string {
  assertValid(validateName(text));
  return text.trim();
}

export function createSavedStore(
  services: Pick<Services, 'records' | 'logger' | 'now'>,
): StoreApi<SavedState> {
  const { now } = services;
  const records = createSavedRecords(services);

  return createStore<SavedState>((set, get) => {
    let queue: Promise<unknown> = Promise.resolve();

    /** Runs edits one at a time, so that each builds on the one before. */
    function enqueueEdit<Result>(edit: () => Promise<Result>): Promise<Result> {
      const result = queue.then(loadRecords).then(edit);
      queue = Promise.allSettled([result]);
      return result;
    }

    const setStored = (stored: StoredRecord[]): void =>
      set({ status: 'open', stored, ...groupRecords(stored) });
    const omitKey = (key: string): StoredRecord[] =>
      get().stored.filter((record) => record.key !== key);
    const findItem = (id: string): SavedItem | undefined =>
      get().items.find((item) => item.id === id);
    const findDeletedItem = (id: string): SavedItem | undefined =>
      get().deleted.find(({ item }) => item.id === id)?.item;

    async function loadRecords(): Promise<void> {
      if (get().status === 'open') return;
      try {
        setStored(await records.readAll());
      } catch (error) {
        set({ status: 'failed' });
        throw error;
      }
      const expired = get().deleted.filter((record) => countDaysLeft(record, now().getTime()) <= 0);
      // A failed removal is logged, and tried again at the next launch.
      await Promise.allSettled(expired.map(({ item }) => removeRecord(item.id)));
    }

    async function removeRecord(id: string): Promise<void> {
      await records.remove(getRecordKey(id));
      setStored(omitKey(getRecordKey(id)));
    }

    /** Writes in order, and updates the state once with the writes that succeeded. */
    async function writeRecords(writes: readonly PreparedRecord[]): Promise<void> {
      const recordByKey = new Map(get().stored.map((record) => [record.key, record]));
      try {
        for (const { text, ...record } of writes) {
          await records.write(record.key, text);
          recordByKey.set(record.key, record);
        }
      } finally {
        setStored([...recordByKey.values()]);
      }
    }

    async function writeWithinQuota(savedRecords: readonly SavedRecord[]): Promise<void> {
      const writes = savedRecords.map(prepareRecord);
      assertValid(validateStorageQuota(get().stored, writes));
      await writeRecords(writes);
    }

    function updateItem(id: string, change: (item: SavedItem) => SavedItem): Promise<SavedItem> {
      return enqueueEdit(async () => {
        const previous = findItem(id);
        if (!previous) throw new Error('This item has been deleted.');
        const item = stampEdit(change(previous), now());
        await writeWithinQuota([{ item }]);
        return item;
      });
    }

    const actions: SavedActions = {
      async open() {
        await Promise.allSettled([enqueueEdit(async () => {})]);
      },
      create: (name, content) =>
        enqueueEdit(async () => {
          const head = { id: randomUUID(), name: parseName(name), createdAt: now().toISOString() };
          const item = { ...content, ...head, updatedAt: head.createdAt };
          await writeWithinQuota([{ item }]);
          return item;
        }),
      rename: (id, name) => updateItem(id, (item) => ({ ...item, name: parseName(name) })),
      changePlants: (id, change) =>
        updateItem(id, (item) => {
          if (item.kind === 'comparison') return setComparedPlants(item, change(item.plants));
          return item.kind === 'list' ? { ...item, plants: change(item.plants) } : item;
        }),
      updateCalculation: (id, content) =>
        updateItem(id, (item) =>
          item.kind === 'calculation' ? setCalculationContent(item, content) : item,
        ),
      deleteItem: (id) =>
        enqueueEdit(async () => {
          const item = findItem(id);
          // Exempt from the quota, since deleting is the first step to freeing space.
          if (item) await writeRecords([prepareRecord({ item, deletedAt: now().toISOString() })]);
        }),
      recoverItem: (id) =>
        enqueueEdit(async () => {
          const item = findDeletedItem(id);
          if (item) await writeWithinQuota([{ item }]);
        }),
      purgeItem: (id) =>
        enqueueEdit(async () => {
          if (findDeletedItem(id)) await removeRecord(id);
        }),
      restoreItems: (backupItems) =>
        enqueueEdit(() => {
          const deletedAt = now().toISOString();
          const steps = planRestore(get().stored, backupItems).filter(isWriteStep);
          // The copy of a replaced version is written first, so that no failure can lose it.
          return writeWithinQuota(
            steps.flatMap(({ item, replacedItem }) =>
              replacedItem
                ? [{ item: { ...replacedItem, id: randomUUID() }, deletedAt }, { item }]
                : [{ item }],
            ),
          );
        }),
    };

    return { status: 'opening', stored: [], ...groupRecords([]), actions };
  });
}
