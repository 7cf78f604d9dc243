import { useServices } from '../../../services/Services';
import { useToast } from './Toast';

/** Opens a web page in the browser. URLs come from the data, so no other scheme is followed. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { openUrl, logger } = useServices();
  const toast = useToast();
  return async (url) => {
    try {
      if (!/^https?:\/\//.test(url)) throw new Error('The scheme is not http or https');
      await openUrl(url);
    } catch (error) {
      logger.logError(`Opening ${url}`, error);
      toast(`Could not open ${url}`);
    }
  };
}
