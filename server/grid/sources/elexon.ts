import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, windowOf } from '../localTime';
import { jsonOf, checkedCsv, textOf } from '../reply';
import { megawatts, samplesAt, whereBothReport } from '../samples';
import { GENTLE_PACE, type GridSource, type ReadContext } from '../source';
import { carbonIntensityForecast } from './carbonIntensityForecast';

const NESO_URL =
  'https://api.neso.energy/dataset/7a12172a-939c-404c-b581-a6128b74f588/resource/177f6fa4-ae49-4182-81ea-0c6b35f26ca6/download/demanddataupdate.csv';

const meteredSchema = z.array(
  z.object({
    publishTime: z.string(),
    startTime: z.string(),
    fuelType: z.string(),
    generation: megawatts,
  }),
);

const embeddedSchema = z.object({
  SETTLEMENT_DATE: z.iso.date(),
  SETTLEMENT_PERIOD: z.coerce.number().int().min(1).max(50),
  EMBEDDED_WIND_GENERATION: megawatts,
  EMBEDDED_SOLAR_GENERATION: megawatts,
});

async function readMetered({ request, nowMs }: ReadContext): Promise<Sample[]> {
  const { start, end } = windowOf(nowMs, "yyyy-MM-dd'T'HH:mm:ss'Z'");
  const reply = await request(
    `https://data.elexon.co.uk/bmrs/api/v1/datasets/FUELHH/stream?publishDateTimeFrom=${start}&publishDateTimeTo=${end}`,
  );
  // Interconnectors keep being added, and each one's code begins with INT.
  return jsonOf(reply, meteredSchema)
    .filter(({ fuelType }) => !fuelType.startsWith('INT'))
    .sort((a, b) => Date.parse(a.publishTime) - Date.parse(b.publishTime))
    .map((row) => ({
      series: row.fuelType,
      timeMs: parseTimeMs(row.startTime, 'utc'),
      mw: row.generation,
    }));
}

/** Elexon meters no solar and no small wind. NESO estimates them by half-hours from midnight. */
async function readEmbedded({ request, timeZone }: ReadContext): Promise<Sample[]> {
  return checkedCsv(textOf(await request(NESO_URL)), embeddedSchema).flatMap(
    ({ SETTLEMENT_DATE: date, SETTLEMENT_PERIOD: period, ...mwBySeries }) =>
      samplesAt(parseTimeMs(date, timeZone) + (period - 1) * 30 * MINUTE_MS, mwBySeries),
  );
}

export const elexon: GridSource = {
  id: 'elexon',
  name: 'Elexon and NESO',
  get credit() {
    const year = new Date().getUTCFullYear();
    return `Contains BMRS data © Elexon Limited copyright and database right ${year}; National Energy System Operator open data`;
  },
  ...GENTLE_PACE,
  feeds: [
    {
      countryCode: 'GBR',
      caveat: 'Solar and small wind are estimates, and forecasts for the latest hours.',
    },
  ],
  fuels: {
    COAL: 'coal',
    OIL: 'oil',
    CCGT: 'gas',
    OCGT: 'gas',
    OTHER: 'other',
    NUCLEAR: 'nuclear',
    NPSHYD: 'hydro',
    WIND: 'wind',
    EMBEDDED_WIND_GENERATION: 'wind',
    EMBEDDED_SOLAR_GENERATION: 'solar',
    BIOMASS: 'biomass',
    PS: null,
    BESS: null,
  },
  forecast: carbonIntensityForecast,
  read: async (context) => whereBothReport(await readMetered(context), await readEmbedded(context)),
};
