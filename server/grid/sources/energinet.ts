import { z } from 'zod';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, windowOf } from '../localTime';
import { checked, jsonOf, unexpected } from '../reply';
import { megawatts, samplesAt, sumUnits, whereBothReport } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const VERSIONS = ['Initial', 'Preliminary', 'Final'] as const;

/** West Denmark's load passes this every day, and a quarter of it never does. */
const DAYTIME_LOAD_MW = 1_800;

const recordSchema = z.looseObject({
  TimeUTC: z.string(),
  TimeDK: z.string().optional(),
  PriceArea: z.enum(['DK1', 'DK2']),
  Version: z.enum(VERSIONS),
  GrossCon: megawatts.default(null),
  CO2PerkWh: z.unknown().optional(),
});

type AreaRecord = z.infer<typeof recordSchema>;

/** One price area's samples, from the most final record of each period. */
function samplesOf(records: AreaRecord[], area: AreaRecord['PriceArea']): Sample[] {
  const latest = new Map(
    records
      .filter(({ PriceArea }) => PriceArea === area)
      .sort((a, b) => VERSIONS.indexOf(a.Version) - VERSIONS.indexOf(b.Version))
      .map((record) => [record.TimeUTC, record]),
  );
  return [...latest].flatMap(([time, record]) => {
    const generation = Object.entries(record).filter(
      ([name]) => !(name in recordSchema.shape) && !name.startsWith('Exchange'),
    );
    const mwBySeries = checked(Object.fromEntries(generation), z.record(z.string(), megawatts));
    return samplesAt(parseTimeMs(time, 'utc'), mwBySeries);
  });
}

/** Hourly MWh equal MW. The unit of shorter periods is not documented, so the load must show it. */
function isInMegawatts(records: AreaRecord[]): boolean {
  return (
    records.every(({ TimeUTC }) => TimeUTC.endsWith(':00:00')) ||
    records.some(({ GrossCon }) => (GrossCon ?? 0) > DAYTIME_LOAD_MW)
  );
}

export const energinet: GridSource = {
  id: 'energinet',
  name: 'Energinet',
  credit: 'Energinet (www.energidataservice.dk), CC BY 4.0',
  ...GENTLE_PACE,
  // The limit is about one request in two minutes.
  requestGapMs: 125_000,
  feeds: [{ countryCode: 'DNK' }],
  fuels: {
    FossilHardCoal: 'coal',
    FossilOil: 'oil',
    FossilGas: 'gas',
    Waste: 'waste',
    HydroPower: 'hydro',
    OffshoreWindPower: 'wind',
    OnshoreWindPower: 'wind',
    SolarPower: 'solar',
    SolarPowerSelfCon: 'solar',
    Biomass: 'biomass',
    Biogas: 'biomass',
  },
  async read({ request, nowMs, timeZone }) {
    const { start } = windowOf(nowMs, "yyyy-MM-dd'T'HH:mm", timeZone);
    const { records } = jsonOf(
      await request(
        `https://api.energidataservice.dk/dataset/GenerationProdTypeExchange?start=${start}&limit=0`,
      ),
      z.object({ records: z.array(recordSchema) }),
    );
    if (!isInMegawatts(records)) throw unexpected('its periods are under an hour, and not in MW');
    return sumUnits(whereBothReport(samplesOf(records, 'DK1'), samplesOf(records, 'DK2')));
  },
};
