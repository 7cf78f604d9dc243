import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import type { Content, PlantRef, SavedItem } from '../../../domain/saved/items';
import { listSizeProblem, roomProblem } from '../../../domain/saved/limits';
import { nameProblem } from '../../../domain/saved/name';
import {
  decodeRecord,
  encodeRecord,
  isSavedKey,
  keyOf,
  type Unreadable,
} from '../../../domain/saved/record';
import type { Services } from '../Services';

/** An edit resolves once it is stored. Otherwise it changes nothing and rejects with words for the user. */
export interface SavedActions {
  /** Reads the stored items, unless that has been done. Never rejects: `status` tells how it went. */
  open(): Promise<void>;
  create(name: string, content: Content): Promise<SavedItem>;
  rename(id: string, name: string): Promise<SavedItem>;
  /** `change` is given the plants as they are after every earlier edit. */
  changePlants(id: string, change: (plants: PlantRef[]) => PlantRef[]): Promise<SavedItem>;
  /** Resolves with the item as it was, which `restore` takes. */
  remove(id: string): Promise<SavedItem>;
  restore(item: SavedItem): Promise<SavedItem>;
}

export interface SavedState {
  status: 'opening' | 'open' | 'failed';
  /** Only what is stored, newest first. */
  items: SavedItem[];
  /** One entry for each record that was left alone. */
  unreadable: Unreadable[];
  actions: SavedActions;
}

const GONE = 'This item has been deleted.';

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

const newestFirst = (a: SavedItem, b: SavedItem): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? -1 : 1);

function refuse(problem: string | null): void {
  if (problem !== null) throw new Error(problem);
}

export function createSavedStore({
  records,
  logger,
  now,
}: Pick<Services, 'records' | 'logger' | 'now'>): StoreApi<SavedState> {
  const failWith = (operation: string, userMessage: string) => (cause: unknown) => {
    logger.logError(operation, cause);
    throw new Error(userMessage, { cause });
  };

  return createStore<SavedState>((set, get) => {
    const bytesByKey = new Map<string, number>();
    let queue: Promise<unknown> = Promise.resolve();

    /** Edits take turns, so that each builds on the one before. */
    function inTurn<Result>(edit: () => Promise<Result>): Promise<Result> {
      const result = queue.then(load).then(edit);
      queue = result.catch(() => {});
      return result;
    }

    async function load(): Promise<void> {
      if (get().status === 'open') return;
      const keys = await records.getAllKeys().catch((cause: unknown) => {
        logger.logError('Listing saved records', cause);
        set({ status: 'failed' });
        throw new Error('Your saved items could not be read. Try again.', { cause });
      });
      const read = await Promise.all(keys.filter(isSavedKey).map(readRecord));
      set({
        status: 'open',
        items: read.filter((entry) => typeof entry !== 'string').sort(newestFirst),
        unreadable: read.filter((entry) => typeof entry === 'string'),
      });
    }

    async function readRecord(key: string): Promise<SavedItem | Unreadable> {
      const text = await records.getItem(key).catch((error: unknown) => {
        logger.logError(`Reading ${key}`, error);
        return null;
      });
      bytesByKey.set(key, bytesOf(text ?? ''));
      return decodeRecord(key, text);
    }

    function find(id: string): SavedItem {
      const item = get().items.find((other) => other.id === id);
      if (!item) throw new Error(GONE);
      return item;
    }

    const allBut = (id: string): SavedItem[] => get().items.filter((item) => item.id !== id);

    async function write(item: SavedItem): Promise<SavedItem> {
      if (item.kind === 'list') refuse(listSizeProblem(item.plants.length));
      const key = keyOf(item.id);
      const text = encodeRecord(item);
      const sizeBytes = bytesOf(text);
      const othersBytes = [...bytesByKey].flatMap(([other, bytes]) => (other === key ? [] : bytes));
      // An edit that frees space is welcome however full the store is.
      if (sizeBytes > (bytesByKey.get(key) ?? 0)) refuse(roomProblem(sizeBytes, othersBytes));

      // What the next launch could not open must not count as saved.
      const stored = decodeRecord(key, text);
      if (typeof stored === 'string') throw new Error(`Not saved: this ${item.kind} is not valid.`);

      await records
        .setItem(key, text)
        .catch(
          failWith(
            `Writing ${key}`,
            'Not saved. Check that this device has free space, then try again.',
          ),
        );
      bytesByKey.set(key, sizeBytes);
      set({ items: [...allBut(item.id), stored].sort(newestFirst) });
      return stored;
    }

    function named(name: string): { name: string } {
      refuse(nameProblem(name));
      return { name: name.trim() };
    }

    function update(id: string, change: (item: SavedItem) => SavedItem): Promise<SavedItem> {
      return inTurn(() => {
        const item = change(find(id));
        return write(item.kind === 'list' ? { ...item, updatedAt: now().toISOString() } : item);
      });
    }

    const actions: SavedActions = {
      open: () => inTurn(async () => {}).catch(() => {}),
      create: (name, content) =>
        inTurn(() => {
          const head = { id: randomUUID(), ...named(name), createdAt: now().toISOString() };
          return write(
            content.kind === 'list'
              ? { ...content, ...head, updatedAt: head.createdAt }
              : { ...content, ...head },
          );
        }),
      rename: (id, name) => update(id, (item) => ({ ...item, ...named(name) })),
      changePlants: (id, change) =>
        update(id, (item) => ('plants' in item ? { ...item, plants: change(item.plants) } : item)),
      remove: (id) =>
        inTurn(async () => {
          const item = find(id);
          await records
            .removeItem(keyOf(id))
            .catch(failWith(`Deleting ${keyOf(id)}`, 'Not deleted. Try again.'));
          bytesByKey.delete(keyOf(id));
          set({ items: allBut(id) });
          return item;
        }),
      // Restoring twice must not undo the edits made in between.
      restore: (item) =>
        inTurn(async () => (bytesByKey.has(keyOf(item.id)) ? find(item.id) : write(item))),
    };

    return { status: 'opening', items: [], unreadable: [], actions };
  });
}
