import { z } from 'zod';
import { readYesterdayAndToday } from '../localTime';
import { jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const replySchema = z.array(
  z.object({
    updated_on: z.number().min(Date.UTC(2000, 0), 'it is not in milliseconds'),
    name_of_data: z.string(),
    value_of_data: megawatts,
  }),
);

export const npp: GridSource = {
  id: 'npp',
  name: 'National Power Portal',
  credit: 'National Power Portal, Government of India',
  ...GENTLE_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'IND' }],
  fuels: {
    'THERMAL GENERATION': 'thermal',
    'GAS GENERATION': 'gas',
    'NUCLEAR GENERATION': 'nuclear',
    'HYDRO GENERATION': 'hydro',
    'WIND GENERATION': 'wind',
    'SOLAR GENERATION': 'solar',
  },
  read: (context) =>
    readYesterdayAndToday(context, async (day) => {
      const reply = await context.request(
        `https://npp.gov.in/dashBoard/demandmet2chartdata?date=${day.toISODate()}`,
      );
      return jsonOf(reply, replySchema).map((row) => ({
        series: row.name_of_data,
        timeMs: row.updated_on,
        mw: row.value_of_data,
      }));
    }),
};
