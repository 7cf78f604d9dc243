import type { DatasetFile, KindRow, PlantRow } from './format';

/** A number for each plant, by row. Coordinates are absolute, and each kind is written out. */
export type PlantColumns = Record<
  keyof PlantRow | keyof Omit<KindRow, 'secondCountry' | 'source'>,
  ArrayLike<number>
>;

/** On Hermes, typed arrays take a third of the memory of plain ones and are quicker to read. */
export function openPlantColumns({ plants, kinds }: DatasetFile): PlantColumns {
  const count = plants.kind.length;
  if (Object.values(plants).some((column) => column.length !== count)) {
    throw new Error('The columns of the plant file differ in length');
  }
  const kind = new Uint32Array(plants.kind);
  return {
    latSteps: accumulate(plants.latSteps),
    lonSteps: accumulate(plants.lonSteps),
    capacityMw: new Float64Array(plants.capacityMw),
    commissionYear: new Uint16Array(plants.commissionYear),
    ownership: new Uint32Array(plants.ownership),
    kind,
    ...expandKinds(kinds, kind),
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
  kindByRow: Uint32Array,
): Omit<PlantColumns, keyof PlantRow> {
  const rowCount = kindByRow.length;
  const fuelByRow = new Uint8Array(rowCount);
  const statusByRow = new Uint8Array(rowCount);
  const countryByRow = new Uint16Array(rowCount);
  const continentByRow = new Uint8Array(rowCount);
  const factorsByRow = new Uint32Array(rowCount);
  const { fuel, status, country, continent, factors } = kinds;
  for (let row = 0; row < rowCount; row++) {
    const kind = kindByRow[row];
    fuelByRow[row] = fuel[kind];
    statusByRow[row] = status[kind];
    countryByRow[row] = country[kind];
    continentByRow[row] = continent[kind];
    factorsByRow[row] = factors[kind];
  }
  return {
    fuel: fuelByRow,
    status: statusByRow,
    country: countryByRow,
    continent: continentByRow,
    factors: factorsByRow,
  };
}
