import { sumOf } from '../../../domain/util/sum';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds } from '../table/table';
import { wriIdOf, type SourceTotals } from './record';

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
export async function readEgrid(
  file: SourceFile,
): Promise<{ reports: Map<string, SiteReport>; totals: SourceTotals }> {
  const rows = await file.readTable(EGRID_COLUMNS);
  assertUniqueIds(rows, (row) => row.requiredText('eiaId'));
  const reports = rows.map((row) => ({
    eiaId: row.requiredNumber('eiaId'),
    generationMwh: row.number('generationMwh') ?? 0,
    co2T: (row.number('co2ShortTons') ?? 0) * T_PER_SHORT_TON,
  }));
  return {
    reports: new Map(reports.map((report) => [wriIdOf(report.eiaId), report])),
    totals: {
      MWh: sumOf(reports, (report) => report.generationMwh),
      't CO₂': sumOf(reports, (report) => report.co2T),
    },
  };
}
