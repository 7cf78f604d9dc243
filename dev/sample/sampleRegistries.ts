import { climateTrace } from '../../server/dataset/registries/climateTrace';
import { ets } from '../../server/dataset/registries/ets';
import { listFigures, type RegistryData } from '../../server/dataset/registries/registry';
import { readSampleTable } from './readSampleTable';

const YEARS = [2021, 2022, 2023, 2024, 2025];

interface EmissionsRow {
  registryId: string;
  name: string;
  countryCode: string;
  [year: number]: number;
}

export function readSampleRegistries(): RegistryData[] {
  const rows = readSampleTable<EmissionsRow>('emissions.csv');
  return [ets, climateTrace].map((registry) => ({
    registry,
    facilities: rows
      .filter(({ registryId }) => registryId === registry.id)
      .map((row) => ({
        id: row.name,
        name: row.name,
        countryCode: row.countryCode,
        figures: listFigures(
          YEARS,
          YEARS.map((year) => row[year]),
        ),
        isPowerSector: true,
      })),
  }));
}
