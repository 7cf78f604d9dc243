import { useState } from 'react';
import { useServices } from '../Services';

interface MapPhase {
  phase: 'loading' | 'ready' | 'failed';
  onReady(): void;
  onError(cause: string): void;
  retry(): void;
}

/** Tracks whether a map has drawn. Pass it `onReady` and `onError`. */
export function useMapPhase(): MapPhase {
  const { logger } = useServices();
  const [phase, setPhase] = useState<MapPhase['phase']>('loading');
  return {
    phase,
    onReady: () => setPhase((current) => (current === 'failed' ? current : 'ready')),
    onError(cause) {
      logger.logError('Drawing the map', cause);
      setPhase('failed');
    },
    retry: () => setPhase('loading'),
  };
}
