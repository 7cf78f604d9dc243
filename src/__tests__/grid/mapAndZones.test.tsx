import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import { press } from '../../../test/launchApp';
import { createServicesWithGrids, openLiveGrid, waitForRefresh } from '../../../test/liveGrid';
import { typeText } from '../../../test/userActions';

const USA = createSnapshot('USA');
const CALIFORNIA = createSnapshot('USA/CAL', [{ gas: 400, solar: 600 }]);

describe('the map', () => {
  const GERMANY = createSnapshot('DEU', [{ coal: 900, wind: 100 }, { wind: 1000 }]);
  const POLAND = createSnapshot('POL', [{ coal: 5 }], { until: '2027-06-15T06:00:00Z' });

  beforeEach(async () => {
    await openLiveGrid(createServicesWithGrids(GERMANY, POLAND, USA, CALIFORNIA));
    await press('Show map');
  });

  test('shades by intensity and marks a stale grid', () => {
    expect(screen.getByTestId('area:DEU')).toHaveTextContent('#A6EBC3');
    expect(screen.getByTestId('area:POL')).toHaveTextContent('#70342A, stale');
  });

  test('shades by renewable share in the slider’s hour', async () => {
    await press('Renewable');
    await act(async () => fireEvent(screen.getByLabelText('Hour'), 'valueChange', 22));

    expect(screen.getByTestId('area:DEU')).toHaveTextContent('#F3E3A8');
  });

  test('leads from a tapped state to its zone', async () => {
    fireEvent.press(screen.getByTestId('area:US-CA'));
    expect(screen.getByTestId('selected-area')).toHaveTextContent(
      /180g\/kWhCalifornia60% renewable/,
    );

    await press(/California/);
    await waitForRefresh();

    expect(screen.getByTestId('grid-headline')).toHaveTextContent(/Los Angeles time/);
  });
});

describe('a zone', () => {
  test('opens from the search field', async () => {
    await openLiveGrid(createServicesWithGrids(USA, CALIFORNIA));

    await typeText('Search countries and zones', 'california');
    await act(async () =>
      fireEvent(screen.getByLabelText('Search countries and zones'), 'submitEditing'),
    );
    await waitForRefresh();

    expect(screen.getByText('180 g/kWh')).toBeVisible();
  });

  test('is listed on its country’s screen even if the country has no data', async () => {
    const services = createServicesWithGrids(USA, CALIFORNIA);
    await openLiveGrid(services);
    services.api.snapshots = [CALIFORNIA];

    await press(/United States/);

    expect(await screen.findByText('Live data unavailable, try again')).toBeVisible();
    expect(screen.getByTestId('grid-row')).toHaveTextContent(/^180g\/kWhCalifornia/);
  });

  test('is cached under a file name without a slash', async () => {
    const services = createServicesWithGrids(USA, CALIFORNIA);
    await openLiveGrid(services, 'United States');

    await press(/California/);
    await waitForRefresh();

    expect(await services.files.list()).toContain('grid-USA-CAL.json');
  });
});

describe('a pin', () => {
  test('lists a zone after a restart', async () => {
    const services = createServicesWithGrids(USA, CALIFORNIA);
    const app = await openLiveGrid(services, 'United States');
    await press(/California/);
    await waitForRefresh();

    await press('Pin this grid');
    app.unmount();
    await openLiveGrid(services);

    expect(screen.getByRole('heading', { name: 'Pinned' })).toBeVisible();
    expect(screen.getByText('California')).toBeVisible();
  });

  test('can be removed', async () => {
    const services = createServicesWithGrids(USA);
    await services.localRecords.setItem('pinnedGrid/USA', '2027-06-01T00:00:00.000Z');
    await openLiveGrid(services, 'United States');

    await press('Unpin this grid');
    await press('Back');

    expect(screen.queryByRole('heading', { name: 'Pinned' })).toBeNull();
  });

  test('that cannot be stored is reported and not shown', async () => {
    const services = createServicesWithGrids(USA);
    await openLiveGrid(services, 'United States');
    jest.spyOn(services.localRecords, 'setItem').mockRejectedValue(new Error('Disk full'));

    await press('Pin this grid');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pin this grid' })).toBeVisible();
  });
});
