import type { PickedDocument } from '../../src/services/documents/DocumentPicker';

/** A file as the document picker returns it. */
export function createDocument(name: string, text: string): PickedDocument {
  const bytes = new TextEncoder().encode(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
