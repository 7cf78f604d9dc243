import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, startApp } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import type { Services } from '../../services/Services';
import { SCATTERED_PLANTS } from '../map/helpers';

const urlListeners = new Set<(event: { url: string }) => void>();

export function createServices() {
  return standInServices(SCATTERED_PLANTS, { renamedIds: { 'old-rhine': 'rhine-coal' } });
}

/** Starts the app as the system does, with the URL that launched it, if any. */
export function startWithUrl(services: Services, url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    const subscription = { remove: () => void urlListeners.delete(listener) };
    return subscription as ReturnType<typeof Linking.addEventListener>;
  });
  startApp(services);
}

export async function launchWithUrl(services: Services, url: string | null = null) {
  startWithUrl(services, url);
  await screen.findByLabelText('Stats', { includeHiddenElements: true });
  await act(async () => {});
}

/** Delivers `url` to the running app. */
export async function receiveUrl(url: string) {
  await act(async () => [...urlListeners].forEach((listener) => listener({ url })));
}

/** Presses "Send link" and returns the URL that reached the share sheet. */
export async function sendLink(services: ReturnType<typeof createServices>): Promise<string> {
  await press('Send link');
  return services.sharing.shareLink.mock.lastCall?.[0];
}
