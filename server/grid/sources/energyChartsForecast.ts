import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { jsonOf } from '../reply';
import { parseNumber } from '../samples';
import type { ForecastSource } from '../source';
import { europeanFeeds } from './europe';

const responseSchema = z
  .object({
    unix_seconds: z.array(z.number()),
    share: z.array(z.unknown()),
    substitute: z.boolean().default(false),
  })
  .refine(
    (response) => response.share.length === response.unix_seconds.length,
    'share and unix_seconds differ in length',
  );

export const energyChartsForecast: ForecastSource = {
  name: 'Energy-Charts',
  credit: 'Energy-Charts.info (Fraunhofer ISE), CC BY 4.0',
  measure: 'renewable_share_of_load',
  // The generation feeds leave about 15 requests an hour under the rate limit.
  refreshMs: 2 * HOUR_MS,
  // prettier-ignore
  feeds: europeanFeeds({
    AUT: 'at', BEL: 'be', CHE: 'ch', CZE: 'cz', DEU: 'de', DNK: 'dk', ESP: 'es', FIN: 'fi',
    FRA: 'fr', ITA: 'it', LUX: 'lu', NLD: 'nl', NOR: 'no', POL: 'pl', PRT: 'pt', SWE: 'se',
  }),
  async read({ request, key }) {
    const response = await request(`https://api.energy-charts.info/signal?country=${key}`);
    const { unix_seconds: seconds, share, substitute } = jsonOf(response, responseSchema);
    // A substitute is the publisher's guess from history, and must not be shown as a forecast.
    if (substitute) return [];
    return share.map((value, index) => ({
      timeMs: seconds[index] * 1000,
      value: parseNumber(value),
    }));
  },
};
