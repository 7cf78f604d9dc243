import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/grid/time';
import { useServices } from './Services';

/** Calls the listener whenever the app returns to the foreground, until the result is called. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

function onTimePassing(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS / 4);
  const stop = onForeground(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The year on the device, kept current while the app is open. */
export function useCurrentYear(): number {
  const { now } = useServices();
  return useSyncExternalStore(onTimePassing, () => now().getFullYear());
}

/** The time to the minute, kept current while the app is open. */
export function useNowMs(): number {
  const { now } = useServices();
  return useSyncExternalStore(
    onTimePassing,
    () => Math.floor(now().getTime() / MINUTE_MS) * MINUTE_MS,
  );
}
