import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';

beforeEach(async () => {
  await launchApp(standInServices([aPlant()]));
  await press('Stats');
  await press(/^Sources and method/);
});

test('the app shows the version of package.json', async () => {
  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

test('the privacy policy says that the server logs IP addresses', async () => {
  await press('Privacy policy');

  expect(await screen.findByText(/log each request’s IP address/)).toBeOnTheScreen();
});

test('a package opens the full text of its licence', async () => {
  await press('Open-source licences');
  await press('@expo-google-fonts/plus-jakarta-sans');

  expect(
    await screen.findByText(/SIL OPEN FONT LICENSE.*IN THE FONT SOFTWARE\.$/),
  ).toBeOnTheScreen();
});
