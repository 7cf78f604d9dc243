import type { Registry } from './registry';
import { readTraceRows } from './traceRows';

/** Climate TRACE's model of the world's combustion plants. */
export const climateTrace: Registry = {
  id: 'climate-trace',
  basis: 'modelled',
  async readFacilities(...files) {
    return (await readTraceRows(files)).map(({ facility }) => facility);
  },
};
