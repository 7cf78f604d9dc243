import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { Sample } from '../ingest/readings';
import { parseTimeMs } from '../localTime';
import { checked, jsonOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type Feed, type GridSource } from '../source';

/** The newest values can be invalid, such as a false zero for rooftop solar, until they are redone. */
const UNSETTLED_MINUTES = 15;

const NETWORKS = ['NEM', 'WEM'];
const NEM_ZONES = ['NSW', 'QLD', 'SA', 'TAS', 'VIC'];

const replySchema = z.object({
  data: z.array(z.looseObject({ type: z.string(), fuel_tech: z.string().nullish() })),
});

const seriesSchema = z.object({
  fuel_tech: z.string(),
  units: z.literal('MW'),
  history: z.object({
    start: z.iso.datetime({ offset: true }),
    interval: z.enum(['5m', '15m', '30m']),
    data: z.array(megawatts),
  }),
});

/** Each series has its own start and step. */
function samplesOf({ fuel_tech: series, history }: z.infer<typeof seriesSchema>): Sample[] {
  const startMs = parseTimeMs(history.start, 'utc');
  const stepMinutes = parseInt(history.interval, 10);
  return history.data
    .slice(0, -Math.ceil(UNSETTLED_MINUTES / stepMinutes))
    .map((mw, index) => ({ series, timeMs: startMs + index * stepMinutes * MINUTE_MS, mw }));
}

export const openElectricity: GridSource = {
  id: 'open-electricity',
  name: 'Open Electricity',
  credit: 'Open Electricity (The Superpower Institute), CC BY-NC 4.0',
  ...GENTLE_PACE,
  feeds: [
    { countryCode: 'AUS', key: 'NEM', region: 'National Electricity Market' },
    { countryCode: 'AUS', key: 'WEM', zone: 'WA', region: 'Western Australia' },
    ...NEM_ZONES.map((zone): Feed => ({
      countryCode: 'AUS',
      key: `${zone}1`,
      zone,
      canOmitFossil: zone === 'TAS',
    })),
  ],
  fuels: {
    coal_black: 'coal',
    coal_brown: 'coal',
    distillate: 'oil',
    gas_ccgt: 'gas',
    gas_ocgt: 'gas',
    gas_recip: 'gas',
    gas_steam: 'gas',
    gas_wcmg: 'gas',
    hydro: 'hydro',
    wind: 'wind',
    solar_utility: 'solar',
    solar_rooftop: 'solar',
    bioenergy_biomass: 'biomass',
    bioenergy_biogas: 'biomass',
    battery: null,
    battery_charging: null,
    battery_discharging: null,
    curtailment_wind: null,
    curtailment_solar_utility: null,
    pumps: null,
    imports: null,
    exports: null,
  },
  async read({ request, key }) {
    const directory = NETWORKS.includes(key) ? key : `NEM/${key}`;
    const reply = await request(
      `https://data.openelectricity.org.au/v4/stats/au/${directory}/power/7d.json`,
    );
    return jsonOf(reply, replySchema)
      .data.filter((series) => series.type === 'power' && series.fuel_tech)
      .flatMap((series) => samplesOf(checked(series, seriesSchema)));
  },
};
