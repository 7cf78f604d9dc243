import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import { parseTimeMs, readYesterdayAndToday } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const MISSING = -1;

const replySchema = z.array(
  z.object({ codigo: z.string(), fecha: z.string(), valores: z.array(megawatts).length(96) }),
);

export const cndcBolivia: GridSource = {
  id: 'cndc-bolivia',
  name: 'CNDC',
  credit: 'Comité Nacional de Despacho de Carga (Bolivia)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'BOL' }],
  fuels: {
    TERMO: 'thermal',
    HIDRO: 'hydro',
    EOL: 'wind',
    SOLAR: 'solar',
    BAGAZO: 'biomass',
    TOT: null,
    PREV: null,
    RENO: null,
  },
  read: (context) =>
    readYesterdayAndToday(context, async (day) => {
      const reply = await context.request(
        `https://www.cndc.bo/wp-json/cndc/v1/rt/generacion?fecha=${day.toISODate()}`,
      );
      return jsonOf(reply, replySchema).flatMap(({ codigo, fecha, valores }) => {
        const midnightMs = parseTimeMs(fecha.slice(0, 10), context.timeZone);
        return valores.map((mw, quarter) => ({
          series: codigo,
          timeMs: midnightMs + quarter * 15 * MINUTE_MS,
          mw: mw === MISSING ? null : mw,
        }));
      });
    }),
};
