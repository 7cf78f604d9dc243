import { screen } from '@testing-library/react-native';
import { defaultFactors, type Co2Figure } from '../../domain/model/factors';
import type { Plant } from '../../domain/model/plant';
import { listMilestones } from '../../domain/timeline/milestones';
import {
  CITED_SOURCES,
  MODELLED_FACTORS,
  REPORTED_FACTORS,
} from '../../test/fixtures/citedSources';
import { aPlant, createUnit, IN } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { openPlantProfile } from '../../test/userActions';

jest.mock('../../domain/timeline/milestones', () => {
  const milestones = jest.requireActual('../../domain/timeline/milestones');
  return { ...milestones, listMilestones: jest.fn(milestones.listMilestones) };
});

const getFact = (label: string) => screen.getByTestId(`fact:${label}`);

async function openProfile(plant: Plant, ...others: Plant[]) {
  const services = standInServices([plant, ...others], { sources: CITED_SOURCES });
  await launchApp(services);
  await openPlantProfile(plant.name);
  return services;
}

afterEach(() => jest.clearAllMocks());

test('an estimate has its likely range, its factors and a lifetime figure', async () => {
  await openProfile(
    aPlant({
      factors: {
        ...defaultFactors('coal'),
        capacityFactorBasis: 'national',
        likelyRange: [0.5, 1.5],
      },
    }),
  );

  expect(getFact('Annual CO₂')).toHaveTextContent(/4\.38 MtEstimated/);
  expect(getFact('Likely range')).toHaveTextContent(/2\.2 to 6\.6 Mt/);
  expect(getFact('Lifetime')).toHaveTextContent(/162 Mt37 years at today’s rate/);
  expect(getFact('Capacity factor')).toHaveTextContent(/0\.5National average/);
});

test('a reported figure is given to the tonne', async () => {
  await openProfile(aPlant({ factors: REPORTED_FACTORS }));

  expect(getFact('Annual CO₂')).toHaveTextContent(/4,380,000 tReported 2023/);
});

test('the citation of a modelled figure says that it is CO₂-equivalent', async () => {
  const { copyText } = await openProfile(aPlant({ factors: MODELLED_FACTORS }));

  await press('CO₂ a year');
  await press('Copy citation');

  expect(copyText.mock.calls[0][0]).toMatch(/Modelled 2025.*Climate TRACE are CO₂-equivalent/);
});

test('the chart tells reported and modelled years apart, and its image credits both', async () => {
  const co2History: Co2Figure[] = [
    { year: 2023, co2T: 4e6, basis: 'reported', sourceId: 'egrid' },
    { year: 2025, co2T: 3e6, basis: 'modelled', sourceId: 'climate-trace' },
  ];
  await openProfile(aPlant({ co2History }));

  await press('Share chart: CO₂ by year');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(
    /Modelled: CO₂-equivalent\.2025.*Reported–Modelled3 Mt.*EPA.*Climate TRACE/,
  );
});

test('the timeline puts announced dates before the estimate from age', async () => {
  const units = [
    createUnit({ name: 'A', startYear: 1983, announcedYear: 2030 }),
    createUnit({ name: 'B', startYear: 2011, announcedYear: 2036 }),
  ];
  await openProfile(aPlant({ commissionYear: 1983, units }));

  expect(screen.getByTestId('plant-timeline')).toHaveTextContent(
    /^Announced closure2030 to 2036.*Retirement estimate2023From age.*A · 500 MWSince 1983, closes 2030/,
  );
});

test('the image of the timeline has every unit', async () => {
  await openProfile(aPlant({ units: [...'ABCDEFGH'].map((name) => createUnit({ name })) }));

  await press('Share chart: Timeline of units');

  expect(screen.getByTestId('summary-card')).toHaveTextContent(/A · 500 MW.*H · 500 MW/);
});

test('an unbuilt plant has an expected start, and no CO₂, age or retirement', async () => {
  const units = [
    createUnit({ status: 'retired', startYear: 1965, retiredYear: 2000 }),
    createUnit({ status: 'construction', startYear: 2030, capacityMw: 1000 }),
  ];
  await openProfile(
    aPlant({ name: 'Old', fuel: 'gas', siblingIds: ['new'] }),
    aPlant({ name: 'New', status: 'construction', commissionYear: 2030, units }),
  );

  await press(/^New/);

  expect(getFact('Expected start')).toHaveTextContent(/2030The site first opened in 1965/);
  expect(screen.queryByText(/CO₂|^Age|Retirement/)).toBeNull();
});

test('a battery leads with its MWh', async () => {
  await openProfile(aPlant({ fuel: 'storage', storageMwh: 4000 }));

  expect(screen.getByTestId('figure:Storage')).toHaveTextContent(/4,000 MWh/);
});

test('an approximate position says so', async () => {
  await openProfile(aPlant({ isLocationApproximate: true }));

  expect(getFact('Coordinates')).toHaveTextContent(/Approximate/);
});

test('the region leads to its page', async () => {
  await openProfile(aPlant({ region: { id: 'DEU-saxony', name: 'Saxony', countryCode: 'DEU' } }));

  await press(/Saxony/);

  expect(screen.getAllByRole('heading', { name: 'Saxony' })[0]).toBeVisible();
});

test('what the source does not give is called unknown', async () => {
  await openProfile(aPlant({ commissionYear: null }));
  expect(getFact('Owner')).toHaveTextContent(/Unknown/);
  expect(getFact('Commissioned')).toHaveTextContent(/Unknown/);
  expect(getFact('Lifetime')).toHaveTextContent(/Lifetime unavailable/);
  expect(getFact('Retirement estimate')).toHaveTextContent(/Unavailable/);
});

test('a retired plant has lifetime CO₂ but no annual CO₂', async () => {
  await openProfile(aPlant({ status: 'retired', retiredYear: 2000 }));

  expect(getFact('Annual CO₂')).toHaveTextContent(/Not running/);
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
  const realListMilestones = jest.mocked(listMilestones).getMockImplementation();
  jest.mocked(listMilestones).mockImplementation(() => {
    throw new Error('a broken rule');
  });
  await openProfile(aPlant());
  expect(screen.getByText(/saved items are safe.*a broken rule/)).toBeVisible();

  await press('Back');
  await press(/Coal · Germany/);
  jest.mocked(listMilestones).mockImplementation(realListMilestones);
  await press('Try again');
  expect(getFact('Commissioned')).toHaveTextContent(/1990/);
});
