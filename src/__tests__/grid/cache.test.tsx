import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import releasedCache from '../../../test/fixtures/gridCacheVersion1.json';
import { launchApp, press } from '../../../test/launchApp';
import { openLiveGrid, createServicesWithGrids } from '../../../test/liveGrid';

const NEWER = createSnapshot('DEU', [{ coal: 100, wind: 900 }]);
const NEVER = new Promise(() => {});

/** A device that has seen Germany at 300 g/kWh, with the app closed since. */
async function createServicesWithCache() {
  const services = createServicesWithGrids(createSnapshot('DEU'));
  (await openLiveGrid(services, 'Germany')).unmount();
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('the list and a snapshot show at once, while the server has yet to answer', async () => {
  const services = await createServicesWithCache();
  services.api.delay = NEVER;
  services.now.mockReturnValue(new Date('2027-06-15T17:00:00Z'));
  await launchApp(services);
  await press('Live Grid');
  await press(/Germany/);

  expect(await screen.findByText('300 g/kWh')).toBeVisible();
  expect(screen.getByText('Stale: over 3 hours old')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeBusy();
});

test('the stale label stays while a retry is under way', async () => {
  const services = await createServicesWithCache();
  services.api.failure = 'unreachable';
  await openLiveGrid(services, 'Germany');

  services.api.delay = NEVER;
  await press('Refresh');
  await screen.findByRole('button', { name: 'Refresh', busy: true });
  expect(screen.getByText('Stale: refresh failed')).toBeVisible();
});

test.each([
  ['truncated', (text: string) => text.slice(0, -20)],
  ['of another shape', () => '{"countryCode":"DEU","points":null}'],
])('a cache that is %s is ignored until the next fetch replaces it', async (_, damage) => {
  const services = await createServicesWithCache();
  const { texts } = services.files;
  texts.forEach((text, name) => name.includes('DEU') && texts.set(name, damage(text)));
  services.api.failure = 'unreachable';
  const damaged = await openLiveGrid(services, 'Germany');
  expect(screen.getByText('Live data unavailable, try again')).toBeVisible();

  services.api.failure = null;
  await press('Retry');
  await screen.findByText('300 g/kWh');
  damaged.unmount();

  services.api.failure = 'unreachable';
  await openLiveGrid(services, 'Germany');
  expect(screen.getByText('300 g/kWh')).toBeVisible();
});

test.each([
  { wholeWrites: 0, kept: '300 g/kWh' },
  { wholeWrites: 1, kept: '100 g/kWh' },
])(
  'a write that fails half-way, after $wholeWrites whole, says so and keeps $kept',
  async (run) => {
    const services = await createServicesWithCache();
    services.api.snapshots = [NEWER];
    const full = await openLiveGrid(services);

    let writes = 0;
    jest.spyOn(services.files, 'writeText').mockImplementation(async (name, text) => {
      const fits = writes++ < run.wholeWrites;
      services.files.texts.set(name, fits ? text : text.slice(0, text.length / 2));
      if (!fits) throw new Error('No space left on device');
    });
    await press(/Germany/);
    expect(await screen.findByText('100 g/kWh')).toBeVisible();
    expect(screen.getByText(/Could not keep these figures/)).toBeVisible();
    expect(screen.queryByText(/Stale/)).toBeNull();
    full.unmount();

    services.api.failure = 'unreachable';
    await openLiveGrid(services, 'Germany');
    expect(screen.getByText(run.kept)).toBeVisible();
  },
);

test('a clock set back neither stops a refresh nor makes late figures look new', async () => {
  const services = createServicesWithGrids(createSnapshot('DEU'));
  await openLiveGrid(services, 'Germany');
  await press('Back');

  const past = new Date('2020-01-01T00:00:00Z');
  services.now.mockReturnValue(past);
  jest.spyOn(Date, 'now').mockImplementation(() => past.getTime() + process.uptime() * 1000);
  services.api.snapshots = [{ ...NEWER, stale: true }];
  await press(/Germany/);

  expect(await screen.findByText('100 g/kWh')).toBeVisible();
  expect(screen.getByText(/ended 1[56] Jun 2027/)).toBeVisible();
  expect(screen.getByText('Stale: over 3 hours old')).toBeVisible();
});

test('the cache of version 1.0.0 opens offline', async () => {
  const services = createServicesWithGrids();
  (await launchApp(services)).unmount();
  for (const [fileName, body] of Object.entries(releasedCache)) {
    services.files.texts.set(fileName, JSON.stringify(body));
  }
  services.api.failure = 'unreachable';

  await openLiveGrid(services, 'Germany');

  expect(screen.getByTestId('grid-headline')).toHaveTextContent(/250 g\/kWh.*75%.*4,000 MW/);
  expect(screen.getByRole('adjustable', { name: /over 24 hours/ })).toHaveAccessibilityValue({
    text: '15 Jun, 12:00–13:00: Coal 1,000 MW, Wind 3,000 MW',
  });
});
