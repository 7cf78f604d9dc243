import { z } from 'zod';
import { MINUTE_MS } from '../../../domain/grid/time';
import type { Sample, SeriesFuels } from '../ingest/readings';
import { parseTimeMs, readEach, timeIn } from '../localTime';
import { extract, checkedCsv, textOf, type Reply } from '../reply';
import { megawatts, samplesAt } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

interface Area {
  region: string;
  folder: string;
  encoding?: string;
  /** Tohoku's monthly file is weeks late, but it has one for each day. */
  isDaily?: boolean;
  stampsPeriodEnd?: boolean;
}

/** In the order of the numbers in their file names. */
const AREAS: Area[] = [
  {
    region: 'Hokkaido',
    folder: 'www.hepco.co.jp/network/con_service/public_document/supply_demand_results/csv',
  },
  {
    region: 'Tohoku',
    folder: 'setsuden.nw.tohoku-epco.co.jp/common/demand/realtime_jukyu',
    isDaily: true,
  },
  { region: 'Tokyo', folder: 'www.tepco.co.jp/forecast/html/images', encoding: 'utf-8' },
  { region: 'Chubu', folder: 'powergrid.chuden.co.jp/denki_yoho_content_data' },
  { region: 'Hokuriku', folder: 'www.rikuden.co.jp/nw/denki-yoho/csv' },
  { region: 'Kansai', folder: 'www.kansai-td.co.jp/interchange/denkiyoho/area-performance' },
  { region: 'Chugoku', folder: 'www.energia.co.jp/nw/jukyuu/sys' },
  { region: 'Shikoku', folder: 'www.yonden.co.jp/nw/supply_demand/csv' },
  { region: 'Kyushu', folder: 'www.kyuden.co.jp/td_area_jukyu/csv', stampsPeriodEnd: true },
  { region: 'Okinawa', folder: 'www.okiden.co.jp/business-support/service/supply-and-demand/csv' },
];

const FUELS: SeriesFuels = {
  '火力(石炭)': 'coal',
  '火力(石油)': 'oil',
  '火力(その他)': 'thermal',
  '火力(LNG)': 'gas',
  その他: 'other',
  原子力: 'nuclear',
  水力: 'hydro',
  風力発電実績: 'wind',
  太陽光発電実績: 'solar',
  地熱: 'geothermal',
  バイオマス: 'biomass',
  // Pumped storage, batteries, demand, tie lines and the total.
  揚水: null,
  蓄電池: null,
  エリア需要: null,
  連系線: null,
  合計: null,
};

const CURTAILMENT = '制御量';

const rowSchema = z.object({ DATE: z.string(), TIME: z.string() }).catchall(megawatts);

function samplesOf(reply: Reply, area: Area, timeZone: string): Sample[] {
  // Some operators write brackets and letters at full width.
  const text = textOf(reply, area.encoding ?? 'shift_jis').normalize('NFKC');
  const table = extract(text, /^.*MW.*\r?\n([^]*)/, 'first line that gives MW as the unit');
  return checkedCsv(table, rowSchema).flatMap(({ DATE, TIME, ...columns }) => {
    const format = DATE.includes('/') ? 'yyyy/M/d H:mm' : 'yyyyMMdd H:mm';
    const stampMs = parseTimeMs(`${DATE} ${TIME}`, timeZone, format);
    const timeMs = area.stampsPeriodEnd ? stampMs - 30 * MINUTE_MS : stampMs;
    return samplesAt(timeMs, columns).filter(({ series }) => !series.includes(CURTAILMENT));
  });
}

/** One source for each area operator, since each has its own host. */
export const japan: GridSource[] = AREAS.map((area, index) => ({
  id: `japan-${area.region.toLowerCase()}`,
  name: 'Japan’s area grid operators',
  credit: 'Supply and demand results of Japan’s transmission and distribution operators',
  ...GENTLE_PACE,
  feeds: [{ countryCode: 'JPN', zone: area.region.toUpperCase(), region: area.region }],
  fuels: FUELS,
  read({ request, nowMs, timeZone }) {
    const today = timeIn(timeZone, nowMs);
    // Hokkaido runs three days late, so its last day can lie in last month's file until the 4th.
    const names = area.isDaily
      ? [today.minus({ days: 1 }), today].map((day) => `realtime_jukyu_${day.toFormat('yyyyMMdd')}`)
      : [today.minus({ days: 4 }), today].map((day) => `eria_jukyu_${day.toFormat('yyyyMM')}`);
    const number = String(index + 1).padStart(2, '0');
    return readEach([...new Set(names)], async (name) =>
      samplesOf(await request(`https://${area.folder}/${name}_${number}.csv`), area, timeZone),
    );
  },
}));
