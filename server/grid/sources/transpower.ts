import { parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import { elementOf, checkedJson, textOf } from '../reply';
import { megawatts } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const mixSchema = z.object({ total: z.unknown() }).catchall(z.object({ generation: megawatts }));

const settingsSchema = z.object({
  soPgenGraph: z.object({
    timestamp: z.number().positive(),
    data: z.object({ 'New Zealand': mixSchema }),
  }),
});

export const transpower: GridSource = {
  id: 'transpower',
  name: 'Transpower',
  credit: 'Transpower New Zealand',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'NZL' }],
  fuels: {
    Coal: 'coal',
    'Diesel/Oil': 'oil',
    Gas: 'gas',
    'Co-Gen': 'cogeneration',
    Hydro: 'hydro',
    Wind: 'wind',
    Solar: 'solar',
    Geothermal: 'geothermal',
    Battery: null,
  },
  async read({ request }) {
    const reply = await request(
      'https://www.transpower.co.nz/system-operator/live-system-and-market-data/consolidated-live-data',
    );
    const script = elementOf(
      parseHtml(textOf(reply)),
      'script[data-drupal-selector="drupal-settings-json"]',
    );
    const { timestamp, data } = checkedJson(script.rawText, settingsSchema).soPgenGraph;
    const { total, ...mix } = data['New Zealand'];
    return Object.entries(mix).map(([series, { generation }]) => ({
      series,
      timeMs: timestamp * 1000,
      mw: generation,
    }));
  },
};
