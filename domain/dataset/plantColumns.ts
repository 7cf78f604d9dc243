import { OPERATING } from '../model/status';
import { compactColumn } from './columns';
import type { DatasetFile, KindRow, PlantRow } from './format';

/** A number for each plant, by row. Coordinates are absolute, and each kind is written out. */
export type PlantColumns = Record<
  keyof PlantRow | keyof Omit<KindRow, 'secondCountry' | 'source'> | 'operatingMw',
  ArrayLike<number>
>;

/** On Hermes, typed arrays take a third of the memory of plain ones and are quicker to read. */
export function openPlantColumns(
  plants: DatasetFile['plants'],
  kinds: DatasetFile['kinds'],
): PlantColumns {
  const kind = compactColumn(plants.kind);
  const capacityMw = new Float64Array(plants.capacityMw);
  return {
    latSteps: accumulate(plants.latSteps),
    lonSteps: accumulate(plants.lonSteps),
    capacityMw,
    commissionYear: new Uint16Array(plants.commissionYear),
    ownership: compactColumn(plants.ownership),
    factors: compactColumn(plants.factors),
    region: new Int32Array(plants.region),
    technologySet: new Uint16Array(plants.technologySet),
    isLocationApproximate: new Uint8Array(plants.isLocationApproximate),
    kind,
    ...expandKinds(kinds, kind, capacityMw),
  };
}

/** Undoes `toDifferences`. */
function accumulate(differences: readonly number[]): Int32Array {
  const values = new Int32Array(differences.length);
  for (let row = 0, sum = 0, count = values.length; row < count; row++) {
    values[row] = sum += differences[row];
  }
  return values;
}

/** Copies the fields of each row's kind into columns indexed by row. */
function expandKinds(
  kinds: DatasetFile['kinds'],
  kindByRow: ArrayLike<number>,
  capacityMw: Float64Array,
): Omit<PlantColumns, keyof PlantRow> {
  const rowCount = kindByRow.length;
  const fuelByRow = new Uint8Array(rowCount);
  const statusByRow = new Uint8Array(rowCount);
  const countryByRow = new Uint16Array(rowCount);
  const continentByRow = new Uint8Array(rowCount);
  const operatingMw = new Float64Array(rowCount);
  const { fuel, status, country, continent } = kinds;
  for (let row = 0; row < rowCount; row++) {
    const kind = kindByRow[row];
    fuelByRow[row] = fuel[kind];
    statusByRow[row] = status[kind];
    countryByRow[row] = country[kind];
    continentByRow[row] = continent[kind];
    if (status[kind] === OPERATING) operatingMw[row] = capacityMw[row];
  }
  return {
    fuel: fuelByRow,
    status: statusByRow,
    country: countryByRow,
    continent: continentByRow,
    operatingMw,
  };
}
