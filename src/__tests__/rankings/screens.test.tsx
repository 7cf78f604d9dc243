import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { createPlantFromUnits, createStatistics } from '../../../test/fixtures/fleets';
import { aCountry, aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press, returnToForeground } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

const plants = [
  createPlantFromUnits(
    [
      { name: 'A', capacityMw: 200, startYear: 1982, announcedYear: 2025 },
      { name: 'B', capacityMw: 300, startYear: 1990, announcedYear: 2030 },
      { name: 'C', capacityMw: 500, startYear: 2012 },
    ],
    { name: 'Lignite' },
  ),
  aPlant({ name: 'Breeze', fuel: 'wind', commissionYear: 2018 }),
  aPlant({ name: 'Falls', ...IN.paraguay, fuel: 'hydro', capacityMw: 400, commissionYear: null }),
  aPlant({ name: 'Peaker', ...IN.china, fuel: 'gas', capacityMw: 99, commissionYear: 1995 }),
  aPlant({ name: 'Last', ...IN.poland, status: 'retired', retiredYear: 2024 }),
];
const countries = [
  aCountry({
    code: 'DEU',
    coalPhaseOutYear: 2038,
    national: createStatistics({ coal: 1000, wind: 1500 }, { coal: 6, wind: 2 }),
  }),
  aCountry({
    code: 'PRY',
    conflictingCo2T: 450_000,
    national: createStatistics({ hydro: 400, gas: 600 }, { hydro: 1, gas: 1 }),
  }),
];

async function openScreen(...path: (string | RegExp)[]) {
  const services = standInServices(plants, { countries });
  await launchApp(services);
  for (const name of path) await press(name);
  return services;
}

async function exportRows({ sharing }: ReturnType<typeof standInServices>) {
  sharing.shareCsv.mockClear();
  await press('Export CSV');
  await waitFor(() => expect(sharing.shareCsv).toHaveBeenCalled());
  return Papa.parse(sharing.shareCsv.mock.calls[0][0] as string, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

const expectText = (testID: string, text: RegExp) =>
  expect(screen.getByTestId(testID)).toHaveTextContent(text);

test('Stats counts what operates, and a fuel leads to the map', async () => {
  await openScreen('Stats');
  expectText('figure:Capacity', /2,499 MW/);
  expectText('fact:Operating plants', /4 of 5$/);
  expectText('fact:Countries and areas', /s3$/);
  expectText('fact:Fuel types', /s4$/);
  expectText('continent:Europe', /2 plants2,000 MW80%/);

  await press(/^Wind/);
  expect(await screen.findByText(/Breeze/)).toBeVisible();
  expect(screen.queryByText(/Falls/)).toBeNull();
});

test('a country that only looks clean is marked on its row, in the export and on its page', async () => {
  const services = await openScreen('Leaderboards', 'Cleanest');
  const [first, second] = screen.getAllByTestId('country-row');
  expect(first).toHaveTextContent(
    /Paraguay.*0 g\/kWhOnly 40% of capacity listedFossil plants missingEmber implies more/,
  );
  expect(second).toHaveTextContent(/Germany.*667 g\/kWh$/);
  expect(await exportRows(services)).toMatchObject([
    {
      rank: '1',
      countryCode: 'PRY',
      coveragePct: '40',
      caveats: expect.stringContaining('450 kt'),
    },
    { rank: '2', countryCode: 'DEU', annualCo2T: '4380000', transitionScore: '60', caveats: '' },
  ]);

  await press(/Paraguay/);
  expect(screen.getByText(/figures imply 450 kt/)).toBeVisible();
  expectText('score:newRenewable', /No listed plant is dated 2018 or later/);
  expect(screen.getByText(/^400 MW has no commission year/)).toBeVisible();
  expect(screen.queryByLabelText('Live grid')).toBeNull();
});

test('a country’s page tells capacity from generation, and leads to its retiring plants', async () => {
  await openScreen('Leaderboards', 'Most polluting', /Germany/);
  expectText('figure:Transition score', /^60\.0/);
  expectText('fact:Renewable share of capacity', /50%/);
  expectText('fact:Renewable share of generation', /25%.*2024/);
  expectText('fact:National capacity covered', /80%/);
  expectText('fact:Retiring within 5 years', /500 MW/);
  expectText('fact:Phase-out year', /2038.*Global Energy Monitor/);
  expect(screen.getByLabelText('Live grid')).toBeVisible();

  await press('Retiring Soon');
  expectText('plant-row', /Lignite.*200 of 1,000 MW due in 2022, 500 by 2032/);
});

test('a score opens into its parts, which follow a change of year while the app is open', async () => {
  const services = await openScreen('Stats', 'Transition');
  fireEvent.changeText(screen.getByPlaceholderText('Find a country'), 'germ');
  expectText('country-row', /^2Germany/);
  await press('Score of Germany: 60.0');
  expectText('score:renewable', /25\.0of 50/);
  expectText('score:notCoal', /15\.0of 30/);
  expectText('score:newRenewable', /since 2018.*20\.0of 20/);

  services.now.mockReturnValue(new Date(2028, 0, 1));
  await returnToForeground();
  expect(screen.getByLabelText('Score of Germany: 40.0')).toBeVisible();
  expectText('score:newRenewable', /2019 or later/);
});

test('the coal panel names a country that has left coal, even with no plant operating there', async () => {
  const services = await openScreen('Stats', 'Transition', 'Coal phase-out');
  expectText('fact:Announced closures', /300 MW2027 to 2032/);
  expectText('country-row', /Germany.*500 MW retiring within 5 years.*1,000 MW/);
  expect(await exportRows(services)).toMatchObject([
    { countryCode: 'DEU', retiringMw: '500', announcedPassedMw: '200', phaseOutYear: '2038' },
    { countryCode: 'POL', operatingMw: '0', lastClosedYear: '2024' },
  ]);

  await press('Poland · 2024');
  expect(screen.getByText(/No plant in Poland is listed as operating/)).toBeVisible();
  expect(screen.queryByTestId('figure:Transition score')).toBeNull();
});

test('Retiring Soon filters by fuel and country, and drops a plant when the year turns', async () => {
  const services = await openScreen('Stats', 'Retiring Soon');
  expectText('retirement-summary', /^2Plants599 MW/);

  services.now.mockReturnValue(new Date(2028, 0, 1));
  await returnToForeground();
  expectText('retirement-summary', /^1Plant399 MW.*Includes 300 MW.*Leaves out 200 MW/);

  for (const name of ['All fuels', 'Gas', 'Done']) await press(name);
  expectText('retirement-summary', /^1Plant99 MW/);
  for (const name of ['All countries', 'Germany', 'Done']) await press(name);
  expect(screen.getByText('No plant is near its typical life')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('announced closures name their units, and say when a date has passed', async () => {
  const services = await openScreen('Stats', 'Retiring Soon', 'Announced');
  expect(screen.getAllByTestId('plant-row')[0]).toHaveTextContent(
    /2030in 3 years300 of 1,000 MW: B$/,
  );
  await press('Hide Upcoming');
  expectText('plant-row', /200 of 1,000 MW: ADate passed/);
  expect(await exportRows(services)).toMatchObject([
    { name: 'Lignite', retirementYear: '2030', yearsRemaining: '3', retiringMw: '300' },
    { name: 'Lignite', retirementYear: '2025', yearsRemaining: '-2', retiringMw: '200' },
  ]);
});
