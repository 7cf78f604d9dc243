import { z } from 'zod';
import { readYesterdayAndToday } from '../localTime';
import { jsonOf, checkedJson } from '../reply';
import { wideRow } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

export const gso: GridSource = {
  id: 'gso',
  name: 'GSO',
  credit: 'Grid System Operator (Malaysia)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'MYS', caveat: 'Solar counts large plants only.' }],
  fuels: {
    Coal: 'coal',
    Oil: 'oil',
    Gas: 'gas',
    CoGen: 'cogeneration',
    Hydro: 'hydro',
    Solar: 'solar',
  },
  read: (context) =>
    readYesterdayAndToday(context, async (day) => {
      const date = day.toFormat('dd/MM/yyyy');
      const reply = await context.request(
        'https://www.gso.org.my/SystemData/CurrentGen.aspx/GetChartDataSource',
        {
          method: 'POST',
          headers: { 'Content-Type': 'application/json; charset=utf-8' },
          body: JSON.stringify({ Fromdate: date, Todate: date }),
        },
      );
      const { d: rows } = jsonOf(reply, z.object({ d: z.string() }));
      return checkedJson(rows, z.array(wideRow('DT', context.timeZone))).flat();
    }),
};
