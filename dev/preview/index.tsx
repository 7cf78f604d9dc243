import './tabletFlag';
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { mapPageHtml } from '../../map-page/html';
import { App } from '../../src/App';
import { createHttpApi } from '../../src/services/api/httpApi';
import { createLogger } from '../../src/services/log/logger';
import type { Services } from '../../src/services/Services';
import { pickBrowserDocument } from './browserDocuments';
import { createBrowserFiles } from './browserFiles';
import { downloadSharing } from './downloadSharing';
import { createIframeMap } from './IframeMapView';
import { navigatorOverrides } from './navigatorOverrides';
import './escapeAsBack';
import './inertScreens';
import './phoneFrame.css';

const files = createBrowserFiles();
const now = (): Date => new Date();

const services: Services = {
  // A built preview comes from the server itself.
  api: createHttpApi(process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? location.origin, files),
  files,
  records: AsyncStorage,
  localRecords: AsyncStorage,
  sharing: downloadSharing,
  MapView: createIframeMap(mapPageHtml),
  logger: createLogger(files, now),
  pickDocument: pickBrowserDocument,
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  linkPrefix: `${location.origin}/`,
  copyText: (text) => navigator.clipboard.writeText(text),
  now,
};

registerRootComponent(() => <App services={services} navigatorOverrides={navigatorOverrides} />);
