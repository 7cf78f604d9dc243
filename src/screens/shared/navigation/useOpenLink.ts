import { Linking } from 'react-native';
import { useToast } from './Toast';

/** Opens a web page in the browser. Addresses come from the data, so no other scheme is followed. */
export function useOpenLink(): (url: string) => void {
  const toast = useToast();
  return (url) => {
    const fail = (): void => toast(`Could not open ${url}`);
    if (/^https?:\/\//.test(url)) Linking.openURL(url).catch(fail);
    else fail();
  };
}
