import { wriIdOf } from './record';
import type { TableReader } from './table';

/** The year that eGRID's figures describe. */
export const REPORTED_YEAR = 2023;

const T_PER_SHORT_TON = 0.90718474;

const EGRID_COLUMNS = {
  required: {
    eiaId: ['orispl'],
    generationMwh: ['net_gen_mwh'],
    co2ShortTons: ['co2_tons'],
  },
};

/** What a US site reported for one year. */
export interface SiteReport {
  eiaId: number;
  generationMwh: number;
  /** 0 can mean that none was reported. */
  co2T: number;
}

/** Reports by the id that WRI gives the site. */
export async function readEgrid(read: TableReader): Promise<Map<string, SiteReport>> {
  const reports = (await read(EGRID_COLUMNS)).map((row) => ({
    eiaId: row.requiredNumber('eiaId'),
    generationMwh: row.number('generationMwh') ?? 0,
    co2T: (row.number('co2ShortTons') ?? 0) * T_PER_SHORT_TON,
  }));
  return new Map(reports.map((report) => [wriIdOf(report.eiaId), report]));
}
