import { DATASET_FORMAT, type DatasetFile } from './format';
import { migrateFormat1, type Format1File } from './format1';

export interface ParsedFile {
  /** In the current format. */
  file: DatasetFile;
  /** The format of the text, before migration. */
  storedFormat: number;
}

/** Parses a plant file of any released format. */
export function parseDatasetFile(text: string): ParsedFile {
  const stored = JSON.parse(text) as DatasetFile | Format1File | null;
  const storedFormat = stored?.format;
  switch (stored?.format) {
    case 1:
      return { file: migrateFormat1(stored), storedFormat: stored.format };
    case DATASET_FORMAT:
      return { file: stored, storedFormat: stored.format };
    default:
      throw new Error(`The plant file has format ${storedFormat}, expected 1 to ${DATASET_FORMAT}`);
  }
}
