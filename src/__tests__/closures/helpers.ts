import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPlantFromUnits } from '../../../test/fixtures/fleets';
import { aCountry, aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

const owners = [{ name: 'Acme', sharePct: 40 }];

const plants = [
  createPlantFromUnits(
    [
      { name: 'A', capacityMw: 200, startYear: 1982, announcedYear: 2025 },
      { name: 'B', capacityMw: 300, startYear: 1990, announcedYear: 2028 },
      { name: 'C', capacityMw: 500, startYear: 2012 },
    ],
    { name: 'Lignite', owners },
  ),
  aPlant({ name: 'Peaker', ...IN.china, fuel: 'gas', capacityMw: 99, commissionYear: 1995 }),
  aPlant({ name: 'Last', ...IN.poland, status: 'retired', retiredYear: 2024 }),
  createPlantFromUnits(
    [
      { capacityMw: 600, status: 'construction' },
      { capacityMw: 700, status: 'planned', startYear: 2033 },
    ],
    { name: 'Newbuild', ...IN.india, owners },
  ),
];

const countries = [aCountry({ code: 'DEU', coalPhaseOutYear: 2038 })];

/** Launches the app in 2027 and presses each control of `path`. */
export async function openScreen(...path: (string | RegExp)[]) {
  const services = standInServices(plants, { countries });
  await launchApp(services);
  for (const name of path) await press(name);
  return services;
}

export function expectText(testID: string, text: RegExp | string) {
  expect(screen.getByTestId(testID)).toHaveTextContent(text);
}

export async function selectNextYear() {
  await act(async () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
}
