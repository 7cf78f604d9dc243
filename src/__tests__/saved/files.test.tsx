import { screen } from '@testing-library/react-native';
import { encodeBackup } from '../../../domain/saved/backup';
import { aPlant } from '../../../test/fixtures/plants';
import { createListItem } from '../../../test/fixtures/savedItems';
import { launchApp, press } from '../../../test/launchApp';
import { createDocument } from '../../../test/standIns/documents';
import { standInServices, TEST_NOW } from '../../../test/standIns/services';
import { createRecords } from './storeHelpers';

const PLANTS = [
  aPlant({ name: 'Alpha' }),
  aPlant({ id: 'barry-coal', name: 'Barry', capacityMw: 200 }),
  aPlant({ id: 'barry-gas', name: 'Barry', fuel: 'gas', capacityMw: 30 }),
  aPlant({ name: 'Charlie Creek' }),
];
const LIST = createListItem();

async function openTool(toolName: string, items = [LIST]) {
  const services = { ...standInServices(PLANTS), records: createRecords(items) };
  await launchApp(services);
  await press('Saved');
  await press(toolName);
  return services;
}

describe('a backup', () => {
  const BACKUP = createDocument('backup.json', encodeBackup([LIST], new Date(TEST_NOW)));

  test('moves the saved items to another device', async () => {
    const oldDevice = await openTool('Back up and restore');
    await press('Back up 1 item');
    const [text, fileName] = oldDevice.sharing.shareText.mock.calls[0];
    screen.unmount();

    const newDevice = await openTool('Back up and restore', []);
    newDevice.pickDocument.mockResolvedValue(createDocument(fileName, text));
    await press('Choose a backup');
    await press('Restore 1 item');

    expect(screen.getByTestId('saved-list')).toHaveTextContent(/Coal EU1 plant · 1,000 MW/);
  });

  test('is previewed before anything is written', async () => {
    const services = await openTool('Back up and restore', []);
    services.pickDocument.mockResolvedValue(BACKUP);

    await press('Choose a backup');

    expect(screen.getByTestId('restore-step')).toHaveTextContent(/Coal EU.*Will be added/);
    expect(services.records.texts.has(`saved/${LIST.id}`)).toBe(false);
  });

  test.each([
    ['damaged', createDocument('a.json', '{"type":"wattglobe-backup",'), /is damaged/],
    ['oversized', { ...BACKUP, sizeBytes: 5_000_001 }, /too large\. The limit is 5 MB/],
    [
      'unreadable',
      { ...BACKUP, readBytes: () => Promise.reject(new Error('EIO')) },
      /could not be opened/,
    ],
  ])('that is %s gets a message', async (_case, document, expectedMessage) => {
    const services = await openTool('Back up and restore');
    services.pickDocument.mockResolvedValue(document);

    await press('Choose a backup');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('an import', () => {
  beforeEach(async () => {
    const services = await openTool('Import a list', []);
    const text = '\uFEFFMy plants;\r\nName;Notes\r\nAlpha;\r\nBarry;\r\nCharlie;\r\n';
    services.pickDocument.mockResolvedValue(createDocument('watch-list.csv', text));
    await press('Choose a file');
  });

  test('names each row as ambiguous, not found or matched', () => {
    const [ambiguous, unmatched, matched] = screen.getAllByTestId('import-entry');

    expect(ambiguous).toHaveTextContent(/BarryRow 4 · 2 possible plants/);
    expect(unmatched).toHaveTextContent(/CharlieRow 5 · Tap to search/);
    expect(matched).toHaveTextContent(/AlphaCoal · Germany/);
  });

  test('creates a list of the matched and the chosen plants', async () => {
    await press(/Barry/);
    await press(/Gas · Germany/);
    await press('Import 2 plants');
    await press('Create list');

    expect(screen.getByRole('heading', { name: 'Watch list' })).toBeOnTheScreen();
    expect(screen.getByTestId('figure:Total capacity')).toHaveTextContent(/1,030 MW/);
  });

  test('suggests similar names for a row that was not found', async () => {
    await press(/Charlie/);

    expect(screen.getByTestId('plant-choice')).toHaveTextContent(/Charlie Creek/);
  });
});
