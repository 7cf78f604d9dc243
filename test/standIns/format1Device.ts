import { md5Of } from '../../server/dataset/pack';
import FORMAT_1_RECORDS from '../fixtures/savedFormat1.json';
import { TEST_NOW, type standInServices } from './services';

/** Stores `plantFileText` and the saved items on the device as release 1.0.0 did. */
export function storeFormat1Data(
  { files, records }: Pick<ReturnType<typeof standInServices>, 'files' | 'records'>,
  plantFileText: string,
) {
  const md5 = md5Of(plantFileText);
  files.texts.set(`plants-${md5}.json`, plantFileText);
  records.texts.set(
    'dataset',
    JSON.stringify({ md5, downloadedAt: TEST_NOW, checkedAt: TEST_NOW }),
  );
  for (const [key, record] of Object.entries(FORMAT_1_RECORDS)) {
    records.texts.set(key, JSON.stringify(record));
  }
}
