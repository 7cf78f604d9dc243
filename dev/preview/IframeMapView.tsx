import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapView } from '../../src/services/map/MapView';
import { usePageBridge } from '../../src/services/map/usePageBridge';

/** The preview's map: the phone's page in an iframe, since react-native-webview has no web version. */
export function createIframeMap(html: string): MapView {
  return function IframeMapView(props) {
    const frame = useRef<HTMLIFrameElement>(null);
    const receive = usePageBridge(props, (message) =>
      frame.current?.contentWindow?.postMessage(message, '*'),
    );
    const onMessage = useEffectEvent((event: MessageEvent<string>) => {
      if (event.source === frame.current?.contentWindow) receive(event.data);
    });

    useEffect(() => {
      const listener = (event: MessageEvent<string>): void => onMessage(event);
      window.addEventListener('message', listener);
      return () => window.removeEventListener('message', listener);
    }, []);

    return (
      <iframe
        ref={frame}
        title={props.label}
        inert={props.still}
        srcDoc={html}
        // Chromium runs a sandboxed frame in its own process, as a phone does a WebView.
        sandbox="allow-scripts"
        // A frame whose colour scheme differs from its page's is opaque until the map is drawn.
        style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' }}
      />
    );
  };
}
