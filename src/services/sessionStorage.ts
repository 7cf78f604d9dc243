import { z } from 'zod';
import { MAX_COMPARED, plantRefSchema, type PlantRef } from '../../domain/saved/items';
import { perApp, type Services } from './Services';

const VIEW_KEY = 'session/view';
const COMPARE_KEY = 'session/compare';
const FORMAT = 1;

/** Every restored screen mounts at launch, so only the top ones are kept. */
const MAX_SCREEN_COUNT = 5;
const MAX_RECORD_LENGTH = 32_000;

const recordSchema = z.looseObject({ format: z.literal(FORMAT) });
const pathSchema = z.string().optional();
const arraySchema = z.array(z.unknown()).optional();

/** Each part is the path of a link. */
export interface StoredView {
  map?: string;
  /** Absent for the Map tab. */
  tab?: string;
  /** The screens above the tabs, the top one last. */
  screens: string[];
}

export interface StoredSession {
  view: StoredView;
  comparedPlants: PlantRef[];
}

/** What the app reopens with. Failures are logged, and no method throws or rejects. */
export interface SessionStorage {
  /** Also removes the stored view, so that one which crashes the app is restored only once. */
  load(): Promise<StoredSession>;
  writeView(view: StoredView): void;
  writeComparedPlants(plants: PlantRef[]): void;
  /** Removes the stored view, and ignores `writeView` until the next launch. */
  discardView(): void;
}

function checkRecordLength(text: string): string {
  if (text.length <= MAX_RECORD_LENGTH) return text;
  throw new Error(`The record has ${text.length} characters; the limit is ${MAX_RECORD_LENGTH}`);
}

function createSessionStorage({ localRecords, logger }: Services): SessionStorage {
  let isViewDiscarded = false;

  async function readRecord(key: string): Promise<Record<string, unknown>> {
    try {
      const text = await localRecords.getItem(key);
      return text === null ? {} : recordSchema.parse(JSON.parse(checkRecordLength(text)));
    } catch (error) {
      logger.logError(`Reading ${key}`, error);
      return {};
    }
  }

  async function writeRecord(key: string, content: object): Promise<void> {
    try {
      await localRecords.setItem(
        key,
        checkRecordLength(JSON.stringify({ format: FORMAT, ...content })),
      );
    } catch (error) {
      logger.logError(`Writing ${key}`, error);
    }
  }

  function removeView(): Promise<void> {
    return localRecords
      .removeItem(VIEW_KEY)
      .catch((error: unknown) => logger.logError(`Removing ${VIEW_KEY}`, error));
  }

  function parsePart<Part>(schema: z.ZodType<Part>, value: unknown): Part | undefined {
    const { data, error } = schema.safeParse(value);
    if (error) logger.logError('Reading a part of the stored session', error);
    return data;
  }

  function parseItems<Item>(schema: z.ZodType<Item>, value: unknown): Item[] {
    return (parsePart(arraySchema, value) ?? []).flatMap((item) => parsePart(schema, item) ?? []);
  }

  return {
    async load() {
      const [view, compare] = await Promise.all([readRecord(VIEW_KEY), readRecord(COMPARE_KEY)]);
      await removeView();
      return {
        view: {
          map: parsePart(pathSchema, view.map),
          tab: parsePart(pathSchema, view.tab),
          screens: parseItems(z.string(), view.screens).slice(-MAX_SCREEN_COUNT),
        },
        comparedPlants: parseItems(plantRefSchema, compare.plants).slice(0, MAX_COMPARED),
      };
    },
    writeView(view) {
      if (isViewDiscarded) return;
      void writeRecord(VIEW_KEY, { ...view, screens: view.screens.slice(-MAX_SCREEN_COUNT) });
    },
    writeComparedPlants: (plants) => void writeRecord(COMPARE_KEY, { plants }),
    discardView() {
      isViewDiscarded = true;
      void removeView();
    },
  };
}

export const useSessionStorage = perApp(createSessionStorage);
