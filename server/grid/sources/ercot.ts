import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import { parseTimeMs } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const STEP_MS = 5 * MINUTE_MS;

const readingSchema = z.record(z.string(), z.object({ gen: megawatts }));
const daySchema = z.record(z.string(), readingSchema);
const responseSchema = z.object({ data: z.record(z.string(), daySchema) });

export const ercot: GridSource = {
  id: 'ercot',
  name: 'ERCOT',
  credit: 'Electric Reliability Council of Texas',
  ...GENTLE_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'USA', zone: 'TEX', caveat: 'ERCOT covers most of Texas.' }],
  fuels: {
    'Coal and Lignite': 'coal',
    'Natural Gas': 'gas',
    Nuclear: 'nuclear',
    Hydro: 'hydro',
    Wind: 'wind',
    Solar: 'solar',
    // Mostly biomass.
    Other: 'biomass',
  },
  async read({ request, timeZone }) {
    const response = await request(
      'https://www.ercot.com/api/1/services/read/dashboards/fuel-mix.json',
    );
    const days = Object.values(jsonOf(response, responseSchema).data);
    return days
      .flatMap((day) => Object.entries(day))
      .flatMap(([stamp, reading]) => {
        // Stamps can be seconds early. Rounding also joins a reading that is split over two stamps.
        const stampMs = parseTimeMs(stamp.replace(' ', 'T'), timeZone);
        const timeMs = Math.round(stampMs / STEP_MS) * STEP_MS;
        return Object.entries(reading).map(([series, { gen }]) => ({ series, timeMs, mw: gen }));
      })
      .filter(({ series }) => !series.startsWith('Power Storage'));
  },
};
