import { writeSmallSources, type Tables } from '../../../test/fixtures/sourceFiles';
import { tempFolder } from '../../../test/tempFolder';

export function createSmallSources(tables?: Tables) {
  return writeSmallSources(tempFolder(), tables);
}

export async function buildFromTables(tables: Tables) {
  return (await createSmallSources(tables)).build();
}
