import type { Registry } from './registry';
import { readTraceRows } from './traceRows';

/** "Power plant", "electric power" or "cogeneration". Other reporters are whole factories. */
const POWER_COMPANY_NAME = /發電廠|電力|汽電/;

/** Reports to Taiwan's Ministry of Environment, which are attached to Climate TRACE's rows. */
export const taiwan: Registry = {
  id: 'taiwan',
  basis: 'reported',
  async readFacilities(...files) {
    return (await readTraceRows(files))
      .filter(({ taiwanReport }) => POWER_COMPANY_NAME.test(taiwanReport.reporterName))
      .map(({ facility, taiwanReport }) => ({ ...facility, figures: taiwanReport.figures }));
  },
};
