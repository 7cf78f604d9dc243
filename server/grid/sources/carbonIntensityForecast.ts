import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { parseTimeMs, timeIn } from '../localTime';
import { jsonOf } from '../reply';
import { parseNumber } from '../samples';
import type { ForecastSource } from '../source';

const responseSchema = z.object({
  data: z.array(z.object({ from: z.string(), intensity: z.object({ forecast: z.unknown() }) })),
});

export const carbonIntensityForecast: ForecastSource = {
  name: 'NESO',
  credit: 'Carbon Intensity API (National Energy System Operator), CC BY 4.0',
  measure: 'carbon_intensity',
  refreshMs: HOUR_MS,
  feeds: [{ countryCode: 'GBR' }],
  async read({ request, nowMs }) {
    const start = timeIn('utc', nowMs).toFormat("yyyy-MM-dd'T'HH:mm'Z'");
    const response = await request(`https://api.carbonintensity.org.uk/intensity/${start}/fw48h`);
    return jsonOf(response, responseSchema).data.map(({ from, intensity }) => ({
      timeMs: parseTimeMs(from, 'utc'),
      value: parseNumber(intensity.forecast),
    }));
  },
};
