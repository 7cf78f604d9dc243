import { parse as parseHtml, type HTMLElement } from 'node-html-parser';
import { parseTimeMs } from '../localTime';
import { textOf, unexpected } from '../reply';
import { parseNumber } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

const TEXT_HEADINGS = ['Date', 'Time', 'Remarks'];

/** One heading for each column. A heading that spans columns, as "India" does, is repeated. */
function listHeadings(table: HTMLElement): string[] {
  const cells = table.querySelector('tr')?.querySelectorAll('th') ?? [];
  return cells.flatMap((cell) =>
    Array<string>(Number(cell.getAttribute('colspan') ?? 1)).fill(cell.text.trim()),
  );
}

export const pgcb: GridSource = {
  id: 'pgcb',
  name: 'Power Grid Bangladesh',
  credit: 'Power Grid Bangladesh PLC',
  ...GENTLE_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'BGD' }],
  fuels: {
    Coal: 'coal',
    'Liquid Fuel': 'oil',
    Gas: 'gas',
    Nuclear: 'nuclear',
    Hydro: 'hydro',
    Wind: 'wind',
    Solar: 'solar',
    'Generation(MW)': null,
    'Demand(MW)': null,
    Loadshed: null,
    India: null,
    Nepal: null,
  },
  async read({ request, timeZone }) {
    const response = await request('https://erp.powergrid.gov.bd/w/generations/view_generations');
    const table = parseHtml(textOf(response))
      .querySelectorAll('table')
      .find((element) => ['Date', 'Time'].every((name) => listHeadings(element).includes(name)));
    if (!table) throw unexpected('it has no table with the headings Date and Time');

    const headings = listHeadings(table);
    return table.querySelectorAll('tbody tr').flatMap((row) => {
      const cells = row.querySelectorAll('td').map(({ text }) => text.trim());
      const stamp = `${cells[headings.indexOf('Date')]} ${cells[headings.indexOf('Time')]}`;
      const timeMs = parseTimeMs(stamp, timeZone, 'dd-MM-yyyy HH:mm:ss');
      const isAligned = cells.length === headings.length;
      return headings
        .map((series, index) => ({
          series,
          timeMs,
          mw: isAligned ? parseNumber(cells[index]) : NaN,
        }))
        .filter(({ series }) => !TEXT_HEADINGS.includes(series));
    });
  },
};
