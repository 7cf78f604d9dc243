import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const replySchema = z.object({
  GeneracionTipo: z.array(z.object({ fecha_hora: z.string(), tipo: z.string(), valor: megawatts })),
});

export const cndcNicaragua: GridSource = {
  id: 'cndc-nicaragua',
  name: 'CNDC',
  credit: 'Centro Nacional de Despacho de Carga (Nicaragua)',
  ...SNAPSHOT_PACE,
  feeds: [{ countryCode: 'NIC' }],
  fuels: {
    TERMICA: 'thermal',
    HIDROELECTRICA: 'hydro',
    EOLICA: 'wind',
    SOLAR: 'solar',
    GEOTERMICA: 'geothermal',
    BIOMASA: 'biomass',
    MER: null,
  },
  async read({ request, timeZone }) {
    const reply = await request('https://www.cndc.org.ni/graficos/consultarGeneracionPorTipo');
    return jsonOf(reply, replySchema).GeneracionTipo.map((row) => ({
      series: row.tipo,
      timeMs: parseTimeMs(row.fecha_hora, timeZone, 'yyyy-MM-dd HH:mm:ss'),
      mw: row.valor,
    }));
  },
};
