import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlantFromUnits, createStatistics } from '../../../test/fixtures/fleets';
import { aCountry, aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press, returnToForeground } from '../../../test/launchApp';
import { readCsv } from '../../../test/readCsv';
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
  await press('Export CSV');
  await waitFor(() => expect(sharing.shareCsv).toHaveBeenCalled());
  return readCsv(sharing.shareCsv.mock.calls[0][0]);
}

const expectText = (testID: string, text: RegExp) =>
  expect(screen.getByTestId(testID)).toHaveTextContent(text);

async function advanceToYear({ now }: ReturnType<typeof standInServices>, year: number) {
  now.mockReturnValue(new Date(year, 0, 1));
  await returnToForeground();
}

describe('Stats', () => {
  test('counts operating plants only', async () => {
    await openScreen('Stats');

    expectText('figure:Capacity', /2,499 MW/);
    expectText('fact:Operating plants', /4 of 5$/);
    expectText('fact:Countries and areas', /s3$/);
    expectText('fact:Fuel types', /s4$/);
    expectText('continent:Europe', /2 plants2,000 MW80%/);
  });

  test('opens a fuel on the map', async () => {
    await openScreen('Stats', /^Wind/);

    expectText('plant-marker', /^Breeze$/);
  });
});

describe('a country whose fossil plants are missing', () => {
  test('is marked on its row', async () => {
    await openScreen('Leaderboards', 'Cleanest');

    const [paraguay, germany] = screen.getAllByTestId('country-row');
    expect(paraguay).toHaveTextContent(
      /Paraguay.*0 g\/kWhOnly 40% of capacity listedFossil plants missingEmber implies more/,
    );
    expect(germany).toHaveTextContent(/Germany.*667 g\/kWh$/);
  });

  test('is marked in the export', async () => {
    const services = await openScreen('Leaderboards', 'Cleanest');

    expect(await exportRows(services)).toMatchObject([
      {
        rank: '1',
        countryCode: 'PRY',
        coveragePct: '40',
        caveats: expect.stringContaining('450 kt'),
      },
      { rank: '2', countryCode: 'DEU', annualCo2T: '4380000', transitionScore: '60', caveats: '' },
    ]);
  });

  test('is marked on its page', async () => {
    await openScreen('Leaderboards', 'Cleanest', /Paraguay/);

    expect(screen.getByText(/figures imply 450 kt/)).toBeVisible();
  });
});

describe('the Country page', () => {
  test('labels shares of capacity and of generation separately', async () => {
    await openScreen('Leaderboards', 'Most polluting', /Germany/);

    expectText('fact:Renewable share of capacity', /50%/);
    expectText('fact:Renewable share of generation', /25%.*2024/);
    expectText('fact:National capacity covered', /80%/);
  });

  test('shows the transition score', async () => {
    await openScreen('Leaderboards', 'Most polluting', /Germany/);

    expectText('figure:Transition score', /^60\.0/);
  });

  test('shows the coal panel', async () => {
    await openScreen('Leaderboards', 'Most polluting', /Germany/);

    expectText('fact:Retiring within 5 years', /500 MW/);
    expectText('fact:Phase-out year', /2038.*Global Energy Monitor/);
  });

  test('says when no plant has a commission year', async () => {
    await openScreen('Leaderboards', 'Cleanest', /Paraguay/);

    expectText('score:newRenewable', /No listed plant is dated 2018 or later/);
    expect(screen.getByText(/^400 MW has no commission year/)).toBeVisible();
  });

  test.each([
    [/Germany/, 1],
    [/Paraguay/, 0],
  ])('of %s has %i links to a live grid', async (countryName, linkCount) => {
    await openScreen('Leaderboards', 'Cleanest', countryName);

    expect(screen.queryAllByLabelText('Live grid')).toHaveLength(linkCount);
  });

  test('opens Retiring Soon for its own plants', async () => {
    await openScreen('Leaderboards', 'Most polluting', /Germany/, 'Retiring Soon');

    expectText('plant-row', /Lignite.*200 of 1,000 MW due in 2022, 500 by 2032/);
  });
});

describe('the transition ranking', () => {
  test('keeps the rank of a searched country', async () => {
    await openScreen('Stats', 'Transition');

    fireEvent.changeText(screen.getByPlaceholderText('Find a country'), 'germ');

    expectText('country-row', /^2Germany/);
  });

  test('expands a score into its three parts', async () => {
    await openScreen('Stats', 'Transition', 'Score of Germany: 60.0');

    expectText('score:renewable', /25\.0of 50/);
    expectText('score:notCoal', /15\.0of 30/);
    expectText('score:newRenewable', /since 2018.*20\.0of 20/);
  });

  test('is recomputed when the year changes while it is open', async () => {
    await advanceToYear(await openScreen('Stats', 'Transition'), 2028);

    expect(screen.getByLabelText('Score of Germany: 40.0')).toBeVisible();
  });
});

describe('the coal phase-out', () => {
  test('shows announced and estimated closures', async () => {
    await openScreen('Stats', 'Transition', 'Coal phase-out');

    expectText('fact:Announced closures', /300 MW2027 to 2032/);
    expectText('country-row', /Germany.*500 MW retiring within 5 years.*1,000 MW/);
  });

  test('exports a row for each country that has or had coal', async () => {
    const services = await openScreen('Stats', 'Transition', 'Coal phase-out');

    expect(await exportRows(services)).toMatchObject([
      { countryCode: 'DEU', retiringMw: '500', announcedPassedMw: '200', phaseOutYear: '2038' },
      { countryCode: 'POL', operatingMw: '0', lastClosedYear: '2024' },
    ]);
  });

  test('links to a country that has closed its last plant', async () => {
    await openScreen('Stats', 'Transition', 'Coal phase-out', 'Poland · 2024');

    expect(screen.getByText(/No plant in Poland is listed as operating/)).toBeVisible();
    expect(screen.queryByTestId('figure:Transition score')).toBeNull();
  });
});

describe('Retiring Soon', () => {
  test('drops a plant when the year changes while it is open', async () => {
    const services = await openScreen('Stats', 'Retiring Soon');
    expectText('retirement-summary', /^2Plants599 MW/);

    await advanceToYear(services, 2028);

    expectText('retirement-summary', /^1Plant399 MW.*Includes 300 MW.*Leaves out 200 MW/);
  });

  test.each([
    ['All fuels', 'Gas', /^1Plant99 MW/],
    ['All countries', 'Germany', /^1Plant500 MW/],
  ])('narrows "%s" to %s', async (chipName, choice, expectedSummary) => {
    await openScreen('Stats', 'Retiring Soon', chipName, choice, 'Done');

    expectText('retirement-summary', expectedSummary);
  });

  test('shows an empty state when no plant matches', async () => {
    await openScreen('Stats', 'Retiring Soon', 'All fuels', 'Nuclear', 'Done');

    expect(screen.getByText('No plant is near its typical life')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

describe('an announced closure', () => {
  test('names its units', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Announced', 'Hide Date passed');

    expectText('plant-row', /2030in 3 years300 of 1,000 MW: B$/);
  });

  test('says when its date has passed', async () => {
    await openScreen('Stats', 'Retiring Soon', 'Announced', 'Hide Upcoming');

    expectText('plant-row', /200 of 1,000 MW: ADate passed/);
  });

  test('is exported with its year and MW', async () => {
    const services = await openScreen('Stats', 'Retiring Soon', 'Announced');

    expect(await exportRows(services)).toMatchObject([
      { name: 'Lignite', retirementYear: '2030', yearsRemaining: '3', retiringMw: '300' },
      { name: 'Lignite', retirementYear: '2025', yearsRemaining: '-2', retiringMw: '200' },
    ]);
  });
});
