import {
  CAPACITY_FACTOR_BASES,
  CO2_BASES,
  EMISSION_FACTOR_BASES,
  type Co2Basis,
  type Provenance,
} from '../model/factors';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import type { DatasetFile, StoredProvenance } from './format';

// A later dataset may use values that this version does not know. Each decodes to a fallback.

function decodeKey<Key extends string>(
  table: Record<Key, unknown>,
  name: string,
  fallback: NoInfer<Key>,
): Key {
  return (Object.keys(table) as Key[]).find((key) => key === name) ?? fallback;
}

/** An unknown basis decodes to `estimated`, the weakest claim. */
export function decodeCo2Basis(name: string): Co2Basis {
  return decodeKey(CO2_BASES, name, 'estimated');
}

export function decodeProvenance(stored: StoredProvenance): Provenance {
  return {
    ...stored,
    capacityFactorBasis: decodeKey(CAPACITY_FACTOR_BASES, stored.capacityFactorBasis, 'other'),
    emissionFactorBasis: decodeKey(EMISSION_FACTOR_BASES, stored.emissionFactorBasis, 'other'),
    co2Basis: decodeCo2Basis(stored.co2Basis),
  };
}

function reindexColumn(
  column: readonly number[],
  storedNames: readonly string[],
  knownNames: readonly string[],
): number[] {
  const indexes = storedNames.map((name) =>
    knownNames.indexOf(knownNames.includes(name) ? name : 'other'),
  );
  return column.map((storedIndex) => indexes[storedIndex]);
}

/** Returns the tables of `file` whose fuel and status columns index `FUELS` and `STATUSES`. */
export function decodeEnumerations(file: DatasetFile): Pick<DatasetFile, 'kinds' | 'units'> {
  const { enumerations, kinds, units } = file;
  return {
    kinds: {
      ...kinds,
      fuel: reindexColumn(kinds.fuel, enumerations.fuel, FUELS),
      status: reindexColumn(kinds.status, enumerations.status, STATUSES),
    },
    units: { ...units, status: reindexColumn(units.status, enumerations.status, STATUSES) },
  };
}
