import type { DateTime } from 'luxon';
import { z } from 'zod';
import { recoverFromNotFound } from '../http';
import type { Sample } from '../ingest/readings';
import { parseTimeMs, readYesterdayAndToday } from '../localTime';
import { parseCsvWithHeading, textOf } from '../reply';
import { megawatts } from '../samples';
import { GENTLE_PACE, type GridSource, type ReadContext } from '../source';

const UTC_OFFSETS = { EST: 'UTC-5', EDT: 'UTC-4' };

const rowSchema = z.object({
  'Time Stamp': z.string(),
  'Time Zone': z.enum(['EST', 'EDT']),
  'Fuel Category': z.string(),
  'Gen MW': megawatts,
});

const getCurrentUrl = (day: DateTime): string =>
  `https://mis.nyiso.com/public/csv/rtfuelmix/${day.toFormat('yyyyMMdd')}rtfuelmix.csv`;

const getAnnouncedUrl = (day: DateTime): string =>
  `https://oasis-postings.prod.nysdi.com/RT_FUEL_MIX/CSV/${day.toFormat('yyyy/MM/dd')}/rtfuelmix-${day.toFormat('yyyyMMdd')}.csv`;

function readDays(context: ReadContext, getUrl: (day: DateTime) => string): Promise<Sample[]> {
  return readYesterdayAndToday(context, async (day) =>
    parseCsvWithHeading(textOf(await context.request(getUrl(day))), 'Time Stamp', rowSchema).map(
      (row) => ({
        series: row['Fuel Category'],
        timeMs: parseTimeMs(
          row['Time Stamp'],
          UTC_OFFSETS[row['Time Zone']],
          'MM/dd/yyyy HH:mm:ss',
        ),
        mw: row['Gen MW'],
      }),
    ),
  );
}

export const nyiso: GridSource = {
  id: 'nyiso',
  name: 'NYISO',
  credit: 'New York Independent System Operator',
  ...GENTLE_PACE,
  hasSpotReadings: true,
  feeds: [
    {
      countryCode: 'USA',
      zone: 'NY',
      caveat: 'Most solar is not reported, and dual-fuel plants are counted as gas.',
    },
  ],
  fuels: {
    'Other Fossil Fuels': 'oil',
    'Dual Fuel': 'gas',
    'Natural Gas': 'gas',
    Nuclear: 'nuclear',
    Hydro: 'hydro',
    Wind: 'wind',
    'Other Renewables': 'other_renewable',
    // The names at the announced address.
    Oil: 'oil',
    Solar: 'solar',
    Other: 'other_renewable',
  },
  read: (context) =>
    recoverFromNotFound(
      () => readDays(context, getCurrentUrl),
      () => readDays(context, getAnnouncedUrl),
    ),
};
