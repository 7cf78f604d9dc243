import { createContext, useContext } from 'react';
import { oncePer } from '../../domain/util/memo';
import type { Api } from './api/Api';
import type { DocumentPicker } from './documents/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { RecordStore } from './files/RecordStore';
import type { Logger } from './log/logger';
import type { MapView } from './map/MapView';
import type { Sharing } from './sharing/Sharing';

/** All that the app needs from the world outside it. An entry point builds these and hands them in. */
export interface Services {
  api: Api;
  files: FileStore;
  /** Part of the device's backups. Each write is atomic. */
  records: RecordStore;
  /** Excluded from the device's backups. A crash can truncate the value that is being written. */
  localRecords: RecordStore;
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
