import type { DocumentPicker } from '../../src/services/documents/DocumentPicker';

/** Stands in for the phone's document picker with a file input. */
export const pickBrowserDocument: DocumentPicker = async () => {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};
