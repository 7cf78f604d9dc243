import { z } from 'zod';
import { hourOf } from '../../../domain/grid/time';
import { parseTimeMs, timeIn } from '../localTime';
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
  feeds: [{ countryCode: 'CAN', region: 'Québec' }],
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
    return details.flatMap(({ date, valeurs }, index) => {
      // Stamps have no offset, so only their order tells apart the hour that autumn repeats.
      const meanings = timeIn(timeZone, parseTimeMs(date, timeZone))
        .getPossibleOffsets()
        .map(Number);
      const timeMs =
        details[index - 1]?.date === date ? Math.max(...meanings) : Math.min(...meanings);
      return samplesAt(hourOf(timeMs), valeurs);
    });
  },
};
