import { z } from 'zod';
import { readYesterdayAndToday } from '../localTime';
import { jsonOf } from '../reply';
import { finishedHours, megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const replySchema = z.array(
  z.object({ hora: z.coerce.number().int().min(1).max(24), tipo: z.string(), potencia: megawatts }),
);

export const amm: GridSource = {
  id: 'amm',
  name: 'AMM',
  credit: 'Administrador del Mercado Mayorista (Guatemala)',
  ...GENTLE_PACE,
  feeds: [
    { countryCode: 'GTM', caveat: 'Plants that burn both biomass and coal count as unknown fuel.' },
  ],
  fuels: {
    CARBÓN: 'coal',
    'CARBÓN/PETCOKE': 'coal',
    BUNKER: 'oil',
    DIESEL: 'oil',
    'GAS NATURAL': 'gas',
    SYNGAN: 'gas',
    'BIOMASA/CARBÓN': 'other',
    AGUA: 'hydro',
    VIENTO: 'wind',
    IRRADIACIÓN: 'solar',
    VAPOR: 'geothermal',
    BIOMASA: 'biomass',
    BIOGAS: 'biomass',
    'DEM SNI': null,
    'DEMANDA LOCAL PROG': null,
    INTERCONEXIÓN: null,
    null: null,
  },
  read: (context) =>
    readYesterdayAndToday(context, async (day) => {
      const reply = await context.request(
        `https://wl12.amm.org.gt/GraficaPW/graficaCombustible?dt=${day.toFormat('dd/MM/yyyy')}`,
      );
      const samples = jsonOf(reply, replySchema).map(({ hora: hourEnd, tipo, potencia }) => ({
        series: tipo,
        timeMs: day.plus({ hours: hourEnd - 1 }).toMillis(),
        mw: potencia,
      }));
      return finishedHours(samples, context.nowMs);
    }),
};
