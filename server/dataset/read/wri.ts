import { FUELS, FUEL_PROFILES } from '../../../domain/model/fuels';
import { parseStakes } from './owners';
import { capacityMwIn, countryIn, pointIn, type RowResult } from './record';
import type { TableReader } from './table';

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
export async function readWri(read: TableReader): Promise<RowResult[]> {
  const fuels = new Map(FUELS.map((fuel) => [FUEL_PROFILES[fuel].label.toLowerCase(), fuel]));
  return (await read(WRI_COLUMNS)).map((row): RowResult => {
    const capacityMw = capacityMwIn(row, 'capacityMw');
    if (capacityMw === 0) return { reason: 'no capacity' };
    const point = pointIn(row);
    if (point === null) return { reason: 'no coordinates' };

    const siteId = row.requiredText('id').toUpperCase();
    const fuelName = row.requiredText('fuel');
    return {
      ...point,
      siteId,
      wriIds: [siteId],
      plantName: row.requiredText('name'),
      otherNames: [],
      url: null,
      countryCode: countryIn(row, 'country'),
      fuel: fuels.get(fuelName.toLowerCase()) ?? row.fail(`unknown fuel "${fuelName}"`),
      technology: null,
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
}
