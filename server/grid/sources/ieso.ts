import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { parseTimeMs, readYesterdayAndToday } from '../localTime';
import { repeated, xmlOf } from '../reply';
import { megawatts, sumUnits } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

/** The market keeps standard time all year. */
const MARKET_ZONE = 'UTC-5';

const outputSchema = z.object({
  Hour: z.coerce.number().int().min(1).max(24),
  EnergyMW: megawatts.default(null),
});

const generatorSchema = z.object({
  FuelType: z.string(),
  // An empty element is parsed as an empty text.
  Outputs: z.preprocess((outputs) => outputs || {}, z.object({ Output: repeated(outputSchema) })),
});

const documentSchema = z.object({
  IMODocument: z.object({
    IMODocBody: z.object({
      Date: z.iso.date(),
      Generators: z.object({ Generator: repeated(generatorSchema) }),
    }),
  }),
});

export const ieso: GridSource = {
  id: 'ieso',
  name: 'IESO',
  credit: 'Independent Electricity System Operator (Ontario)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'CAN', zone: 'ON', region: 'Ontario' }],
  fuels: {
    GAS: 'gas',
    NUCLEAR: 'nuclear',
    HYDRO: 'hydro',
    WIND: 'wind',
    SOLAR: 'solar',
    BIOFUEL: 'biomass',
    // Batteries.
    OTHER: null,
  },
  read: ({ request, nowMs }) =>
    readYesterdayAndToday({ timeZone: MARKET_ZONE, nowMs }, async (day, isToday) => {
      const suffix = isToday ? '' : day.toFormat('_yyyyMMdd');
      const reply = await request(
        `https://reports-public.ieso.ca/public/GenOutputCapability/PUB_GenOutputCapability${suffix}.xml`,
      );
      const report = xmlOf(reply, documentSchema).IMODocument.IMODocBody;
      const midnightMs = parseTimeMs(report.Date, MARKET_ZONE);
      return sumUnits(
        report.Generators.Generator.flatMap(({ FuelType: series, Outputs }) =>
          Outputs.Output.map(({ Hour: hourEnd, EnergyMW: mw }) => ({
            series,
            timeMs: midnightMs + (hourEnd - 1) * HOUR_MS,
            mw,
          })),
        ),
      );
    }),
};
