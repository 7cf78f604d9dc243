import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { parseCsvWithHeading, textOf } from '../reply';
import { megawatts, samplesAt, sumUnits } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const rowSchema = z
  .object({ 'GMT MKT Interval': z.string(), BAA: z.literal('SPP').optional() })
  .catchall(megawatts);

export const spp: GridSource = {
  id: 'spp',
  name: 'SPP',
  credit: 'Southwest Power Pool',
  ...SNAPSHOT_PACE,
  feeds: [
    {
      countryCode: 'USA',
      zone: 'CENT',
      caveat: 'SPP covers Kansas, Oklahoma, Nebraska and parts of their neighbours.',
    },
  ],
  fuels: {
    Coal: 'coal',
    'Diesel Fuel Oil': 'oil',
    'Natural Gas': 'gas',
    'Waste Disposal Services': 'waste',
    'Waste Heat': 'other',
    Other: 'other',
    Nuclear: 'nuclear',
    Hydro: 'hydro',
    Wind: 'wind',
    Solar: 'solar',
    'Energy Storage': null,
    Load: null,
  },
  async read({ request }) {
    const response = await request(
      'https://portal.spp.org/file-browser-api/download/generation-mix-historical?path=/SPP/GenMix2Hour_SPP.csv',
    );
    return parseCsvWithHeading(textOf(response), 'GMT MKT Interval', rowSchema).flatMap(
      ({ 'GMT MKT Interval': stamp, BAA, ...columns }) =>
        sumUnits(
          samplesAt(parseTimeMs(stamp, 'utc'), columns).map((sample) => ({
            ...sample,
            series: sample.series.trim().replace(/ (Market|Self)$/, ''),
          })),
        ),
    );
  },
};
