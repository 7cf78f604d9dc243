import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { press } from '../../../test/launchApp';
import { listCachedFiles, readSharedFile, setPickedDocument } from '../../../test/phone/documents';
import { disk } from '../../../test/phone/nativeDisk';
import { nativeMocks, PNG_BYTES } from '../../../test/phone/nativeModules';
import { setUpPhone } from '../../../test/phone/phone';
import { openPlantProfile } from '../../../test/userActions';

const phone = setUpPhone([aPlant({ name: 'Bełchatów' })]);

describe('a CSV export', () => {
  beforeEach(async () => {
    await phone.launchApp();
    await press('Table');
  });

  test('reaches the share sheet as UTF-8 with a byte order mark', async () => {
    await press('Export CSV');

    const { mimeType, bytes } = await readSharedFile();
    expect(mimeType).toBe('text/csv');
    expect(bytes.toString()).toMatch(/^\uFEFF.*name.*\r\n.*Bełchatów.*\r\n$/);
  });

  test('on a full disk shows an error and leaves no file', async () => {
    disk.freeBytes = 10;

    await press('Export CSV');

    expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('a summary image', () => {
  beforeEach(async () => {
    await phone.launchApp();
    await openPlantProfile('Bełchatów');
    await press('Share');
  });

  test('reaches the share sheet as the captured PNG', async () => {
    await press('Share image');

    expect(await readSharedFile()).toEqual({ mimeType: 'image/png', bytes: PNG_BYTES });
  });

  test('on a full disk shows an error and is not shared', async () => {
    disk.freeBytes = 0;

    await press('Share image');

    expect(await screen.findByText(/could not/i)).toBeOnTheScreen();
    expect(nativeMocks.shareAsync).not.toHaveBeenCalled();
  });
});

describe('the document picker', () => {
  beforeEach(async () => {
    await phone.launchApp();
    await press('Saved');
    await press('Import a list');
  });

  test('delivers the text of the chosen file', async () => {
    setPickedDocument('plants.csv', '\uFEFFname\r\nBełchatów\r\n');

    await press('Choose a file');

    expect(await screen.findByTestId('import-entry')).toHaveTextContent(/BełchatówCoal · Germany/);
  });

  test('shows no error when it is cancelled', async () => {
    nativeMocks.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await press('Choose a file');

    expect(nativeMocks.getDocumentAsync).toHaveBeenCalled();
    expect(screen.queryByText(/could not be opened/)).toBeNull();
  });

  test('shows an error when a full disk prevents its copy of the file', async () => {
    setPickedDocument('plants.csv', 'name\r\nBełchatów\r\n');
    disk.freeBytes = 0;

    await press('Choose a file');

    expect(await screen.findByText(/could not be opened/)).toBeVisible();
  });
});
