import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapView } from './MapView';
import { usePageBridge } from './usePageBridge';

/** The page's worker needs an origin. This one is reserved, so it can never be reached. */
const BASE_URL = 'https://map.wattglobe.invalid/';

/** The WebView hands any address outside this list to the system's browser, so all are on it. */
const EVERY_ORIGIN = ['*'];

/** A page that dies this often without drawing once would go on dying. */
const MOST_FAILED_STARTS = 3;

/** The phone's map: the page in a WebView that can go nowhere else. */
export function createWebViewMap(html: string): MapView {
  const source = { html, baseUrl: BASE_URL };

  return function WebViewMap(props) {
    const webView = useRef<WebView>(null);
    const [generation, setGeneration] = useState(0);
    const deaths = useRef(0);

    function onReady(): void {
      deaths.current = 0;
      props.onReady?.();
    }
    const receive = usePageBridge({ ...props, onReady }, (message) =>
      webView.current?.postMessage(message),
    );

    /** A WebView whose process the system has ended cannot be used again on Android. */
    function replace(): void {
      if (++deaths.current > MOST_FAILED_STARTS)
        props.onError?.('The system keeps closing the map');
      else setGeneration(generation + 1);
    }

    return (
      <WebView
        key={generation}
        ref={webView}
        source={source}
        accessibilityLabel={props.label}
        style={styles.page}
        containerStyle={props.still && styles.still}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
        onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
        onError={({ nativeEvent }) => props.onError?.(nativeEvent.description)}
        onContentProcessDidTerminate={replace}
        onRenderProcessGone={replace}
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        allowsLinkPreview={false}
        textInteractionEnabled={false}
      />
    );
  };
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
  still: { pointerEvents: 'none' },
});
