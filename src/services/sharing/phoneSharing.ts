import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from './Sharing';

const TEXT_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

async function shareText(
  text: string,
  fileName: string,
  type: keyof typeof TEXT_TYPES,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, TEXT_TYPES[type]);
}

/** Files stay in the cache folder, since the receiving app may read them after the sheet closes. */
export const phoneSharing: Sharing = {
  async shareImage(view, fileName) {
    const file = new File(Paths.cache, fileName);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  shareCsv: (text, fileName) => shareText(text, fileName, 'csv'),
  shareText,
};
