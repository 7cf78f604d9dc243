import { parse as parseHtml } from 'node-html-parser';
import { parseTimeMs } from '../localTime';
import { checked, elementOf, extract, textOf } from '../reply';
import { megawatts } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

export const cndPanama: GridSource = {
  id: 'cnd-panama',
  name: 'CND',
  credit: 'Centro Nacional de Despacho (Panama)',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'PAN' }],
  fuels: {
    Térmica: 'thermal',
    Hídrica: 'hydro',
    Eólica: 'wind',
    Solar: 'solar',
    Biogás: 'biomass',
  },
  async read({ request, timeZone }) {
    const page = textOf(await request('https://sitr.cnd.com.pa/m/pub/gen.html'));
    const time = elementOf(parseHtml(page), 'h3.sitr-update').text.trim();
    const timeMs = parseTimeMs(time, timeZone, 'd-MMMM-yyyy H:mm:ss', 'es');
    // The slices are JavaScript, not JSON: {name:"Solar 262.76 (17.02%)",value:262.76}
    const slices = extract(page, /var localPie\s*=\s*\[([^\]]*)\]/, 'localPie').split(
      /\}\s*,\s*\{/,
    );
    return slices.map((slice) => ({
      series: extract(slice, /name:\s*"([^\s"]+)/, 'name in a slice'),
      timeMs,
      mw: checked(extract(slice, /value:([^,}]+)/, 'value in a slice'), megawatts),
    }));
  },
};
