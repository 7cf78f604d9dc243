import type { DatasetContent } from '../../domain/dataset/content';
import type { Plant } from '../../domain/model/plant';
import type { Services } from '../../src/services/Services';
import { contentOf } from '../fixtures/plants';
import { ListMapView } from './ListMapView';
import { memoryFiles, memoryRecords } from './memoryStores';
import { StandInApi } from './StandInApi';

export const TEST_NOW = '2027-06-15T12:00:00Z';

/** A fresh install on a phone whose server has these plants. `now` and `sharing` are Jest mocks. */
export function standInServices(plants: Plant[], content: Partial<DatasetContent> = {}) {
  const files = memoryFiles();
  return {
    api: new StandInApi(files, contentOf(plants, content)),
    files,
    records: memoryRecords(),
    sharing: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareCsv: jest.fn().mockResolvedValue(undefined),
    },
    MapView: ListMapView,
    now: jest.fn(() => new Date(TEST_NOW)),
  } satisfies Services;
}
