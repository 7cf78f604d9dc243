import { parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { checked, jsonOf } from '../reply';
import { megawatts, sumUnits } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const replySchema = z.object({ '': z.string(), dataset: z.array(z.array(z.string()).min(5)) });

/** The file behind Taipower's own page. It backs up the open data, but can refuse cloud addresses. */
export const taipowerWeb: GridSource = {
  id: 'taipower-web',
  name: 'Taipower',
  credit: 'Taiwan Power Company',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'TWN' }],
  fuels: {
    COAL: 'coal',
    IPPCOAL: 'coal',
    OIL: 'oil',
    DIESEL: 'oil',
    LNG: 'gas',
    IPPLNG: 'gas',
    COGEN: 'cogeneration',
    NUCLEAR: 'nuclear',
    HYDRO: 'hydro',
    WIND: 'wind',
    SOLAR: 'solar',
    OTHERRENEWABLEENERGY: 'other_renewable',
    ENERGYSTORAGESYSTEM: null,
    ENERGYSTORAGESYSTEMLOAD: null,
  },
  async read({ request, timeZone }) {
    const reply = await request(
      'https://www.taipower.com.tw/d006/loadGraph/loadGraph/data/genary_eng.json',
    );
    const { '': time, dataset } = jsonOf(reply, replySchema);
    const timeMs = parseTimeMs(time, timeZone, 'yyyy-MM-dd HH:mm');
    return sumUnits(
      dataset.flatMap(([type, , unit, , output]) =>
        unit.startsWith('Subtotal')
          ? []
          : { series: parseHtml(type).text, timeMs, mw: checked(output, megawatts) },
      ),
    );
  },
};
