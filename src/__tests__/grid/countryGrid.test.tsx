import { screen } from '@testing-library/react-native';
import { createSnapshot, repeatForDay } from '../../../test/fixtures/grid';
import { press } from '../../../test/launchApp';
import { createServicesWithGrids, openLiveGrid } from '../../../test/liveGrid';

/** From 12:00 UTC. Its last three hours have no CO₂. */
const DAY = [...Array(21).fill({ coal: 400, wind: 600 }), ...Array(3).fill({ wind: 1000 })];
const WEEK = createSnapshot('DEU', Array(7).fill(DAY).flat());
const SIMULATED = createSnapshot('DEU', repeatForDay({ coal: 300, gas: 200, wind: 500 }), {
  notice: 'Simulated',
});

test.each([
  ['renewable_share_of_load', 'Most renewable hours ahead', /^15 Jun, 15:00–18:00110% on average/],
  ['carbon_intensity', 'Lowest-carbon hours ahead', /^15 Jun, 14:00–17:0080 g\/kWh on average/],
] as const)('a forecast of %s is named "%s"', async (measure, title, expectedWindow) => {
  const points = [30, 100, 110, 120].map((value, index) => ({
    period: `2027-06-15T${12 + index}:00:00Z`,
    value,
  }));
  const publisher = { source: 'Test Forecaster', credit: 'Invented', fetchedAt: WEEK.fetchedAt };
  const forecast = { ...publisher, measure, stepMinutes: 60, points };

  await openLiveGrid(createServicesWithGrids({ ...WEEK, forecast }), 'Germany');

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.getByTestId('best-window')).toHaveTextContent(expectedWindow);
});

test('without a forecast, the usually cleanest hours are said to be history', async () => {
  await openLiveGrid(createServicesWithGrids(WEEK), 'Germany');

  expect(screen.getByText('From 7 days of history. Not a forecast.')).toBeVisible();
  expect(screen.getByTestId('usual-hours')).toHaveTextContent(/^11:00–14:00.*against 350 g\/kWh/);
});

test('the chart shows a week of intensity', async () => {
  await openLiveGrid(createServicesWithGrids(WEEK), 'Germany');

  await press('7 days');
  await press('Intensity');

  const name = /^Carbon intensity over 7 days.* to 400 g\/kWh \(8 Jun, 14:00–15:00\)/;
  expect(screen.getByRole('adjustable', { name })).toBeVisible();
});

test('the intensity opens its emission factors and source', async () => {
  await openLiveGrid(createServicesWithGrids(SIMULATED), 'Germany');

  await press(/Carbon intensity/);

  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(
    /Coal: 1,000 g\/kWh Gas: 450 g\/kWh.*Test Operator/,
  );
});

describe('a simulated feed stays labelled', () => {
  test('in a citation', async () => {
    const services = createServicesWithGrids(SIMULATED);
    await openLiveGrid(services, 'Germany');

    await press(/Carbon intensity/);
    await press('Copy citation');

    expect(services.copyText).toHaveBeenCalledWith(
      expect.stringContaining(
        'Germany (Simulated). Hour from 2027-06-15 11:00 UTC. Carbon intensity: 390 g/kWh (Estimated).',
      ),
    );
  });

  test('on a chart’s image', async () => {
    await openLiveGrid(createServicesWithGrids(SIMULATED), 'Germany');

    await press('Share chart: 24-hour mix');

    expect(screen.getByTestId('summary-card')).toHaveTextContent(/Germany \(Simulated\)/);
  });

  test('on a ranking’s image', async () => {
    await openLiveGrid(createServicesWithGrids(SIMULATED));

    await press('Cleanest');
    await press('Share ranking');

    expect(screen.getByTestId('summary-card')).toHaveTextContent(
      /^Cleanest live grids \(Simulated\).*1Germany390 g\/kWh.*Test Operator \(Invented for tests\)/,
    );
  });
});
