import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { listZones } from '../../../domain/grid/zones';
import { parseTimeMs, windowOf } from '../localTime';
import { jsonOf, unexpected } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type Feed, type GridSource } from '../source';

const CAVEAT = 'Not live: the EIA publishes once a day, 8 to 36 hours behind.';

/** A region that is one balancing authority has the same figures under that authority's id. */
const AUTHORITY_IDS: Record<string, string> = { NE: 'ISNE', NY: 'NYIS', TEN: 'TVA', TEX: 'ERCO' };

/** Gaps can arrive as zeros. These series are never really zero, so their zeros are gaps. */
const NONZERO_IN_REGIONS = ['NG'];
const NONZERO_NATIONALLY = ['NG', 'COL', 'NUC', 'WAT', 'WND'];

const seriesSchema = z.object({
  RESPONDENT_ID: z.string(),
  FUEL_TYPE_ID: z.string(),
  VALUES: z
    .object({ DATES: z.array(z.string()), DATA: z.array(megawatts) })
    .refine(({ DATES, DATA }) => DATES.length === DATA.length, 'dates and data differ in length'),
});

export const eia: GridSource = {
  id: 'eia',
  name: 'EIA',
  credit: 'U.S. Energy Information Administration, Hourly Electric Grid Monitor',
  ...GENTLE_PACE,
  refreshMs: HOUR_MS,
  // A query that the service has not cached takes about 30 s.
  timeoutMs: 120_000,
  feeds: [
    { countryCode: 'USA', caveat: CAVEAT },
    ...listZones('USA').map(({ code }): Feed => ({
      countryCode: 'USA',
      zone: code,
      key: code,
      caveat: CAVEAT,
    })),
  ],
  fuels: {
    COL: 'coal',
    OIL: 'oil',
    NG: 'gas',
    OTH: 'other',
    UNK: 'other',
    NUC: 'nuclear',
    WAT: 'hydro',
    WND: 'wind',
    WNB: 'wind',
    SUN: 'solar',
    SNB: 'solar',
    GEO: 'geothermal',
    PS: null,
    BAT: null,
    OES: null,
    UES: null,
  },
  async read({ request, key, nowMs }) {
    const respondent = key === 'USA' ? 'US48' : key;
    const nonzeroSeries = key === 'USA' ? NONZERO_NATIONALLY : NONZERO_IN_REGIONS;
    const { start, end } = windowOf(nowMs, "MMddyyyy'%20'HH:mm:ss");
    const response = await request(
      `https://www.eia.gov/electricity/930-api/region_data_by_fuel_type/series_data?respondent[0]=${respondent}&start=${start}&end=${end}&frequency=hourly&type[0]=NG&timezone=UTC`,
    );
    return jsonOf(response, z.array(z.object({ data: z.array(seriesSchema) })))
      .flatMap(({ data }) => data)
      .flatMap(({ RESPONDENT_ID: id, FUEL_TYPE_ID: series, VALUES: { DATES, DATA } }) => {
        if (id !== respondent && id !== AUTHORITY_IDS[key]) {
          throw unexpected(`RESPONDENT_ID is ${id}, not ${respondent}`);
        }
        return DATES.map((hourEnd, index) => ({
          series,
          timeMs: parseTimeMs(hourEnd, 'utc', 'MM/dd/yyyy HH:mm:ss') - HOUR_MS,
          mw: DATA[index] === 0 && nonzeroSeries.includes(series) ? null : DATA[index],
        }));
      });
  },
};
