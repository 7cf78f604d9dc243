import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { toListEntry } from '../../../server/grid/snapshot/snapshot';
import { repeatForDay, createSnapshot } from '../../../test/fixtures/grid';
import { press, returnToForeground } from '../../../test/launchApp';
import { openLiveGrid, createServicesWithGrids } from '../../../test/liveGrid';
import { ListScreen } from '../../screens/shared/ui/Screen';

const FRANCE = createSnapshot('FRA', [{ nuclear: 800, hydro: 100, gas: 100 }]);
const GERMANY = createSnapshot('DEU');
const BRITAIN = createSnapshot('GBR', [{ gas: 800, wind: 200 }]);

// The list reuses its rows, so their order in the tree is not their order on the screen.
const getListedNames = () =>
  screen.UNSAFE_getByType(ListScreen).props.data.flatMap(({ entry }) => entry?.countryName ?? []);
const getRow = (name: string) => screen.getByRole('button', { name: new RegExp(name) });

test('a row gives intensity, renewable share, the main fuels and the age of its data', async () => {
  const services = createServicesWithGrids(GERMANY);
  services.now.mockReturnValue(new Date('2027-06-15T12:25:00Z'));
  await openLiveGrid(services);
  for (const text of ['300', '70% renewable', 'Wind 70% · Coal 30%', '25 min ago']) {
    expect(within(getRow('Germany')).getByText(text)).toBeVisible();
  }
});

describe('a list in which Peru has no data', () => {
  beforeEach(async () => {
    const services = createServicesWithGrids();
    const countries = [
      toListEntry('FRA', FRANCE),
      toListEntry('DEU', GERMANY),
      toListEntry('PER', null),
      toListEntry('GBR', BRITAIN),
    ];
    jest
      .spyOn(services.api, 'getGridList')
      .mockResolvedValue({ countries, zones: [], notice: null });
    await openLiveGrid(services);
  });

  test('says so on its row', () => {
    expect(getRow('Peru')).toHaveTextContent(/No data yet$/);
  });

  test.each([
    ['A–Z', ['France', 'Germany', 'Peru', 'United Kingdom']],
    ['Cleanest', ['France', 'Germany', 'United Kingdom', 'Peru']],
    ['Dirtiest', ['United Kingdom', 'Germany', 'France', 'Peru']],
    ['Renewable', ['Germany', 'United Kingdom', 'France', 'Peru']],
  ])('sorts by %s', async (order, expectedNames) => {
    await press(order);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('numbers a ranking, and puts the rest under a heading', async () => {
    await press('Cleanest');

    expect(screen.getByText('3. United Kingdom')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Not ranked' })).toBeVisible();
  });

  test('finds a country by its abbreviation', () => {
    fireEvent.changeText(screen.getByLabelText('Search countries and zones'), ' uk');

    expect(getListedNames()).toEqual(['United Kingdom']);
  });

  test('shows an empty state for a country that is not covered', () => {
    fireEvent.changeText(screen.getByLabelText('Search countries and zones'), 'china');

    expect(screen.getByText('No live grid matches')).toBeVisible();
  });
});

test('late data, unknown fuel and a partial area are marked on their own rows', async () => {
  await openLiveGrid(
    createServicesWithGrids(
      GERMANY,
      BRITAIN,
      createSnapshot('NLD', [{ other: 400, wind: 600 }]),
      createSnapshot('POL', undefined, { until: '2027-06-15T08:00:00Z' }),
      { ...createSnapshot('BRA'), hasLargeUnknownSeries: true },
      { ...createSnapshot('JPN'), regionsLeftOut: ['Hokkaido'] },
    ),
  );
  expect(getRow('Poland')).toHaveTextContent(/4 h ago.*Stale: over 3 hours old/);
  expect(getRow('Netherlands')).toHaveTextContent(/40% unknown fuel/);
  expect(getRow('United Kingdom')).toHaveTextContent(/Great Britain only/);
  expect(getRow('Brazil')).toHaveTextContent(/Output may be missing/);
  expect(getRow('Japan')).toHaveTextContent(/Without Hokkaido/);
  expect(getRow('Germany')).not.toHaveTextContent(/Stale|unknown|only|Without/);
});

test('a simulated feed is labelled on the list and on the country', async () => {
  await openLiveGrid(
    createServicesWithGrids(createSnapshot('DEU', undefined, { notice: 'Simulated' })),
  );
  expect(screen.getByText('Simulated')).toBeVisible();
  await press(/Germany/);
  await screen.findByTestId('grid-headline');
  expect(screen.getByText('Simulated')).toBeVisible();
});

test('a country shows its hour, fuels, cleanest hour, gaps and source', async () => {
  const mixes = [
    ...repeatForDay({ thermal: 6000, hydro: 4000 }).slice(4),
    { hydro: 9000, thermal: 1000 },
  ];
  const last = { thermal: 5000, hydro: 3000, solar: 2000 };
  const india = createSnapshot('IND', [...mixes, null, null, last], {
    caveats: ['No rooftop solar.'],
  });
  await openLiveGrid(createServicesWithGrids(india), 'India');

  expect(screen.getByTestId('grid-headline')).toHaveTextContent(
    /^15 Jun, 16:30–17:30Kolkata time \(UTC\+5:30\).*400 g\/kWh.*50%.*10 GW/,
  );
  expect(screen.getAllByTestId(/^output:/)).toHaveLength(3);
  expect(screen.getByTestId('output:thermal')).toHaveTextContent(/50%5,000 MW/);
  expect(screen.getByText('Cleanest hour: 15 Jun, 13:30–14:30, at 80 g/kWh.')).toBeVisible();
  expect(screen.getByText('No complete data for 2 hours, left blank.')).toBeVisible();
  expect(screen.getByTestId('fact:Generation')).toHaveTextContent(
    /Test OperatorInvented for tests/,
  );
  expect(screen.getByText('No rooftop solar.')).toBeVisible();
});

test.each([
  ['the button', () => press('Refresh')],
  ['a pull', () => act(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh)],
  ['a return to the foreground', returnToForeground],
])('%s brings newer figures, and the list has them on the way back', async (_, refresh) => {
  const services = createServicesWithGrids(GERMANY);
  await openLiveGrid(services, 'Germany');

  services.api.snapshots = [createSnapshot('DEU', [{ coal: 100, wind: 900 }])];
  await refresh();
  expect(await screen.findByText('100 g/kWh')).toBeVisible();

  await press('Back');
  expect(await screen.findByText('Wind 90% · Coal 10%')).toBeVisible();
});

test.each([
  ['grid-list', undefined],
  ['country-grid', 'Germany'],
])('a failed refresh is reported outside the scroll view of %s', async (testId, countryName) => {
  const message = 'Refresh failed. The server has a problem.';
  const services = createServicesWithGrids(GERMANY);
  await openLiveGrid(services, countryName);

  services.api.failure = 'server_error';
  await press('Refresh');

  expect(await screen.findByText(message)).toBeVisible();
  expect(within(screen.getByTestId(testId)).queryByText(message)).toBeNull();
});
