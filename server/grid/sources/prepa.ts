import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { extract, parseJavaScriptLiteral, textOf, unexpected } from '../reply';
import { megawatts, parseNumber, sumUnits } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const TOTAL_METRIC = 'Total de Generación';

const metricsSchema = z.array(z.object({ Desc: z.string(), value: megawatts }));
const sharesSchema = z.array(z.object({ fuel: z.string(), value: z.unknown() }));
const sitesSchema = z.array(z.object({ Type: z.string(), Desc: z.string(), SiteTotal: megawatts }));

function parseConstant<Value>(script: string, name: string, schema: z.ZodType<Value>): Value {
  const pattern = new RegExp(`\\b${name}\\s*=([^]*?);\\s*$`, 'm');
  return parseJavaScriptLiteral(extract(script, pattern, name), schema);
}

export const prepa: GridSource = {
  id: 'prepa',
  name: 'PREPA',
  credit: 'Puerto Rico Electric Power Authority',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [
    {
      countryCode: 'PRI',
      caveat: 'Fossil fuels are published as whole percentages. Rooftop solar is not reported.',
    },
  ],
  fuels: {
    Coal: 'coal',
    Bunker: 'oil',
    Diesel: 'oil',
    LNG: 'gas',
    Wind: 'wind',
    Solar: 'solar',
    Landfill: 'biomass',
    // The renewable sites give this in MW.
    Renew: null,
  },
  async read({ request, timeZone }) {
    const script = textOf(await request('https://operationdata.prepa.pr.gov/dataSource.js'));
    const stamp = parseConstant(script, 'dataFechaAcualizado', z.string());
    const timeMs = parseTimeMs(stamp, timeZone, 'M/d/yyyy h:mm:ss a');
    const metrics = parseConstant(script, 'dataMetrics', metricsSchema);
    const totalMw = metrics.find(({ Desc }) => Desc === TOTAL_METRIC)?.value;
    if (!totalMw) throw unexpected(`it has no "${TOTAL_METRIC}"`);

    const fuels = parseConstant(script, 'dataByFuel', sharesSchema).map(({ fuel, value }) => {
      const pct = parseNumber(value);
      return { series: fuel, timeMs, mw: pct === null ? null : (pct * totalMw) / 100 };
    });
    const renewableSites = parseConstant(script, 'dataLoadPerSite', sitesSchema)
      .filter(({ Type }) => Type === 'Renovable')
      .map(({ Desc, SiteTotal }) => ({ series: Desc, timeMs, mw: SiteTotal }));
    return [...fuels, ...sumUnits(renewableSites)];
  },
};
