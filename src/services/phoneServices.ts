import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { createHttpApi } from './api/httpApi';
import { pickPhoneDocument } from './documents/phoneDocuments';
import { createFileRecords } from './files/fileRecords';
import { createPhoneFiles } from './files/phoneFiles';
import { createLogger } from './log/logger';
import { createWebViewMap } from './map/WebViewMap';
import type { Services } from './Services';
import { phoneSharing } from './sharing/phoneSharing';

export function createPhoneServices(apiUrl: string, mapPageHtml: string): Services {
  const files = createPhoneFiles();
  const now = (): Date => new Date();
  return {
    api: createHttpApi(apiUrl, files),
    files,
    records: AsyncStorage,
    localRecords: createFileRecords(files),
    sharing: phoneSharing,
    MapView: createWebViewMap(mapPageHtml),
    logger: createLogger(files, now),
    pickDocument: pickPhoneDocument,
    openUrl: (url) => Linking.openURL(url),
    linkPrefix: 'wattglobe://',
    copyText: setStringAsync,
    now,
  };
}
