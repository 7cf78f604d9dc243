import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, readYesterdayAndToday } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const seriesSchema = z.object({
  // Accents sometimes arrive as U+FFFD, so names are matched without their accented letters.
  Name: z.string().transform((name) => name.replace(/[^ -~]/g, '')),
  Data: z.array(z.object({ Nombre: z.string(), Valor: megawatts })),
});

const replySchema = z.object({
  GraficoTipoCombustible: z.object({ Series: z.array(seriesSchema) }),
});

/** Peru's generation never falls to half its peak, so a tail that low is still being reported. */
function withoutCollapsedTail(samples: Sample[]): Sample[] {
  const totals = new Map<number, number>();
  for (const { timeMs, mw } of samples) totals.set(timeMs, (totals.get(timeMs) ?? 0) + (mw ?? 0));
  const floorMw = Math.max(...totals.values()) / 2;
  const lastMs = Math.max(...[...totals].flatMap(([timeMs, mw]) => (mw >= floorMw ? timeMs : [])));
  return samples.filter(({ timeMs }) => timeMs <= lastMs);
}

export const coes: GridSource = {
  id: 'coes',
  name: 'COES',
  credit: 'Comité de Operación Económica del Sistema Interconectado Nacional (COES)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'PER', caveat: 'COES can publish up to a day late.' }],
  fuels: {
    CARBN: 'coal',
    DIESEL: 'oil',
    RESIDUAL: 'oil',
    GAS: 'gas',
    HDRICO: 'hydro',
    ELICA: 'wind',
    SOLAR: 'solar',
    BAGAZO: 'biomass',
    BIOGS: 'biomass',
  },
  async read(context) {
    const startOf = (end: string): number =>
      parseTimeMs(end, context.timeZone, 'yyyy/MM/dd HH:mm:ss') - 30 * MINUTE_MS;
    const samples = await readYesterdayAndToday(context, async (day) => {
      const reply = await context.request(
        'https://www.coes.org.pe/Portal/portalinformacion/generacion',
        {
          method: 'POST',
          body: new URLSearchParams({
            fechaInicial: day.toFormat('dd/MM/yyyy'),
            fechaFinal: day.plus({ days: 1 }).toFormat('dd/MM/yyyy'),
            indicador: '0',
          }),
        },
      );
      return jsonOf(reply, replySchema).GraficoTipoCombustible.Series.flatMap(({ Name, Data }) =>
        Data.map(({ Nombre, Valor }) => ({ series: Name, timeMs: startOf(Nombre), mw: Valor })),
      );
    });
    return withoutCollapsedTail(samples);
  },
};
