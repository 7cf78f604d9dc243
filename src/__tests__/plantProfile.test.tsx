import { screen } from '@testing-library/react-native';
import { defaultFactors } from '../../domain/model/factors';
import type { Plant } from '../../domain/model/plant';
import * as retirement from '../../domain/timeline/retirement';
import { aPlant, createUnit, IN } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { openPlantProfile } from '../../test/userActions';

const getFact = (label: string) => screen.getByTestId(`fact:${label}`);

async function openProfile(plant: Plant, ...others: Plant[]) {
  const services = standInServices([plant, ...others]);
  await launchApp(services);
  await openPlantProfile(plant.name);
  return services;
}

afterEach(() => jest.clearAllMocks());

test('each estimate stands beside its basis, its range and the announced date', async () => {
  await openProfile(
    aPlant({
      units: [
        createUnit({ name: 'A', announcedYear: 2025 }),
        createUnit({ name: 'B', startYear: 2020 }),
      ],
      factors: {
        ...defaultFactors('coal'),
        capacityFactorBasis: 'national',
        likelyRange: [0.5, 1.5],
      },
    }),
  );
  expect(getFact('Annual')).toHaveTextContent(/4\.38 Mt/);
  expect(getFact('Likely range')).toHaveTextContent(/2\.2 to 6\.6 Mt.*measured on US plants/);
  expect(getFact('Lifetime')).toHaveTextContent(/162 Mt/);
  expect(getFact('Lifetime, unit by unit')).toHaveTextContent(/96\.4 Mt/);
  expect(getFact('Capacity factor')).toHaveTextContent(/0\.5National average/);
  expect(getFact('Estimated')).toHaveTextContent(/2030, in 3 years/);
  expect(getFact('Announced')).toHaveTextContent(/2025.*500 MW.*Date passed/);
  expect(screen.getAllByTestId('unit-row')).toHaveLength(2);
});

test('what the source does not give is called unknown', async () => {
  await openProfile(aPlant({ commissionYear: null }));
  expect(getFact('Owner')).toHaveTextContent(/Unknown/);
  expect(getFact('Commissioned')).toHaveTextContent(/Unknown/);
  expect(getFact('Lifetime')).toHaveTextContent(/Lifetime unavailable/);
  expect(getFact('Estimated')).toHaveTextContent(/Unavailable/);
});

test('a retired plant has lifetime CO₂ but no annual CO₂', async () => {
  await openProfile(aPlant({ status: 'retired', retiredYear: 2000 }));

  expect(getFact('Annual')).toHaveTextContent(/Not operating/);
  expect(getFact('Lifetime')).toHaveTextContent(/43\.8 Mt/);
});

test('a plant links to the other plant on its site', async () => {
  await openProfile(
    aPlant({ name: 'Before', siblingIds: ['after'] }),
    aPlant({ name: 'After', fuel: 'biomass', siblingIds: ['before'] }),
  );

  await press(/After/);

  expect(screen.getByRole('heading', { name: 'After' })).toBeVisible();
});

test('a binational dam names both countries with their shares', async () => {
  const sharedWith = { countryCode: 'PRY', capacityMw: 400 };
  await openProfile(aPlant({ ...IN.brazil, fuel: 'hydro', sharedWith }));
  expect(getFact('Country, 600 MW')).toHaveTextContent(/Brazil/);
  expect(getFact('Country, 400 MW')).toHaveTextContent(/Paraguay/);
});

test.each([
  ['https://example.test/Plant', [['https://example.test/Plant']]],
  ['tel:555', []],
])('the source link %s is followed only if it is a web page', async (url, calls) => {
  const { openUrl } = await openProfile(aPlant({ url }));
  await press(/Test Publisher, January 2026/);
  expect(openUrl.mock.calls).toEqual(calls);
});

test('an exception in one screen is named there and leaves the others working', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const broken = jest.spyOn(retirement, 'estimatedRetirementOf').mockImplementation(() => {
    throw new Error('a broken rule');
  });
  await openProfile(aPlant());
  expect(screen.getByText(/saved items are safe.*a broken rule/)).toBeVisible();

  await press('Back');
  await press(/Coal · Germany/);
  broken.mockRestore();
  await press('Try again');
  expect(getFact('Commissioned')).toHaveTextContent(/1990/);
});
