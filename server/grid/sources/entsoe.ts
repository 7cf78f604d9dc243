import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../../../domain/grid/time';
import type { Sample, SeriesFuels } from '../ingest/readings';
import { parseTimeMs, windowOf } from '../localTime';
import { repeated, unexpected, xmlOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';
import { europeanFeeds } from './europe';

const FEEDS = europeanFeeds({
  AUT: '10YAT-APG------L',
  BEL: '10YBE----------2',
  BGR: '10YCA-BULGARIA-R',
  BIH: '10YBA-JPCC-----D',
  CHE: '10YCH-SWISSGRIDZ',
  CYP: '10YCY-1001A0003J',
  CZE: '10YCZ-CEPS-----N',
  DEU: '10Y1001A1001A83F',
  DNK: '10Y1001A1001A65H',
  ESP: '10YES-REE------0',
  EST: '10Y1001A1001A39I',
  FIN: '10YFI-1--------U',
  FRA: '10YFR-RTE------C',
  GEO: '10Y1001A1001B012',
  GRC: '10YGR-HTSO-----Y',
  HRV: '10YHR-HEP------M',
  HUN: '10YHU-MAVIR----U',
  IRL: '10YIE-1001A00010',
  ITA: '10YIT-GRTN-----B',
  LTU: '10YLT-1001A0008Q',
  LUX: '10YLU-CEGEDEL-NQ',
  LVA: '10YLV-1001A00074',
  MDA: '10Y1001A1001A990',
  MKD: '10YMK-MEPSO----8',
  MNE: '10YCS-CG-TSO---S',
  NLD: '10YNL----------L',
  NOR: '10YNO-0--------C',
  POL: '10YPL-AREA-----S',
  PRT: '10YPT-REN------W',
  ROU: '10YRO-TEL------P',
  SRB: '10YCS-SERBIATSOV',
  SVK: '10YSK-SEPS-----K',
  SVN: '10YSI-ELES-----O',
  SWE: '10YSE-1--------K',
  XKX: '10Y1001C--00100H',
});

const FUELS: SeriesFuels = {
  B01: 'biomass',
  B02: 'coal',
  B03: 'coal',
  B04: 'gas',
  B05: 'coal',
  B06: 'oil',
  B07: 'oil_shale',
  B08: 'peat',
  B09: 'geothermal',
  B10: null,
  B11: 'hydro',
  B12: 'hydro',
  B13: 'wave_tidal',
  B14: 'nuclear',
  B15: 'other_renewable',
  B16: 'solar',
  B17: 'waste',
  B18: 'wind',
  B19: 'wind',
  B20: 'other',
  B25: null,
};

const STEP_MINUTES = { PT15M: 15, PT30M: 30, PT60M: 60 };

/** The platform answers for at most a year, and one point can stand for a whole period. */
const MAX_PERIOD_MS = 366 * DAY_MS;

const instant = z.string().transform((text) => parseTimeMs(text, 'utc'));

const periodSchema = z.object({
  timeInterval: z
    .object({ start: instant, end: instant })
    .refine(({ start, end }) => end - start <= MAX_PERIOD_MS, 'it is longer than a year'),
  resolution: z.enum(['PT15M', 'PT30M', 'PT60M']),
  Point: repeated(z.object({ position: z.coerce.number().int().min(1), quantity: megawatts })),
});

const seriesSchema = z.object({
  'outBiddingZone_Domain.mRID': z.string().optional(),
  'quantity_Measure_Unit.name': z.literal('MAW').optional(),
  curveType: z.enum(['A01', 'A03']),
  MktPSRType: z.object({ psrType: z.string().regex(/^[A-Z]\d\d$/) }),
  Period: repeated(periodSchema),
});

const documentSchema = z.object({
  GL_MarketDocument: z.object({ TimeSeries: repeated(seriesSchema) }).optional(),
  Acknowledgement_MarketDocument: z.object({ Reason: z.object({ text: z.string() }) }).optional(),
});

/** Curve A03 leaves out a point that repeats the one before, up to the period's own end. */
function samplesOf({ curveType, MktPSRType, Period }: z.infer<typeof seriesSchema>): Sample[] {
  return Period.flatMap(({ timeInterval: { start, end }, resolution, Point }) => {
    const stepMs = STEP_MINUTES[resolution] * MINUTE_MS;
    const listed = new Map(Point.map(({ position, quantity }) => [position - 1, quantity]));
    let mw: number | null = null;
    return Array.from({ length: Math.ceil((end - start) / stepMs) }, (_, index) => {
      mw = listed.get(index) ?? (curveType === 'A03' ? mw : null);
      return { series: MktPSRType.psrType, timeMs: start + index * stepMs, mw };
    });
  });
}

export function entsoe(token: string): GridSource {
  return {
    id: 'entsoe',
    name: 'ENTSO-E',
    credit: 'ENTSO-E Transparency Platform',
    secret: token,
    ...GENTLE_PACE,
    feeds: FEEDS,
    fuels: FUELS,
    async read({ request, key, nowMs }) {
      const { start, end } = windowOf(nowMs, 'yyyyMMddHHmm');
      const reply = await request(
        `https://web-api.tp.entsoe.eu/api?documentType=A75&processType=A16&in_Domain=${key}&periodStart=${start}&periodEnd=${end}`,
        // A redirect would carry the token to wherever it points.
        { headers: { SECURITY_TOKEN: token }, redirect: 'error' },
      );
      const document = xmlOf(reply, documentSchema);
      if (document.GL_MarketDocument) {
        // A series that flows out of the zone is consumption.
        return document.GL_MarketDocument.TimeSeries.filter(
          (series) => series['outBiddingZone_Domain.mRID'] === undefined,
        ).flatMap(samplesOf);
      }
      const reason = document.Acknowledgement_MarketDocument?.Reason.text;
      if (reason?.startsWith('No matching data found')) return [];
      throw unexpected(reason ?? 'it is not a market document');
    },
  };
}
