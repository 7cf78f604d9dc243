/** A file that the user chose. Check `sizeBytes` before reading it. */
export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Opens the system's document picker. Resolves with null if the user cancels. */
export type DocumentPicker = () => Promise<PickedDocument | null>;
