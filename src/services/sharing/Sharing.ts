import type { View } from 'react-native';

/** A file that is written in chunks, so that its text is never in memory at once. */
export interface CsvFile {
  /** Throws if the write fails. */
  append(text: string): void;
  share(): Promise<void>;
  discard(): void;
}

/** Hands a file or link to the system's share sheet. Each rejects if that could not be made or offered. */
export interface Sharing {
  shareImage(view: View, fileName: string): Promise<void>;
  shareLink(url: string): Promise<void>;
  shareText(text: string, fileName: string, type: 'json' | 'txt'): Promise<void>;
  /** Creates an empty file, in place of any earlier one with this name. */
  createCsvFile(fileName: string): CsvFile;
}
