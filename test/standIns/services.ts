import type { DatasetContent } from '../../domain/dataset/content';
import type { Plant } from '../../domain/model/plant';
import { createLogger } from '../../src/services/log/logger';
import type { Services } from '../../src/services/Services';
import { createDatasetContent } from '../fixtures/plants';
import { ListMapView } from './ListMapView';
import { memoryFiles, memoryRecords } from './memoryStores';
import { createMockSharing } from './mockSharing';
import { StandInApi } from './StandInApi';

export const TEST_NOW = '2027-06-15T12:00:00Z';

/** A fresh install on a phone whose server has these plants. Its functions and `sharing` are Jest mocks. */
export function standInServices(plants: Plant[], content: Partial<DatasetContent> = {}) {
  const files = memoryFiles();
  const now = jest.fn(() => new Date(TEST_NOW));
  return {
    api: new StandInApi(files, createDatasetContent(plants, content)),
    files,
    records: memoryRecords(),
    localRecords: memoryRecords(),
    sharing: createMockSharing(),
    MapView: ListMapView,
    logger: createLogger(memoryFiles(), now),
    pickDocument: jest.fn().mockResolvedValue(null),
    openUrl: jest.fn().mockResolvedValue(undefined),
    linkPrefix: 'wattglobe://',
    copyText: jest.fn().mockResolvedValue(undefined),
    now,
  } satisfies Services;
}
