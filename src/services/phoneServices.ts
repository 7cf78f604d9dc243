import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHttpApi } from './api/httpApi';
import { createPhoneFiles } from './files/phoneFiles';
import { createWebViewMap } from './map/WebViewMap';
import type { Services } from './Services';
import { phoneSharing } from './sharing/phoneSharing';

export function createPhoneServices(apiUrl: string, mapPageHtml: string): Services {
  const files = createPhoneFiles();
  return {
    api: createHttpApi(apiUrl, files),
    files,
    records: AsyncStorage,
    sharing: phoneSharing,
    MapView: createWebViewMap(mapPageHtml),
    now: () => new Date(),
  };
}
