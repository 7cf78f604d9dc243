import { FUELS, FUEL_PROFILES } from '../../../domain/model/fuels';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds } from '../table/table';
import { repairName } from './names';
import { parseStakes } from './owners';
import {
  capacityMwIn,
  countryIn,
  pointIn,
  sumCapacityByGroup,
  type PlantList,
  type RowResult,
} from './record';

export const WRI_COLUMNS = {
  required: {
    id: ['gppd_idnr'],
    name: ['name'],
    country: ['country'],
    capacityMw: ['capacity_mw'],
    lat: ['latitude'],
    lon: ['longitude'],
    fuel: ['primary_fuel'],
    year: ['commissioning_year'],
    owner: ['owner'],
  },
};

/** WRI writes shares as "A (80%) / B (20%)" or "80% A". */
function inGemStyle(owners: string): string {
  return owners.replace(/\(([\d.]+%)\)( [/Y] )?/g, '[$1];').replace(/^([\d.]+%) (.+)/, '$2 [$1]');
}

/** WRI lists whole plants, all as operating, and names their fuels as we do. */
export async function readWri(file: SourceFile): Promise<PlantList> {
  const fuels = new Map(FUELS.map((fuel) => [FUEL_PROFILES[fuel].label.toLowerCase(), fuel]));
  const rows = await file.readTable(WRI_COLUMNS);
  assertUniqueIds(rows, (row) => row.requiredText('id'));
  const results = rows.map((row): RowResult => {
    const capacityMw = capacityMwIn(row, 'capacityMw');
    if (capacityMw === 0) return { reason: 'no capacity' };
    const point = pointIn(row);
    if (point === null) return { reason: 'no coordinates' };

    const siteId = row.requiredText('id').toUpperCase();
    const fuelName = row.requiredText('fuel');
    return {
      lat: point.lat,
      lon: point.lon,
      idPrefix: 'wri',
      siteId,
      wriIds: [siteId],
      eiaIds: /^USA\d+$/.test(siteId) ? [Number(siteId.slice('USA'.length))] : [],
      plantName: repairName(row.requiredText('name')),
      otherNames: [],
      url: null,
      countryCode: countryIn(row, 'country'),
      regionName: null,
      isLocationApproximate: false,
      fuel: fuels.get(fuelName.toLowerCase()) ?? row.fail(`unknown fuel "${fuelName}"`),
      technologies: [],
      owners: parseStakes(inGemStyle(row.text('owner') ?? '')),
      parents: [],
      name: null,
      capacityMw,
      status: 'operating',
      startYear: row.year('year'),
      retiredYear: null,
      announcedYear: null,
    };
  });
  const capacities = sumCapacityByGroup(results, (unit) => unit.status);
  return { results, totals: { rows: rows.length, ...capacities } };
}
