import { messageOf } from '../../domain/util/errors';
import { decodeScene, type PageEvent, type Scene } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function tellApp(event: PageEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

export function tellError(error: unknown): void {
  tellApp({ type: 'error', message: messageOf(error) });
}

export function listenToApp(onChange: (change: Partial<Scene>) => void): void {
  // Android's messages are aimed at `document` and iOS's at `window`. Capturing sees both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => onChange(decodeScene(data)),
    { capture: true },
  );
  tellApp({ type: 'listening' });
}
