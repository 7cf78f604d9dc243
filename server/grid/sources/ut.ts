import type { DateTime } from 'luxon';
import { parse as parseHtml } from 'node-html-parser';
import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, readYesterdayAndToday } from '../localTime';
import {
  checked,
  elementOf,
  extract,
  checkedJson,
  parseJavaScriptLiteral,
  textOf,
  unexpected,
  type Reply,
} from '../reply';
import { finishedHours, megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const PAGE_URL = 'https://estadistico.ut.com.sv/OperacionDiaria.aspx';
const HIDDEN_INPUTS = ['__VIEWSTATE', '__VIEWSTATEGENERATOR', '__EVENTVALIDATION'];
const FUEL_DAY_HOUR = 'DataItem2,DataItem3,DataItem1';

const storageSchema = z.object({
  EncodeMaps: z.record(z.string(), z.array(z.unknown())),
  Slices: z.array(
    z.object({ KeyIds: z.array(z.string()), Data: z.record(z.string(), z.unknown()) }),
  ),
});

const resultSchema = z.object({
  pivotDashboardItem1: z.object({ ItemData: z.object({ DataStorageDTO: storageSchema }) }),
});

const indexesSchema = z.array(z.number());
const cellKeySchema = z.tuple([z.string(), z.string(), z.int().min(0).max(23)]);
const cellSchema = z.object({ 0: megawatts.default(null) });

function callbackFor(day: DateTime): string {
  const encode = (value: object): string => encodeURIComponent(JSON.stringify(value));
  const parameters = encode([
    {
      name: 'FechaConsulta',
      value: day.toISO({ includeOffset: false }),
      type: 'System.DateTime',
      allowMultiselect: false,
      selectAll: false,
    },
  ]);
  const items = encode({
    pivotDashboardItem1: {},
    chartDashboardItem1: {},
    gridDashboardItem1: {},
    gridDashboardItem2: {},
    gridDashboardItem3: {},
  });
  const url = `DXDD.axd?action=DashboardItemBatchGetAction&dashboardId=DashboardID&parameters=${parameters}&items=${items}`;
  return `c1:${JSON.stringify({ url, method: 'GET', data: '' })}`;
}

/** The pivot table keys each cell by its positions in the lists of fuels, days and hours. */
function parseSamples(reply: Reply, timeZone: string): Sample[] {
  const literal = extract(textOf(reply), /'result':('.*')\}\)\s*$/s, 'result');
  const result = parseJavaScriptLiteral(literal, z.string());
  const { EncodeMaps, Slices } = checkedJson(result, resultSchema).pivotDashboardItem1.ItemData
    .DataStorageDTO;
  const slice = Slices.find(({ KeyIds }) => KeyIds.join() === FUEL_DAY_HOUR);
  if (!slice) throw unexpected('it has no table by fuel, day and hour');
  return Object.entries(slice.Data).map(([key, cell]) => {
    const labels = checkedJson(key, indexesSchema).map(
      (at, axis) => EncodeMaps[slice.KeyIds[axis]]?.[at],
    );
    const [series, day, hour] = checked(labels, cellKeySchema);
    return {
      series,
      timeMs: parseTimeMs(day, timeZone) + hour * HOUR_MS,
      mw: checked(cell, cellSchema)[0],
    };
  });
}

export const ut: GridSource = {
  id: 'ut',
  name: 'Unidad de Transacciones',
  credit: 'Unidad de Transacciones (El Salvador)',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'SLV' }],
  fuels: {
    Térmico: 'thermal',
    Hidroeléctrico: 'hydro',
    Eólico: 'wind',
    Solar: 'solar',
    Geotérmico: 'geothermal',
    Biomasa: 'biomass',
    Interconexión: null,
  },
  async read(context) {
    // The dashboard answers only within the session that its page opens.
    const opening = await context.request(PAGE_URL);
    const page = parseHtml(textOf(opening));
    const state = HIDDEN_INPUTS.map((name) => [
      name,
      elementOf(page, `input[name="${name}"]`).getAttribute('value') ?? '',
    ]);
    const cookies = opening.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);

    return readYesterdayAndToday(context, async (day) => {
      const reply = await context.request(PAGE_URL, {
        method: 'POST',
        headers: { Cookie: cookies.join('; ') },
        body: new URLSearchParams([
          ...state,
          ['__CALLBACKID', 'ASPxDashboardViewer1'],
          ['__CALLBACKPARAM', callbackFor(day)],
        ]),
      });
      return finishedHours(parseSamples(reply, context.timeZone), context.nowMs);
    });
  },
};
