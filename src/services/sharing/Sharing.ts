import type { View } from 'react-native';

/** Hands a file to the system's share sheet. Each rejects if the file could not be made or offered. */
export interface Sharing {
  shareImage(view: View, fileName: string): Promise<void>;
  shareCsv(text: string, fileName: string): Promise<void>;
  shareText(text: string, fileName: string, type: 'json' | 'txt'): Promise<void>;
}
