import { useEffect, useEffectEvent, useRef } from 'react';
import { PixelRatio } from 'react-native';
import type { Camera } from '../../../domain/map/markers';
import { encodeScene, type Insets, type PageEvent, type Scene } from '../../../map-page/protocol';
import type { MapViewProps } from './MapView';

const NO_INSETS: Insets = { top: 0, bottom: 0 };

/** A page whose script does not run cannot say so. */
const LOAD_TIMEOUT_MS = 30_000;

/**
 * Keeps the map page in step with the props, whatever hosts it. `post` sends the page a message,
 * and the result takes the page's messages. A page that loads again is given its scene again.
 */
export function usePageBridge(
  props: MapViewProps,
  post: (message: string) => void,
): (message: string) => void {
  const { palette, insets = NO_INSETS, markers, selection, areas = null, target } = props;
  const pixelRatio = PixelRatio.get();
  const scene: Scene = { pixelRatio, palette, insets, markers, selection, areas, target };
  const sent = useRef<Scene | null>(null);
  /** Where the user has taken the map since its last target. */
  const camera = useRef<Camera | null>(null);

  const checkLoaded = useEffectEvent(() => {
    if (!sent.current) props.onError?.('The map page did not load');
  });
  useEffect(() => {
    const timer = setTimeout(() => checkLoaded(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const before = sent.current;
    if (!before) return;
    const changes = Object.entries(scene).filter(
      ([part, value]) => value !== before[part as keyof Scene],
    );
    if (changes.length === 0) return;
    if (target !== before.target) camera.current = null;
    sent.current = scene;
    post(encodeScene(Object.fromEntries(changes)));
  });

  return (message) => {
    const event = JSON.parse(message) as PageEvent;
    switch (event.type) {
      case 'listening':
        sent.current = scene;
        return post(encodeScene({ ...scene, target: camera.current ?? target }));
      case 'ready':
        return props.onReady?.();
      case 'viewport': {
        const { lat, lon, zoom } = event.viewport;
        camera.current = { lat, lon, zoom };
        return props.onViewportChange?.(event.viewport);
      }
      case 'press':
        if (event.marker === null) return props.onBackgroundPress?.();
        return event.marker.kind === 'plant'
          ? props.onMarkerPress?.(event.marker)
          : props.onClusterPress?.(event.marker);
      case 'areaPress':
        return props.onAreaPress?.(event.code);
      case 'error':
        return props.onError?.(event.message);
    }
  };
}
