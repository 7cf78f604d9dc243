import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts, samplesAt, sumUnits } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const subsystem = z.object({ geracao: z.record(z.string(), megawatts) });

const replySchema = z.object({
  Data: z.string(),
  sudesteECentroOeste: subsystem,
  sul: subsystem,
  nordeste: subsystem,
  norte: subsystem,
});

export const ons: GridSource = {
  id: 'ons',
  name: 'ONS',
  credit: 'Operador Nacional do Sistema Elétrico (ONS)',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'BRA', caveat: 'Distributed generation is counted as solar.' }],
  fuels: {
    termica: 'thermal',
    nuclear: 'nuclear',
    hidraulica: 'hydro',
    // Itaipu is not inside "hidraulica".
    itaipu50HzBrasil: 'hydro',
    itaipu60Hz: 'hydro',
    eolica: 'wind',
    solar: 'solar',
    // Distributed generation, nearly all solar.
    mmgd: 'solar',
    total: null,
  },
  async read({ request, timeZone }) {
    const reply = await request('https://tr.ons.org.br/Content/GetBalancoEnergetico/null');
    const { Data: time, ...subsystems } = jsonOf(reply, replySchema);
    const timeMs = parseTimeMs(time, timeZone);
    return sumUnits(Object.values(subsystems).flatMap(({ geracao }) => samplesAt(timeMs, geracao)));
  },
};
