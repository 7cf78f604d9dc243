import { createStore, type StoreApi } from 'zustand';
import { DATASET_FORMAT, type DatasetMeta } from '../../../domain/dataset/format';
import type { Services } from '../Services';
import {
  installDataset,
  loadDataset,
  removeUnusedFiles,
  savePointer,
  type DatasetProgress,
  type LocalDataset,
} from './localDataset';
import { failureOf, type UpdateFailure } from './UpdateError';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export type DatasetActivity =
  | { kind: 'opening' | 'checking' | 'idle' }
  | { kind: 'checked'; hasNewData: boolean }
  | DatasetProgress
  | { kind: 'failed'; failure: UpdateFailure };

export interface DatasetState {
  local: LocalDataset | null;
  activity: DatasetActivity;
  /** The stored dataset could not be opened at launch, so it has to be downloaded again. */
  wasDamaged: boolean;
  /** Opens the stored dataset, and asks the server if there is none or a week has passed. */
  keepCurrent(): Promise<void>;
  checkNow(): Promise<void>;
}

export function createDatasetStore(services: Services): StoreApi<DatasetState> {
  const { logError } = services.logger;
  return createStore<DatasetState>((set, get) => {
    let running: Promise<void> | null = null;
    const reportProgress = (activity: DatasetProgress): void => set({ activity });

    function run(shouldCheck: () => boolean): Promise<void> {
      running ??= (async () => {
        if (get().activity.kind === 'opening') await open();
        if (shouldCheck()) await check();
        // A file that cannot be deleted now is tried again on the next run.
        await removeUnusedFiles(services).catch((error: unknown) =>
          logError('Deleting unused plant files', error),
        );
      })().finally(() => (running = null));
      return running;
    }

    async function open(): Promise<void> {
      try {
        set({ local: await loadDataset(services, reportProgress), activity: { kind: 'idle' } });
      } catch (error) {
        logError('Opening the stored dataset', error);
        set({ wasDamaged: true });
      }
    }

    function isCheckDue(): boolean {
      const { local } = get();
      if (!local || local.dataset.storedFormat < DATASET_FORMAT) return true;
      const sinceCheckMs = services.now().getTime() - Date.parse(local.pointer.checkedAt);
      // A check that lies in the future means that the clock was set back.
      return sinceCheckMs >= WEEK_MS || sinceCheckMs < 0;
    }

    async function check(): Promise<void> {
      set({ activity: { kind: 'checking' } });
      try {
        const previous = get().local;
        const local = await fetchLatest();
        const hasNewData = local.dataset !== previous?.dataset;
        set({ local, activity: previous ? { kind: 'checked', hasNewData } : { kind: 'idle' } });
      } catch (error) {
        logError('Updating the dataset', error);
        set({ activity: { kind: 'failed', failure: failureOf(error) } });
      }
    }

    async function fetchLatest(): Promise<LocalDataset> {
      const meta = await services.api.getMeta();
      try {
        return await switchTo(meta);
      } catch (error) {
        if (failureOf(error) === 'storage') throw error;
        // A new version may have been published since the meta call.
        const latest = await services.api.getMeta().catch((metaError: unknown) => {
          logError('Rechecking the dataset version', metaError);
          return meta;
        });
        if (latest.version === meta.version) throw error;
        return switchTo(latest);
      }
    }

    async function switchTo(meta: DatasetMeta): Promise<LocalDataset> {
      const { local } = get();
      if (local?.pointer.md5 !== meta.md5) return installDataset(services, meta, reportProgress);
      const pointer = { ...local.pointer, checkedAt: services.now().toISOString() };
      await savePointer(services, pointer);
      return { ...local, pointer };
    }

    return {
      local: null,
      activity: { kind: 'opening' },
      wasDamaged: false,
      keepCurrent: () => run(isCheckDue),
      checkNow: () => run(() => true),
    };
  });
}
