import { HOUR_MS } from '../../../domain/grid/time';
import { recording } from './recordedGrid';

/** Returns the value to write in place of a recorded one. Each series is visited oldest first. */
export type Edit = (sample: {
  series: string;
  timeMs: number;
  mw: number;
}) => number | string | null;

const readJson = (file: string) => JSON.parse(String(recording(file)));

function editEnergyChartsV1(change: Edit) {
  const response = readJson('energy-charts/v1_de_2025-03-30.json');
  for (const type of response.production_types) {
    type.data = type.data.map((mw, index) =>
      change({ series: type.name, timeMs: response.unix_seconds[index] * 1000, mw }),
    );
  }
  return JSON.stringify(response);
}

function editEnergyChartsV2(change: Edit) {
  const response = readJson('energy-charts/v2_it_2026-11-21.json');
  for (const { timestamp, values } of response.data) {
    for (const [series, mw] of Object.entries<number | null>(values)) {
      if (mw !== null) values[series] = change({ series, timeMs: Date.parse(timestamp), mw });
    }
  }
  return JSON.stringify(response);
}

/** Lists every point of the hourly curves, so that each can be edited. */
function editEntsoe(change: Edit) {
  const document = String(recording('entsoe/FR_2024-06-15.xml')).replaceAll('>A03<', '>A01<');
  return document.replace(/<TimeSeries>.*?<\/TimeSeries>/gs, (timeSeries) => {
    const series = /<psrType>(\w+)/.exec(timeSeries)![1];
    return timeSeries.replace(/<Period>.*?<\/Period>/gs, (period) => {
      const [startMs, endMs] = period.match(/\d{4}-[^<]+Z/g)!.map(Date.parse);
      const matches = [...period.matchAll(/<position>(\d+)<.*?<quantity>([^<]+)/gs)];
      const mwByIndex = new Map(
        matches.map(([, position, mw]) => [Number(position) - 1, Number(mw)]),
      );
      let mw = 0;
      const points = Array.from({ length: (endMs - startMs) / HOUR_MS }, (_, index) => {
        mw = mwByIndex.get(index) ?? mw;
        const value = change({ series, timeMs: startMs + index * HOUR_MS, mw }) ?? '';
        return `<Point><position>${index + 1}</position><quantity>${value}</quantity></Point>`;
      });
      return period.replace(/<Point>.*<\/Point>/s, points.join(''));
    });
  });
}

function editCoes(change: Edit) {
  const response = readJson('coes/2025-09-09.json');
  for (const { Name: series, Data: points } of response.GraficoTipoCombustible.Series) {
    for (const point of points) {
      const timeMs = Date.parse(`${point.Nombre} GMT-5`) - HOUR_MS / 2;
      point.Valor = change({ series, timeMs, mw: point.Valor });
    }
  }
  return JSON.stringify(response);
}

function editCaiso(change: Edit) {
  const lines = String(recording('caiso/2026-11-13.csv')).trim().split(/\r?\n/);
  const [headings, ...rows] = lines.map((line) => line.split(','));
  const editedRows = rows.map(([time, ...values]) => {
    const timeMs = Date.parse(`2026-11-13T${time}-08:00`);
    return [
      time,
      ...values.map((mw, index) => change({ series: headings[index + 1], timeMs, mw: Number(mw) })),
    ];
  });
  return [headings, ...editedRows].join('\n');
}

/** `clean` matches one large zero-carbon series, and `small` one minor series. */
// prettier-ignore
export const EDITABLE_DAYS = [
  { gridId: 'DEU', url: 'public_power', lastHour: '2025-03-30T11:00Z', edit: editEnergyChartsV1,
    clean: /Run-of-River/, small: /Biomass/, fossil: /^Fossil/ },
  { gridId: 'ITA', url: 'public_power', lastHour: '2026-11-21T11:00Z', edit: editEnergyChartsV2,
    clean: /run_of_river/, small: /biomass/, fossil: /^fossil/ },
  { gridId: 'FRA', url: 'documentType=A75', lastHour: '2024-06-15T12:00Z', edit: editEntsoe,
    clean: /B11/, small: /B01/, fossil: /B0[2-8]/ },
  { gridId: 'PER', url: 'fechaInicial=09/09/2025', lastHour: '2025-09-10T04:00Z', edit: editCoes,
    clean: /HÍDRICO/, small: /BAGAZO/, fossil: /^(GAS|CARBÓN|DIESEL|RESIDUAL)/ },
  { gridId: 'USA/CAL', url: 'fuelsource.csv', lastHour: '2026-11-13T23:00Z', edit: editCaiso,
    clean: /Large Hydro/, small: /Biomass/, fossil: /Coal|Natural Gas/ },
] as const;
