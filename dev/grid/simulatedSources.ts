import type { Dataset } from '../../domain/dataset/dataset';
import { GRID_COUNTRY_CODES } from '../../domain/grid/coverage';
import { GRID_FUELS, type GridMix } from '../../domain/grid/fuels';
import { getGridLocation, type GridId } from '../../domain/grid/grids';
import { HOUR_MS, hourOf, HOURS_PER_WEEK, MINUTE_MS } from '../../domain/grid/time';
import { GRID_ZONES } from '../../domain/grid/zones';
import { computeGridProfile } from '../../server/grid/profile/profile';
import { samplesAt } from '../../server/grid/samples';
import { computeFigures } from '../../server/grid/snapshot/figures';
import type { Feed, ForecastSource, GridSource } from '../../server/grid/source';
import { carbonIntensityForecast } from '../../server/grid/sources/carbonIntensityForecast';
import { energyChartsForecast } from '../../server/grid/sources/energyChartsForecast';
import { estimateMeanMix } from './meanMix';
import { simulateMix } from './simulateMix';

const LABELS = {
  name: 'Simulated feed',
  credit: 'Made up for development from the country’s fuel mix',
};

const REFRESH_MS = 5 * MINUTE_MS;
const FORECAST_STEP_MS = 30 * MINUTE_MS;
const FORECAST_POINT_COUNT = 72;

/** These run as late as their real feeds, so that the screens show stale and partial grids. */
const DELAY_HOURS: Partial<Record<GridId, number>> = {
  PER: 7,
  USA: 14,
  'USA/FLA': 14,
  'USA/MIDW': 14,
  'JPN/HOKKAIDO': 72,
};

/** The countries that are served as the sum of their zones. */
const SUMMED_COUNTRY_CODES = ['CAN', 'JPN'];

/** A key is a file name, so it has a hyphen for the slash of a zone's id. */
const toGridId = (key: string): GridId => key.replace('-', '/') as GridId;

const FEEDS: Feed[] = [
  ...GRID_COUNTRY_CODES.filter((code) => !SUMMED_COUNTRY_CODES.includes(code)).map(
    (countryCode) => ({ countryCode }),
  ),
  ...GRID_ZONES.map(({ countryCode, code, name }) => ({
    countryCode,
    zone: code,
    key: `${countryCode}-${code}`,
    region: SUMMED_COUNTRY_CODES.includes(countryCode) ? name : undefined,
  })),
];

function createSimulator(dataset: Dataset, id: GridId): (timeMs: number) => GridMix {
  const meanMix = estimateMeanMix(dataset, id);
  const location = getGridLocation(id);
  return (timeMs) => {
    const mix = simulateMix(location, meanMix, timeMs);
    // As the real Dutch feed does, report solar as unknown fuel.
    return id === 'NLD' && mix.solar !== undefined ? { ...mix, solar: 0, other: mix.solar } : mix;
  };
}

function simulateForecast(dataset: Dataset, { measure, feeds }: ForecastSource): ForecastSource {
  return {
    ...LABELS,
    measure,
    refreshMs: REFRESH_MS,
    feeds: feeds.map(({ countryCode }) => ({ countryCode })),
    async read({ key, nowMs }) {
      const simulate = createSimulator(dataset, toGridId(key));
      const { factors } = computeGridProfile(dataset, toGridId(key));
      const figure = measure === 'carbon_intensity' ? 'carbonIntensityGPerKwh' : 'renewablePct';
      return Array.from({ length: FORECAST_POINT_COUNT }, (_, index) => {
        const timeMs = hourOf(nowMs) + index * FORECAST_STEP_MS;
        // The server takes a forecast of zero for a gap.
        return { timeMs, value: Math.max(1, computeFigures(simulate(timeMs), factors)[figure]) };
      });
    },
  };
}

/** Made-up feeds for every grid. They call nothing, and have history directories of their own. */
export function simulatedSources(dataset: Dataset): GridSource[] {
  const source: GridSource = {
    id: 'simulated',
    ...LABELS,
    notice: 'Simulated',
    requestGapMs: 0,
    refreshMs: REFRESH_MS,
    feeds: FEEDS,
    fuels: Object.fromEntries(GRID_FUELS.map((fuel) => [fuel, fuel])),
    async read({ key, nowMs }) {
      const id = toGridId(key);
      const simulate = createSimulator(dataset, id);
      const newestMs = hourOf(nowMs) - (DELAY_HOURS[id] ?? 0) * HOUR_MS;
      return Array.from(
        { length: HOURS_PER_WEEK + 1 },
        (_, age) => newestMs - age * HOUR_MS,
      ).flatMap((startMs) => samplesAt(startMs, simulate(startMs + HOUR_MS / 2)));
    },
  };
  const forecastSources = [energyChartsForecast, carbonIntensityForecast].map((forecast) => ({
    ...source,
    id: `simulated-${forecast.measure}`,
    feeds: [],
    forecast: simulateForecast(dataset, forecast),
  }));
  return [source, ...forecastSources];
}
