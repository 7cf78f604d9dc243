import { z } from 'zod';
import { timeIn } from '../localTime';
import { readOdsTable } from '../ods';
import { checked, extract, textOf, unexpected } from '../reply';
import { wideRow } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const ORIGIN = 'https://pronos.adme.com.uy';
const TIME_HEADING = 'Fecha';

export const adme: GridSource = {
  id: 'adme',
  name: 'ADME',
  credit: 'Administración del Mercado Eléctrico (Uruguay)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'URY' }],
  fuels: {
    Térmica: 'thermal',
    'Salto Grande': 'hydro',
    Bonete: 'hydro',
    Baygorria: 'hydro',
    Palmar: 'hydro',
    Eólica: 'wind',
    Solar: 'solar',
    Biomasa: 'biomass',
    Demanda: null,
  },
  async read({ request, nowMs, timeZone }) {
    const today = timeIn(timeZone, nowMs);
    const query = new URLSearchParams({
      fecha_ini: today.minus({ days: 1 }).toFormat('d/M/yyyy'),
      fecha_fin: today.plus({ days: 1 }).toFormat('d/M/yyyy'),
      send: 'MOSTRAR',
    });
    const page = textOf(await request(`${ORIGIN}/gpf.php?${query}`));
    const link = extract(page, /href=["']([^"']*_diezminutal\.ods)["']/, 'link to a spreadsheet');
    // Only the link's path is used, so that the page cannot direct a request to another host.
    const { bytes } = await request(ORIGIN + new URL(link, ORIGIN).pathname);

    const rows = readOdsTable(bytes, 'GPF');
    const headerIndex = rows.findIndex((cells) => cells.includes(TIME_HEADING));
    if (headerIndex < 0) throw unexpected(`it has no heading "${TIME_HEADING}"`);
    const records = rows.slice(headerIndex + 1).map((cells) => {
      const fields = rows[headerIndex].map((heading, index) => [heading, cells[index] ?? '']);
      return Object.fromEntries(
        fields.filter(([heading]) => heading && !heading.startsWith('Imp.')),
      );
    });
    return checked(records, z.array(wideRow(TIME_HEADING, timeZone))).flat();
  },
};
