import { z } from 'zod';
import { GRID_COUNTRIES } from '../../../domain/grid/coverage';
import { MINUTE_MS } from '../../../domain/grid/time';
import { sumOf } from '../../../domain/util/sum';
import { groupBy } from '../../dataset/util/collections';
import { computeUpperMedian } from '../ingest/median';
import type { Sample } from '../ingest/readings';
import { sunHeight } from '../ingest/sun';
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

/** Hydro and gas, which together make about 90% of Peru's power. */
const MAIN_SERIES = ['HDRICO', 'GAS'];

/**
 * Removes the last periods while they are still being reported: under half of the median total, and
 * with no output in one of `MAIN_SERIES`. Other low periods can be a blackout, so validation decides.
 */
function dropUnreportedTail(samples: Sample[]): Sample[] {
  const periods = [...groupBy(samples, ({ timeMs }) => timeMs).values()];
  const sumMw = (period: Sample[]): number => sumOf(period, ({ mw }) => mw || 0);
  const minMw = computeUpperMedian(periods.map(sumMw)) / 2;
  const isReported = (period: Sample[]): boolean =>
    sumMw(period) >= minMw ||
    MAIN_SERIES.every((name) => period.some(({ series, mw }) => series === name && mw));
  const lastMs = Math.max(...periods.filter(isReported).map(([{ timeMs }]) => timeMs));
  return samples.filter(({ timeMs }) => timeMs <= lastMs);
}

const SWAPPED_NAMES = new Map([
  ['SOLAR', 'BAGAZO'],
  ['BAGAZO', 'SOLAR'],
]);

/** COES has published solar and bagasse under each other's names. Solar is the lower one at night. */
function repairSolarSwap(samples: Sample[]): Sample[] {
  const isAtNight = ({ timeMs }: Sample): boolean => sunHeight(GRID_COUNTRIES.PER, timeMs) < 0;
  const computeSolarExcessMw = (subset: Sample[]): number => {
    const [solarMw, bagasseMw] = ['SOLAR', 'BAGAZO'].map((name) =>
      computeUpperMedian(subset.filter(({ series }) => series === name).map(({ mw }) => mw || 0)),
    );
    return solarMw - bagasseMw;
  };
  const nightExcessMw = computeSolarExcessMw(samples.filter(isAtNight));
  const dayExcessMw = computeSolarExcessMw(samples.filter((sample) => !isAtNight(sample)));
  // While the sugar mills are idle both are zero at night, and solar is the higher one by day.
  const isSwapped = nightExcessMw === 0 ? dayExcessMw < 0 : nightExcessMw > 0;
  if (!isSwapped) return samples;
  return samples.map((sample) => ({
    ...sample,
    series: SWAPPED_NAMES.get(sample.series) ?? sample.series,
  }));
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
    'NAFTA & GAS REFINERA': 'oil',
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
      const { Series } = jsonOf(reply, replySchema).GraficoTipoCombustible;
      return repairSolarSwap(
        Series.flatMap(({ Name, Data }) =>
          Data.map(({ Nombre, Valor }) => ({ series: Name, timeMs: startOf(Nombre), mw: Valor })),
        ),
      );
    });
    return dropUnreportedTail(samples);
  },
};
