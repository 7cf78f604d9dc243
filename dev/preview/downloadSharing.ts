import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../src/services/sharing/Sharing';
import { copyLink } from './copyLink';

/** A browser has no share sheet for files, so the preview downloads them. */
export const downloadSharing: Sharing = {
  async shareImage(view, fileName) {
    download(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },

  shareLink: copyLink,

  shareText: (text, fileName) => downloadParts([text], fileName),

  createCsvFile(fileName) {
    // The browser keeps a blob's bytes outside the page's heap.
    const parts: Blob[] = [];
    return {
      append: (text) => parts.push(new Blob([text])),
      share: () => downloadParts(parts, fileName),
      discard: () => parts.splice(0),
    };
  },
};

async function downloadParts(parts: BlobPart[], fileName: string): Promise<void> {
  const url = URL.createObjectURL(new Blob(parts));
  download(url, fileName);
  URL.revokeObjectURL(url);
}

function download(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
