import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from './DocumentPicker';

/** Offers every file type, because providers report CSV and JSON under many MIME types. */
export const pickPhoneDocument: DocumentPicker = async () => {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const file = new File(uri);
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
};
