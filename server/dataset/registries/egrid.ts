import { burnsFuel, type Fuel } from '../../../domain/model/fuels';
import type { Point } from '../geo/countries';
import { assertUniqueIds } from '../table/table';
import type { Facility, Registry } from './registry';

const REPORTED_YEAR = 2023;
const T_PER_SHORT_TON = 0.90718474;

const COLUMNS = {
  required: {
    eiaId: ['orispl'],
    generationMwh: ['net_gen_mwh'],
    co2ShortTons: ['co2_tons'],
  },
};

/** A plant of another list, which describes an EIA id. */
export interface EiaSite extends Point {
  eiaIds: number[];
  plantName: string;
  fuel: Fuel;
  capacityMw: number;
}

/** The US EPA's eGRID. Its file has only ids and figures, so `sites` supply the rest. */
export function createEgridRegistry(sites: readonly EiaSite[]): Registry {
  const siteByEiaId = new Map(sites.map((site) => [site.eiaIds[0], site]));
  return {
    id: 'egrid',
    basis: 'reported',
    async readFacilities(file) {
      const rows = await file.readTable(COLUMNS);
      assertUniqueIds(rows, (row) => row.requiredText('eiaId'));
      return rows.map((row) => {
        const eiaId = row.requiredNumber('eiaId');
        const generationMwh = row.number('generationMwh') ?? 0;
        const co2T = Math.round((row.number('co2ShortTons', 0) ?? 0) * T_PER_SHORT_TON);
        const site = siteByEiaId.get(eiaId);
        return {
          id: String(eiaId),
          name: '',
          countryCode: 'USA',
          figures: [{ year: REPORTED_YEAR, co2T, generationMwh }],
          isPowerSector: true,
          eiaId,
          ...(site && describeSite(site)),
        };
      });
    },
  };
}

function describeSite({ plantName, lat, lon, fuel, capacityMw }: EiaSite): Partial<Facility> {
  return {
    name: plantName,
    position: { lat, lon, isGeocoded: false },
    // `fuel` is only the primary one, and a report covers every fuel that the site burns.
    fuels: burnsFuel(fuel) ? undefined : [fuel],
    capacityMw,
  };
}
