import { z } from 'zod';
import { isNotFound } from '../http';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, windowOf } from '../localTime';
import { checked, jsonOf } from '../reply';
import { megawatts, samplesAt } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';
import { energyChartsForecast } from './energyChartsForecast';
import { europeanFeeds } from './europe';

const v1Schema = z
  .object({
    unix_seconds: z.array(z.number().positive()),
    production_types: z.array(z.object({ name: z.string(), data: z.array(megawatts) })),
  })
  .refine(
    (reply) =>
      reply.production_types.every(({ data }) => data.length === reply.unix_seconds.length),
    'its series and stamps differ in length',
  );

const v2Schema = z.object({
  unit: z.literal('MW').optional(),
  data: z.array(z.object({ timestamp: z.string(), values: z.record(z.string(), megawatts) })),
});

function samplesOf(reply: object, timeZone: string): Sample[] {
  if (!('unix_seconds' in reply)) {
    return checked(reply, v2Schema).data.flatMap(({ timestamp, values }) =>
      samplesAt(parseTimeMs(timestamp, timeZone), values),
    );
  }
  const { unix_seconds: seconds, production_types: types } = checked(reply, v1Schema);
  return types.flatMap(({ name, data }) => {
    const series =
      name
        .toLowerCase()
        .match(/[a-z\d]+/g)
        ?.join('_') ?? name;
    return data.map((value, index) => ({ series, timeMs: seconds[index] * 1000, mw: value }));
  });
}

export const energyCharts: GridSource = {
  id: 'energy-charts',
  name: 'Energy-Charts',
  credit: 'Energy-Charts.info (Fraunhofer ISE), CC BY 4.0',
  ...GENTLE_PACE,
  // The limit is two requests a minute, so a pass takes 18 minutes. The largest grids come first.
  requestGapMs: 31_000,
  // "uk" answers too, but with a fraction of Britain's generation.
  feeds: europeanFeeds({
    DEU: 'de',
    FRA: 'fr',
    ITA: 'it',
    ESP: 'es',
    POL: 'pl',
    SWE: 'se',
    NOR: 'no',
    NLD: 'nl',
    AUT: 'at',
    BEL: 'be',
    BGR: 'bg',
    BIH: 'ba',
    CHE: 'ch',
    CYP: 'cy',
    CZE: 'cz',
    EST: 'ee',
    FIN: 'fi',
    GEO: 'ge',
    GRC: 'gr',
    HRV: 'hr',
    HUN: 'hu',
    IRL: 'ie',
    LTU: 'lt',
    LUX: 'lu',
    LVA: 'lv',
    MDA: 'md',
    MKD: 'mk',
    MNE: 'me',
    PRT: 'pt',
    ROU: 'ro',
    SRB: 'rs',
    SVK: 'sk',
    SVN: 'si',
    XKX: 'xk',
  }),
  fuels: {
    fossil_hard_coal: 'coal',
    fossil_brown_coal_lignite: 'coal',
    fossil_coal_derived_gas: 'coal',
    fossil_peat: 'peat',
    fossil_oil_shale: 'oil_shale',
    fossil_oil: 'oil',
    fossil_gas: 'gas',
    waste: 'waste',
    others: 'other',
    nuclear: 'nuclear',
    hydro_run_of_river: 'hydro',
    hydro_water_reservoir: 'hydro',
    wind_onshore: 'wind',
    wind_offshore: 'wind',
    solar: 'solar',
    geothermal: 'geothermal',
    biomass: 'biomass',
    marine: 'wave_tidal',
    other_renewables: 'other_renewable',
    hydro_pumped_storage: null,
    hydro_pumped_storage_consumption: null,
    battery: null,
    battery_consumption: null,
    cross_border_electricity_trading: null,
    load: null,
    load_incl_self_consumption: null,
    residual_load: null,
    renewable_share_of_load: null,
    renewable_share_of_generation: null,
  },
  forecast: energyChartsForecast,
  async read({ request, key, nowMs, timeZone }) {
    const { start, end } = windowOf(nowMs, "yyyy-MM-dd'T'HH:mm'Z'");
    try {
      const url = `https://api.energy-charts.info/v2/public_power?country=${key}&start=${start}&end=${end}`;
      return samplesOf(jsonOf(await request(url), z.looseObject({})), timeZone);
    } catch (error) {
      // An empty range is a 404.
      if (isNotFound(error)) return [];
      throw error;
    }
  },
};
