import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { oncePer } from '../../domain/util/memo';
import type { Api } from './api/Api';
import type { DocumentPicker } from './documents/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { Logger } from './log/logger';
import type { MapView } from './map/MapView';
import type { Sharing } from './sharing/Sharing';

/** Small texts by key. Each write lands whole or not at all. */
export type RecordStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

/** All that the app needs from the world outside it. An entry point builds these and hands them in. */
export interface Services {
  api: Api;
  files: FileStore;
  records: RecordStore;
  sharing: Sharing;
  logger: Logger;
  MapView: MapView;
  pickDocument: DocumentPicker;
  /** Opens `url` outside the app. Rejects if nothing on the device can. */
  openUrl(url: string): Promise<unknown>;
  /** What precedes the path in a link to a screen, such as "wattglobe://". In lower case. */
  linkPrefix: string;
  copyText(text: string): Promise<unknown>;
  now(): Date;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('Services are only available inside <App>');
  return services;
}

/** Makes a hook for something that each running app has one of, such as a store. */
export function perApp<Value>(create: (services: Services) => Value): () => Value {
  const valueFor = oncePer(create);
  return function usePerApp() {
    return valueFor(useServices());
  };
}
