import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './Sharing';

/** Files stay in the cache folder, since the receiving app may read them after the sheet closes. */
export const phoneSharing: Sharing = {
  async shareImage(view, fileName) {
    const file = new File(Paths.cache, fileName);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareCsv(text, fileName) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
