import { Blob as NodeBlob } from 'node:buffer';
import path from 'node:path';
import type { View } from 'react-native';
import { downloadSharing } from '../../../dev/preview/downloadSharing';
import { readPhoneFile } from '../../../test/phone/documents';
import { nativeMocks, PNG_BYTES } from '../../../test/phone/nativeModules';
import { phoneSharing } from '../../services/sharing/phoneSharing';

const VIEW = {} as View;

/** The files that reached the share sheet on the phone, or a download link in the browser. */
let sharedFiles: { name: string; bytes: Promise<Buffer> }[];

function mockShareSheet() {
  nativeMocks.shareAsync.mockImplementation(async (uri) => {
    sharedFiles.push({ name: path.basename(uri), bytes: Promise.resolve(readPhoneFile(uri)) });
  });
}

function mockDownloadLink() {
  let lastBlob: NodeBlob;
  URL.createObjectURL = (blob) => {
    lastBlob = blob;
    return 'blob:test';
  };
  URL.revokeObjectURL = () => {};
  async function readHref(href: string) {
    if (href === 'blob:test') return Buffer.from(await lastBlob.arrayBuffer());
    return Buffer.from(href.replace('data:image/png;base64,', ''), 'base64');
  }
  const link = {
    click: () => sharedFiles.push({ name: link.download, bytes: readHref(link.href) }),
  };
  Object.assign(globalThis, { Blob: NodeBlob, document: { createElement: () => link } });
}

describe.each([
  ['the phone', phoneSharing, mockShareSheet],
  ['the preview', downloadSharing, mockDownloadLink],
])('sharing on %s', (_platform, sharing, mockPlatform) => {
  beforeEach(() => {
    sharedFiles = [];
    mockPlatform();
  });

  async function shareCsv(...chunks: string[]) {
    const file = sharing.createCsvFile('plants.csv');
    chunks.forEach((chunk) => file.append(chunk));
    await file.share();
  }

  test('delivers CSV chunks as one UTF-8 file, with its byte order mark', async () => {
    await shareCsv('\uFEFF', 'name\r\n', 'Bełchatów 三峡\r\n');

    expect(sharedFiles[0].name).toBe('plants.csv');
    expect(await sharedFiles[0].bytes).toEqual(Buffer.from('\uFEFFname\r\nBełchatów 三峡\r\n'));
  });

  test('delivers the captured PNG unchanged', async () => {
    await sharing.shareImage(VIEW, 'card.png');

    expect(sharedFiles[0].name).toBe('card.png');
    expect(await sharedFiles[0].bytes).toEqual(PNG_BYTES);
  });

  test('delivers new content when a file name is reused', async () => {
    await shareCsv('a longer first export');
    await shareCsv('second');

    expect(String(await sharedFiles[1].bytes)).toBe('second');
  });

  test('rejects and delivers nothing when the capture fails', async () => {
    nativeMocks.captureRef.mockRejectedValue(new Error('The view is not mounted'));

    await expect(sharing.shareImage(VIEW, 'card.png')).rejects.toThrow('not mounted');
    expect(sharedFiles).toEqual([]);
  });
});
