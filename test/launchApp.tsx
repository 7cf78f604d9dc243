import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Starts the app. Started again with the same services, it finds only what it stored. */
export function startApp(services: Services) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  return render(<App services={{ ...services }} />);
}

/** Starts the app on its default view, not the last one, and waits for its tabs. */
export async function launchApp(services: Services) {
  await services.localRecords.removeItem('session/view');
  const app = startApp(services);
  await screen.findByLabelText('Stats');
  await act(async () => {});
  return app;
}

const CONTROL_ROLES = /^(button|tab|radio|checkbox|link|menuitem)$/;

/** Presses the control whose text or label matches `name`, and flushes the resulting updates. */
export async function press(name: string | RegExp, role: string | RegExp = CONTROL_ROLES) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function returnToForeground() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
}

export async function moveToBackground() {
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
}
