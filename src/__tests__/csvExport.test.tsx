import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';

const PLANTS = Array.from({ length: 3000 }, (_, index) => aPlant({ name: `P${index}` }));

async function openTable() {
  const services = standInServices(PLANTS);
  await launchApp(services);
  await press('Table');
  return services.sharing;
}

/** Returns when the first chunk has been written. */
const startExport = () => fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

test('a large export shows its progress until the file is shared', async () => {
  const { shareCsv } = await openTable();

  startExport();
  expect(screen.getByText('300 of 3,000 rows')).toBeOnTheScreen();

  await waitFor(() => expect(shareCsv).toHaveBeenCalled());
  expect(screen.queryByText('Exporting CSV')).toBeNull();
});

test('Cancel deletes the partial file and shares nothing', async () => {
  const { shareCsv, createCsvFile } = await openTable();

  startExport();
  fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() => expect(createCsvFile.mock.results[0].value.discard).toHaveBeenCalled());
  expect(shareCsv).not.toHaveBeenCalled();
});

test('a failed write deletes the partial file and shows an error', async () => {
  const { createCsvFile } = await openTable();
  const file = { append: jest.fn(), share: jest.fn(), discard: jest.fn() };
  file.append.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  createCsvFile.mockReturnValue(file);

  startExport();

  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  expect(file.discard).toHaveBeenCalled();
});
