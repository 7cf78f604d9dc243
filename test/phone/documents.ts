import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { nativeMocks } from './nativeModules';

export function readPhoneFile(uri: string) {
  return Buffer.from(new File(uri).bytesSync());
}

/** Waits for the share sheet, and reads the file that it was given. */
export async function readSharedFile() {
  await waitFor(() => expect(nativeMocks.shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = nativeMocks.shareAsync.mock.lastCall;
  return { mimeType, bytes: readPhoneFile(uri) };
}

/** As on a phone, the result's URI is readable only if the picker was asked to copy the file. */
export function setPickedDocument(name: string, text: string) {
  nativeMocks.getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const copy = new File(Paths.cache, 'picked-document');
    if (copyToCacheDirectory) copy.write(text);
    return { canceled: false, assets: [{ name, uri: copy.uri }] };
  });
}

export function listCachedFiles() {
  return Paths.cache.list().map(({ name }) => name);
}
