import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { press } from '../../../test/launchApp';
import { nativeMocks } from '../../../test/phone/nativeModules';
import { setUpPhone } from '../../../test/phone/phone';
import { openPlantProfile } from '../../../test/userActions';

const phone = setUpPhone([aPlant({ name: 'Alpha' })]);

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => phone.launchApp());

test('Back closes a sheet and keeps the screen under it', async () => {
  await openPlantProfile('Alpha');
  await press('Share');

  await pressBackButton();

  expect(screen.queryByText('Share an image')).toBeNull();
  expect(screen.getByText('Plant Profile')).toBeOnTheScreen();
});

test('Back leaves a screen and keeps the preview card on the map under it', async () => {
  await openPlantProfile('Alpha');

  await pressBackButton();

  expect(await screen.findByTestId('preview-card')).toBeOnTheScreen();
});

test('Back returns from another tab to the map', async () => {
  await press('Saved');

  await pressBackButton();

  expect(screen.getByTestId('map-summary')).toBeOnTheScreen();
  expect(nativeMocks.invokeDefaultBackPressHandler).not.toHaveBeenCalled();
});

test('Back on the map leaves the app', async () => {
  await pressBackButton();

  expect(nativeMocks.invokeDefaultBackPressHandler).toHaveBeenCalledTimes(1);
});
