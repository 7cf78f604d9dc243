import { z } from 'zod';
import { HOUR_MS } from '../../../domain/grid/time';
import { parseLocalTimesMs, timeIn } from '../localTime';
import { parseCsvWithHeading, textOf } from '../reply';
import { megawatts, samplesAt } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

const rowSchema = z
  .object({ time: z.string() })
  .catchall(megawatts)
  .transform(({ time, ...mwBySeries }) => ({ time: time.padStart(5, '0'), mwBySeries }));

/** A last row that is further ahead of the server's clock than this is yesterday's. */
const CLOCK_TOLERANCE_MS = HOUR_MS;

export const caiso: GridSource = {
  id: 'caiso',
  name: 'California ISO',
  credit: 'California ISO',
  ...SNAPSHOT_PACE,
  feeds: [
    { countryCode: 'USA', zone: 'CAL', caveat: 'The California ISO covers most of California.' },
  ],
  fuels: {
    coal: 'coal',
    'natural gas': 'gas',
    other: 'other',
    nuclear: 'nuclear',
    'large hydro': 'hydro',
    'small hydro': 'hydro',
    wind: 'wind',
    solar: 'solar',
    geothermal: 'geothermal',
    biomass: 'biomass',
    biogas: 'biomass',
    batteries: null,
    imports: null,
  },
  async read({ request, nowMs, timeZone }) {
    const response = await request('https://www.caiso.com/outlook/current/fuelsource.csv');
    // The case of the headings varies, and a closing 00:00 row belongs to the next day.
    const rows = parseCsvWithHeading(textOf(response).toLowerCase(), 'time', rowSchema)
      .filter(({ time }, index) => index === 0 || time !== '00:00')
      .filter(({ mwBySeries }) => Object.values(mwBySeries).some((mw) => mw !== null));

    // The file has no date, and just after midnight it can still be yesterday's.
    const parseTimesMs = (daysAgo: number): number[] => {
      const date = timeIn(timeZone, nowMs).minus({ days: daysAgo }).toISODate();
      const stamps = rows.map(({ time }) => `${date}T${time}`);
      return parseLocalTimesMs(stamps, timeZone);
    };
    const timesTodayMs = parseTimesMs(0);
    const isYesterday = timesTodayMs.some((timeMs) => timeMs > nowMs + CLOCK_TOLERANCE_MS);
    const timesMs = isYesterday ? parseTimesMs(1) : timesTodayMs;
    return rows.flatMap(({ mwBySeries }, index) => samplesAt(timesMs[index], mwBySeries));
  },
};
