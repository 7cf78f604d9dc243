import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { parseTimeMs, windowOf } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const seriesSchema = z.object({
  RESPONDENT_ID: z.literal('US48'),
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
  feeds: [
    { countryCode: 'USA', caveat: 'Not live: the EIA publishes once a day, 8 to 36 hours behind.' },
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
  async read({ request, nowMs }) {
    const { start, end } = windowOf(nowMs, "MMddyyyy'%20'HH:mm:ss");
    const reply = await request(
      `https://www.eia.gov/electricity/930-api/region_data_by_fuel_type/series_data?respondent[0]=US48&start=${start}&end=${end}&frequency=hourly&timezone=utc`,
    );
    return jsonOf(reply, z.array(z.object({ data: z.array(seriesSchema) })))
      .flatMap(({ data }) => data)
      .flatMap(({ FUEL_TYPE_ID: series, VALUES }) =>
        VALUES.DATES.map((hourEnd, index) => ({
          series,
          timeMs: parseTimeMs(hourEnd, 'utc', 'MM/dd/yyyy HH:mm:ss') - HOUR_MS,
          mw: VALUES.DATA[index],
        })),
      );
  },
};
