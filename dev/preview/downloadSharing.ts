import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../src/services/sharing/Sharing';

/** A browser has no share sheet for files, so the preview downloads them. */
export const downloadSharing: Sharing = {
  async shareImage(view, fileName) {
    download(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },

  shareCsv: downloadText,
  shareText: downloadText,
};

async function downloadText(text: string, fileName: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([text]));
  download(url, fileName);
  URL.revokeObjectURL(url);
}

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
