import { parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import type { SeriesFuels } from '../ingest/readings';
import { parseTimeMs } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts, sumUnits } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

/** A unit's type is the first of these that its name contains, so storage and charging lead. */
const FUELS: SeriesFuels = {
  負載: null,
  Load: null,
  儲能: null,
  燃煤: 'coal',
  燃油: 'oil',
  燃料油: 'oil',
  輕油: 'oil',
  燃氣: 'gas',
  汽電共生: 'cogeneration',
  核能: 'nuclear',
  水力: 'hydro',
  風力: 'wind',
  太陽: 'solar',
  再生: 'other_renewable',
};

const SUBTOTAL = '小計';

const unitSchema = z
  .object({ 機組類型: z.string(), 機組名稱: z.string(), '淨發電量(MW)': megawatts })
  .transform((unit) => ({
    type: parseHtml(unit.機組類型).text,
    name: unit.機組名稱,
    mw: unit['淨發電量(MW)'],
  }));

const replySchema = z.object({ DateTime: z.string(), aaData: z.array(unitSchema) });

export const taipower: GridSource = {
  id: 'taipower',
  name: 'Taipower',
  credit: 'Taiwan Power Company, Open Government Data License 1.0',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'TWN' }],
  fuels: FUELS,
  async read({ request, timeZone }) {
    const reply = await request(
      'https://service.taipower.com.tw/data/opendata/apply/file/d006001/001.json',
    );
    const { DateTime: time, aaData: rows } = jsonOf(reply, replySchema);
    const timeMs = parseTimeMs(time, timeZone);
    return sumUnits(
      rows
        .filter(({ name }) => !name.includes(SUBTOTAL))
        .map(({ type, mw }) => ({
          series: Object.keys(FUELS).find((word) => type.includes(word)) ?? type,
          timeMs,
          mw,
        })),
    );
  },
};
