import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/Services';
import { useSessionStorage, type StoredSession } from '../../services/sessionStorage';
import { extractPath } from './pathSyntax';

/** What decides the first screen. */
export interface Launch extends StoredSession {
  linkPath: string | null;
}

/**
 * Null until the launch URL and the stored session are read. Call it above `DatasetGate`, so that
 * a link which arrives during the first download is kept until the navigator mounts.
 */
export function useLaunch(): Launch | null {
  const { linkPrefix, logger } = useServices();
  const storage = useSessionStorage();
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [latestPath, setLatestPath] = useState<string | null>(null);

  useEffect(() => {
    async function readInitialPath(): Promise<string | null> {
      try {
        return extractPath((await Linking.getInitialURL()) ?? '', linkPrefix);
      } catch (error) {
        logger.logError('Reading the launch URL', error);
        return null;
      }
    }

    void Promise.all([storage.load(), readInitialPath()]).then(([session, linkPath]) =>
      setLaunch({ ...session, linkPath }),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setLatestPath((path) => extractPath(url, linkPrefix) ?? path),
    );
    return () => subscription.remove();
  }, [linkPrefix, logger, storage]);

  return launch && { ...launch, linkPath: latestPath ?? launch.linkPath };
}
