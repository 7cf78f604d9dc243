import { screen, waitFor } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { press } from '../../../test/launchApp';
import { disk } from '../../../test/phone/nativeDisk';
import { setUpPhone } from '../../../test/phone/phone';
import { createPhoneFiles } from '../../services/files/phoneFiles';

const phone = setUpPhone([aPlant({ name: 'Bełchatów' })]);

async function listPlantFiles() {
  return (await createPhoneFiles().list()).filter((name) => name.startsWith('plants-'));
}

async function expectDatasetOpen() {
  expect(await screen.findByTestId('map-summary')).toHaveTextContent(/1 plant/);
}

/** Starts the app, and closes the connection once part of the plant file has been saved. */
async function interruptDownload() {
  const completeRoute = phone.routes.get('/dataset/plants');
  let closeConnection = () => {};
  phone.routes.set('/dataset/plants', (response) => {
    response.writeHead(200, { 'content-encoding': 'gzip' });
    response.write(phone.gzippedPlants.subarray(0, -100));
    closeConnection = () => response.destroy();
  });
  phone.startApp();
  await waitFor(() =>
    expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(0),
  );
  closeConnection();
  phone.routes.set('/dataset/plants', completeRoute);
  await screen.findByText('The download was interrupted');
}

test('a gzipped download opens offline at the next launch', async () => {
  await phone.launchApp();
  screen.unmount();
  phone.routes.clear();

  await phone.launchApp();

  await expectDatasetOpen();
});

test('an interrupted download leaves no partial file', async () => {
  await interruptDownload();

  await waitFor(async () => expect(await listPlantFiles()).toEqual([]));
});

test('Retry completes an interrupted download', async () => {
  await interruptDownload();

  await press('Retry');

  await expectDatasetOpen();
});

test('a full disk is reported before the download starts', async () => {
  const plantsRoute = jest.fn();
  phone.routes.set('/dataset/plants', plantsRoute);
  disk.freeBytes = 100;

  phone.startApp();

  expect(await screen.findByText('Not enough storage')).toBeVisible();
  expect(plantsRoute).not.toHaveBeenCalled();
});

test('a disk that fills during the download is reported as full', async () => {
  const plantsRoute = phone.routes.get('/dataset/plants');
  phone.routes.set('/dataset/plants', (response) => {
    disk.freeBytes = 100;
    plantsRoute(response);
  });

  phone.startApp();

  expect(await screen.findByText('Not enough storage')).toBeVisible();
});

test('a phone restored from a device backup, which has no files, reports no damage', async () => {
  await phone.launchApp();
  screen.unmount();
  const files = createPhoneFiles();
  for (const name of await files.list()) await files.remove(name);
  phone.routes.clear();

  phone.startApp();

  await screen.findByText('Connect once to download plant data');
  expect(screen.queryByText(/was damaged/)).toBeNull();
});
