import { z } from 'zod';
import { checked, extract, checkedJson, textOf } from '../reply';
import { wideRow } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const FUTURE_SLOT = '0';

/** Fields that number the slot and measure nothing. */
const COUNTERS = ['once', 'seq'];

export const kpx: GridSource = {
  id: 'kpx',
  name: 'KPX',
  credit: 'Korea Power Exchange',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [
    {
      countryCode: 'KOR',
      caveat:
        'Generation outside the market is counted as solar, and all “new and renewable” energy as renewable, though it includes fuel cells.',
    },
  ],
  fuels: {
    coal: 'coal',
    localCoal: 'coal',
    oil: 'oil',
    gas: 'gas',
    nuclearPower: 'nuclear',
    waterPower: 'hydro',
    windPower: 'wind',
    sunlight: 'solar',
    ppa: 'solar',
    btm: 'solar',
    newRenewable: 'other_renewable',
    newRenewablePlusWindPower: null,
    raisingWater: null,
  },
  async read({ request, timeZone }) {
    const page = textOf(
      await request('https://new.kpx.or.kr/powerinfoSubmain.es?mid=a10606030000'),
    );
    const slots = checkedJson(
      extract(page, /var ictArr\s*=\s*(\[\s*\{[^\]]*\])/, 'ictArr'),
      z.array(z.looseObject({ regDate: z.string() })),
    );
    const measured = slots.filter(({ regDate }) => regDate !== FUTURE_SLOT);
    return checked(measured, z.array(wideRow('regDate', timeZone, 'yyyy-MM-dd HH:mm')))
      .flat()
      .filter(({ series }) => !COUNTERS.includes(series));
  },
};
