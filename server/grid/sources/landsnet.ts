import { jsonOf } from '../reply';
import { wideRow } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

export const landsnet: GridSource = {
  id: 'landsnet',
  name: 'Landsnet',
  credit: 'Landsnet',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'ISL' }],
  fuels: { oil: 'oil', hydro: 'hydro', geothermal: 'geothermal' },
  read: async ({ request }) =>
    jsonOf(
      await request('https://amper.landsnet.is/generation/api/Values'),
      wideRow('timestamp', 'utc'),
    ),
};
