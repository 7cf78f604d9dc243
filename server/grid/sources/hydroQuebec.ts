import { z } from 'zod';
import { hourOf } from '../../../domain/grid/time';
import { parseLocalTimesMs } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts, samplesAt } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const replySchema = z.object({
  details: z.array(z.object({ date: z.string(), valeurs: z.record(z.string(), megawatts) })),
});

export const hydroQuebec: GridSource = {
  id: 'hydro-quebec',
  name: 'Hydro-Québec',
  credit: 'Hydro-Québec open data',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'CAN', zone: 'QC', region: 'Québec', canOmitFossil: true }],
  fuels: {
    thermique: 'thermal',
    hydraulique: 'hydro',
    eolien: 'wind',
    solaire: 'solar',
    // Mostly biomass.
    autres: 'biomass',
    total: null,
  },
  async read({ request, timeZone }) {
    const { details } = jsonOf(
      await request(
        'https://hydroquebec.com/data/documents-donnees/donnees-ouvertes/json/production.json',
      ),
      replySchema,
    );
    const stamps = details.map(({ date }) => date);
    const timesMs = parseLocalTimesMs(stamps, timeZone);
    return details.flatMap(({ valeurs }, index) => samplesAt(hourOf(timesMs[index]), valeurs));
  },
};
