import {
  CAPACITY_FACTOR_BASES,
  CO2_BASES,
  EMISSION_FACTOR_BASES,
  type Provenance,
} from '../model/factors';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import { compactColumns, type CompactColumns } from './columns';
import { decodeEnumerations, decodeProvenance } from './enumerations';
import {
  DATASET_FORMAT,
  type DatasetFile,
  type FactorsRow,
  type StakeRow,
  type UnitRow,
} from './format';
import { parseDatasetFile } from './parse';
import { openPlantColumns, type PlantColumns } from './plantColumns';

/**
 * The decoded tables of a plant file. Fuel and status columns index `FUELS` and `STATUSES`. The app
 * caches them as a `Snapshot`, so they must hold only JSON data and typed arrays.
 */
export interface DatasetTables extends Omit<
  DatasetFile,
  'enumerations' | 'plants' | 'factors' | 'units' | 'stakes' | 'provenances'
> {
  /** The format that the file had before migration. */
  storedFormat: number;
  plants: PlantColumns;
  factors: CompactColumns<FactorsRow>;
  units: CompactColumns<UnitRow>;
  stakes: CompactColumns<StakeRow>;
  provenances: Provenance[];
}

/** Decodes the text of a plant file of any released format. */
export function decodeTables(text: string): DatasetTables {
  const { file, storedFormat } = parseDatasetFile(text);
  const { kinds, units } = decodeEnumerations(file);
  return {
    ...file,
    storedFormat,
    kinds,
    plants: openPlantColumns(file.plants, kinds),
    factors: compactColumns(file.factors),
    units: compactColumns(units),
    stakes: compactColumns(file.stakes),
    provenances: file.provenances.map(decodeProvenance),
  };
}

/** Lists the enumerations and plant columns of this app, on which the result of `decodeTables` depends. */
export function describeTableLayout(): unknown[] {
  // Every column of this table exists and is empty, so that no second list of columns is needed.
  const emptyTable = new Proxy({} as DatasetFile['plants'] & DatasetFile['kinds'], {
    get: () => [],
  });
  const plantColumns = Object.entries(openPlantColumns(emptyTable, emptyTable)).map(
    ([name, column]) => `${name}: ${column.constructor.name}`,
  );
  const bases = [CAPACITY_FACTOR_BASES, EMISSION_FACTOR_BASES, CO2_BASES].map(Object.keys);
  return [DATASET_FORMAT, FUELS, STATUSES, bases, plantColumns];
}
