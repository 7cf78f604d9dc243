import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './Sharing';

const TEXT_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

/** Files stay in the cache directory, since the receiving app may read them after the sheet closes. */
export const phoneSharing: Sharing = {
  async shareImage(view, fileName) {
    const file = new File(Paths.cache, fileName);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareLink(url) {
    // Android ignores the `url` option.
    await Share.share({ message: url });
  },

  async shareText(text, fileName, type) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, TEXT_TYPES[type]);
  },

  createCsvFile(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // On iOS, `file.write` with `append` raises an Objective-C exception if the disk is full.
    const handle = file.open();
    const encoder = new TextEncoder();
    return {
      append: (text) => handle.writeBytes(encoder.encode(text)),
      async share() {
        handle.close();
        await shareAsync(file.uri, TEXT_TYPES.csv);
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },
};
