import type { ServerResponse } from 'node:http';
import { act, screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import { launchApp, press } from '../../../test/launchApp';
import { openLiveGrid, createServicesWithGrids } from '../../../test/liveGrid';
import { serveOnLoopback } from '../../../test/loopback';
import { createHttpApi } from '../../services/api/httpApi';

const FAULTS: Record<string, [cause: RegExp, respond: (response: ServerResponse) => void]> = {
  'a refusal': [/no connection/, () => {}],
  'a 500': [/server has a problem/, (response) => response.writeHead(500).end()],
  'a 503 from a proxy': [/server has a problem/, (response) => response.writeHead(503).end('Busy')],
  'a 404 from a proxy': [/server has a problem/, (response) => response.writeHead(404).end()],
  GRID_NO_DATA_YET: [
    /no figures for this grid yet/,
    (response) => response.writeHead(503).end('{"code":"GRID_NO_DATA_YET"}'),
  ],
  'a truncated body': [
    /connection broke/,
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).end('{"coun'),
  ],
  'a hang': [/took too long/, () => {}],
  'a captive portal': [/sign in first/, (response) => response.end('<html>Free Wi-Fi</html>')],
};

let server: Awaited<ReturnType<typeof serveOnLoopback>>;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

test.each(Object.keys(FAULTS))(
  'after %s, a grid seen before is stale and any other is unavailable',
  async (fault) => {
    const [cause, respond] = FAULTS[fault];
    const services = createServicesWithGrids(createSnapshot('DEU'), createSnapshot('POL'));
    (await openLiveGrid(services, 'Germany')).unmount();

    server = await serveOnLoopback((_, response) => respond(response));
    if (fault === 'a refusal') await server.close();
    await launchApp({ ...services, api: createHttpApi(server.origin, services.files) });
    async function openScreen(name: RegExp) {
      await press(name);
      if (fault === 'a hang') await act(() => jest.advanceTimersByTimeAsync(10_000));
      expect(await screen.findByText(cause)).toBeVisible();
    }

    await openScreen(/Live Grid/);
    expect(screen.getAllByText('Stale: refresh failed')).toHaveLength(2);

    await openScreen(/Germany/);
    expect(screen.getByTestId('grid-headline')).toHaveTextContent(/300 g.*Stale: refresh failed/);

    await press('Back');
    await openScreen(/Poland/);
    expect(screen.getByText('Live data unavailable, try again')).toBeVisible();
  },
);
