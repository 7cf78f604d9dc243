import './nativeModules';
import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Plant } from '../../domain/model/plant';
import { packDataset } from '../../server/dataset/pack';
import { createPhoneServices } from '../../src/services/phoneServices';
import { createDatasetContent } from '../fixtures/plants';
import { launchApp, startApp } from '../launchApp';
import { serveOnLoopback } from '../loopback';
import { TEST_NOW } from '../standIns/services';

type Route = (response: ServerResponse) => void;

export function createJsonRoute(body: unknown): Route {
  return (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Gives each test a new phone with the real services, and a loopback server that has `plants`. */
export function setUpPhone(plants: Plant[]) {
  const { meta, text } = packDataset(createDatasetContent(plants));
  const gzippedPlants = gzipSync(text);
  const routes = new Map<string, Route>();
  let server: Awaited<ReturnType<typeof serveOnLoopback>>;

  beforeEach(async () => {
    await AsyncStorage.clear();
    routes.clear();
    routes.set('/dataset/meta', createJsonRoute(meta));
    routes.set('/dataset/plants', (response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzippedPlants),
    );
    server = await serveOnLoopback(({ url }, response) => {
      const route = routes.get(url.split('?')[0]);
      if (route) route(response);
      else response.destroy();
    });
  });
  afterEach(() => server.close());

  const createServices = () => ({
    ...createPhoneServices(server.origin, '<p>Map page</p>'),
    now: () => new Date(TEST_NOW),
  });
  return {
    /** By path. A request for any other path loses its connection. */
    routes,
    gzippedPlants,
    listBackedUpKeys: () => AsyncStorage.getAllKeys(),
    startApp: () => startApp(createServices()),
    launchApp: () => launchApp(createServices()),
  };
}
