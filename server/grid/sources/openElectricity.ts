import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { Sample } from '../ingest/readings';
import { parseTimeMs } from '../localTime';
import { checked, jsonOf } from '../reply';
import { GENTLE_PACE, type GridSource } from '../source';

/** The newest values can be invalid, such as a false zero for rooftop solar, until they are redone. */
const UNSETTLED_MINUTES = 15;

const replySchema = z.object({
  data: z.array(z.looseObject({ type: z.string(), fuel_tech: z.string().nullish() })),
});

const seriesSchema = z.object({
  fuel_tech: z.string(),
  units: z.literal('MW'),
  history: z.object({
    start: z.iso.datetime({ offset: true }),
    interval: z.enum(['5m', '15m', '30m']),
    data: z.array(z.number().nullable()),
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
    { countryCode: 'AUS', key: 'WEM', region: 'Western Australia' },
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
    pumps: null,
    imports: null,
    exports: null,
  },
  async read({ request, key }) {
    const reply = await request(
      `https://data.openelectricity.org.au/v4/stats/au/${key}/power/7d.json`,
    );
    return jsonOf(reply, replySchema)
      .data.filter((series) => series.type === 'power' && series.fuel_tech)
      .flatMap((series) => samplesOf(checked(series, seriesSchema)));
  },
};
