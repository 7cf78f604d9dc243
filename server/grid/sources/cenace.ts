import { z } from 'zod';
import { parseTimeMs } from '../localTime';
import { checkedJson, extract, textOf, unexpected } from '../reply';
import { SNAPSHOT_PACE, type GridSource } from '../source';

/** Captures the second argument of `Plotly.newPlot(id, traces, layout)`. */
const TRACES_PATTERN = /Plotly\.newPlot\(\s*"[^"]*",\s*(\[.*?\}\]),\s+\{/gs;

const tracesSchema = z.array(
  z.object({
    name: z.string(),
    x: z.array(z.string()),
    y: z.object({ dtype: z.literal('f8'), bdata: z.base64() }),
  }),
);

/** Decodes little-endian float64 values. NaN marks the future, and becomes null. */
function decodeValues(base64: string): (number | null)[] {
  const bytes = Buffer.from(base64, 'base64');
  const size = Float64Array.BYTES_PER_ELEMENT;
  return Array.from({ length: bytes.length / size }, (_, index) => {
    const value = bytes.readDoubleLE(index * size);
    return Number.isNaN(value) ? null : value;
  });
}

export const cenace: GridSource = {
  id: 'cenace',
  name: 'CENACE',
  credit: 'Operador Nacional de Electricidad CENACE (Ecuador)',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'ECU' }],
  fuels: {
    Térmica: 'thermal',
    Hidráulica: 'hydro',
    Renovable: 'other_renewable',
    Importación: null,
    Exportación: null,
    'PRODUCCIÓN TOTAL': null,
    'DEMANDA NACIONAL': null,
  },
  async read({ request, timeZone }) {
    const page = textOf(
      await request('https://www.cenace.gob.ec/info-operativa/InformacionOperativa.htm'),
    );
    // The first date and the first stacked chart are today's. The others are of earlier days.
    const date = extract(page, /, (\d{1,2} de \p{L}+ de \d{4})/u, 'date');
    const charts = [...page.matchAll(TRACES_PATTERN)].map(([, traces]) => traces);
    const chart = charts.find((traces) => traces.includes('"stackgroup"'));
    if (!chart) throw unexpected('it has no stacked chart');
    return checkedJson(chart, tracesSchema).flatMap(({ name, x: times, y }) => {
      const values = decodeValues(y.bdata);
      return times.map((time, index) => ({
        series: name,
        timeMs: parseTimeMs(`${date} ${time}`, timeZone, "d 'de' MMMM 'de' yyyy HH:mm", 'es'),
        mw: values[index] ?? null,
      }));
    });
  },
};
