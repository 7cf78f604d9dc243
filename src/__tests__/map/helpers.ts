import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aPlant, IN } from '../../../test/fixtures/plants';

/** Far enough apart to be drawn one by one on the opening view. */
export const SCATTERED_PLANTS = [
  aPlant({ name: 'Rhine Coal', lat: 50, lon: 6, capacityMw: 2000, commissionYear: 1975 }),
  aPlant({ name: 'Arctic Coal', ...IN.poland, lat: 72, lon: 40, capacityMw: 300 }),
  aPlant({ name: 'Atlantic Wind', fuel: 'wind', lat: 66, lon: -24, commissionYear: 2020 }),
  aPlant({ name: 'Yangtze Coal', ...IN.china, capacityMw: 4000, commissionYear: null }),
  aPlant({ name: 'Prairie Gas', ...IN.usa, fuel: 'gas', capacityMw: 2500, commissionYear: 2001 }),
  aPlant({ name: 'Deccan Coal', ...IN.india, status: 'retired', retiredYear: 2015 }),
];

/** The first words of each element with this test id, icons aside. */
export function getTitles(testID: string) {
  return screen.queryAllByTestId(testID).map((element) =>
    within(element)
      .UNSAFE_getAllByType(Text)
      .map(({ props }) => [props.children].flat().join(''))
      .find((text) => /\w/.test(text)),
  );
}

export const getMarkerNames = () => getTitles('plant-marker').sort();

export async function pressText(text: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByText(text)));
}
