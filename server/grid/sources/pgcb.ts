import { parse as parseHtml, type HTMLElement } from 'node-html-parser';
import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { parseTimeMs } from '../localTime';
import { checked, textOf, unexpected } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

/** In the table's order. Totals come before them, and imports after. */
const FUELS = {
  Gas: 'gas',
  'Liquid Fuel': 'oil',
  Coal: 'coal',
  Hydro: 'hydro',
  Solar: 'solar',
  Wind: 'wind',
} as const;
const FUEL_COLUMNS = Object.keys(FUELS);
const FIRST_FUEL_COLUMN = 5;

const rowSchema = z.array(z.string()).length(16);

const textsOf = (parent: HTMLElement, selector: string): string[] =>
  parent.querySelectorAll(selector).map(({ text }) => text.trim());

function hasFuelColumns(table: HTMLElement): boolean {
  const headings = textsOf(table, 'th');
  return FUEL_COLUMNS.every((name, index) => headings[FIRST_FUEL_COLUMN + index] === name);
}

export const pgcb: GridSource = {
  id: 'pgcb',
  name: 'Power Grid Bangladesh',
  credit: 'Power Grid Bangladesh PLC',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'BGD' }],
  fuels: FUELS,
  async read({ request, timeZone }) {
    const reply = await request('https://erp.pgcb.gov.bd/web/generations/view_generations');
    const table = parseHtml(textOf(reply)).querySelectorAll('table').find(hasFuelColumns);
    if (!table) throw unexpected('it has no table with the known fuel columns');
    return table.querySelectorAll('tbody tr').flatMap((row) => {
      const cells = checked(textsOf(row, 'td'), rowSchema);
      const endMs = parseTimeMs(`${cells[0]} ${cells[1]}`, timeZone, 'dd-MM-yyyy HH:mm:ss');
      // The evening peak has an extra row at half past seven.
      if (endMs % HOUR_MS !== 0) return [];
      return FUEL_COLUMNS.map((series, index) => ({
        series,
        timeMs: endMs - HOUR_MS,
        mw: checked(cells[FIRST_FUEL_COLUMN + index], megawatts),
      }));
    });
  },
};
