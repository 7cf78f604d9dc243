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
    fuel: lookUp(kinds.fuel, kind, new Uint8Array(count)),
    status: lookUp(kinds.status, kind, new Uint8Array(count)),
    country: lookUp(kinds.country, kind, new Uint16Array(count)),
    continent: lookUp(kinds.continent, kind, new Uint8Array(count)),
    factors: lookUp(kinds.factors, kind, new Uint32Array(count)),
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

function lookUp(
  byKind: readonly number[],
  kind: Uint32Array,
  column: Uint8Array | Uint16Array | Uint32Array,
): ArrayLike<number> {
  for (let row = 0, count = kind.length; row < count; row++) column[row] = byKind[kind[row]];
  return column;
}
