import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

test('check 10: with a 5-year horizon, each listed plant retires within 5 years of now', async () => {
  const plants = [2021, 2022, 2026, 2027, 2032, 2033].map((year) =>
    aPlant({ name: `Built ${year - 40}`, commissionYear: year - 40 }),
  );
  await launchApp(standInServices([...plants, aPlant({ name: 'Undated', commissionYear: null })]));
  await press('Stats');
  await press('Retiring Soon');
  await press('10 years');
  expect(screen.getByText('est. 2033')).toBeVisible();

  await press('5 years');
  expect(screen.getAllByTestId('plant-row')).toHaveLength(4);
  expect(
    screen
      .getAllByText(/^(est\. \d+|Upcoming|Past typical life)$/)
      .map(({ props }) => props.children),
  ).toEqual(['Upcoming', 'est. 2027', 'est. 2032', 'Past typical life', 'est. 2022', 'est. 2026']);
});
