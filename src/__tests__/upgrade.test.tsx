import { screen } from '@testing-library/react-native';
import FORMAT_1_FILE from '../../test/fixtures/plantFileFormat1.json';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press, returnToForeground } from '../../test/launchApp';
import { storeFormat1Data } from '../../test/standIns/format1Device';
import { standInServices } from '../../test/standIns/services';
import { openPlantProfile } from '../../test/userActions';

function createFormat1Device(file: object = FORMAT_1_FILE) {
  const services = standInServices([aPlant({ id: 'coal-new', name: 'Bełchatów' })], {
    renamedIds: { 'coal-103216': 'coal-new' },
  });
  storeFormat1Data(services, JSON.stringify(file));
  return services;
}

test('a stored format 1 file opens offline', async () => {
  const services = createFormat1Device();
  services.api.failure = 'unreachable';
  await launchApp(services);
  await openPlantProfile('Ashfield');
  expect(screen.getByTestId('fact:Technology')).toHaveTextContent(/Subcritical/);
});

test('a format 1 file is replaced as soon as the server is reachable', async () => {
  const services = createFormat1Device();
  services.api.failure = 'unreachable';
  await launchApp(services);
  services.api.failure = null;
  await returnToForeground();
  await press('Stats');
  expect(await screen.findByText(services.api.packed.meta.version)).toBeVisible();
});

test('a format 1 list follows a changed id', async () => {
  await launchApp(createFormat1Device());
  await press('Saved');
  await press(/^Coal EU/);
  expect(await screen.findByText('Bełchatów')).toBeVisible();
});

test('a stored file with a valid checksum and no countries is downloaded again', async () => {
  const services = createFormat1Device({ ...FORMAT_1_FILE, countries: [] });
  await launchApp(services);
  await press('Stats');
  expect(await screen.findByText(services.api.packed.meta.version)).toBeVisible();
});
