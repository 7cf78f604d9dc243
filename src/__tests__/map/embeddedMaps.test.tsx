import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { openPlantProfile } from '../../../test/userActions';
import { AreaMap } from '../../screens/shared/plant/AreaMap';
import { ServicesContext } from '../../services/Services';
import { themes } from '../../theme';

const SITE = [
  aPlant({ id: 'coal', name: 'Barry & Sons', siblingIds: ['gas'] }),
  aPlant({ id: 'gas', name: 'Mobile Gas', fuel: 'gas', siblingIds: ['coal'] }),
];

test('stacked profiles keep two map pages: the main one and the top screen’s', async () => {
  await launchApp(standInServices(SITE));
  await openPlantProfile('Barry & Sons');
  await press(/Mobile Gas/);

  const maps = screen.getAllByTestId('map', { includeHiddenElements: true });
  expect(maps.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Map of power plants',
    'Map around Mobile Gas',
  ]);
});

test('"Open in Maps" hands the plant’s position to the platform’s maps app', async () => {
  const expectedUrls = {
    ios: 'https://maps.apple.com/?ll=51,10&q=Barry%20%26%20Sons',
    android: 'https://www.google.com/maps/search/?api=1&query=51%2C10',
  };
  const services = standInServices(SITE);
  await launchApp(services);
  await openPlantProfile('Barry & Sons');

  await press('Open in Maps');

  expect(services.openUrl).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});

test('an area map reports the code of a pressed area', () => {
  const onAreaPress = jest.fn();
  const focusedScreen = { isFocused: () => true, addListener: () => () => {} };
  render(
    <ServicesContext value={standInServices([])}>
      <PaperProvider theme={themes.light}>
        <NavigationContext value={focusedScreen}>
          <AreaMap
            label="Grids"
            areas={[{ code: 'REU', color: 'red' }]}
            onAreaPress={onAreaPress}
          />
        </NavigationContext>
      </PaperProvider>
    </ServicesContext>,
  );

  fireEvent.press(screen.getByTestId('area:REU'));

  expect(onAreaPress).toHaveBeenCalledWith('REU');
});
