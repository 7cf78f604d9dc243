import { formatIntensity } from '../../../domain/format/energy';
import { formatPct } from '../../../domain/format/format';
import type { HourFigures } from '../../../domain/grid/day';
import { INTENSITY_BANDS, RENEWABLE_BANDS, type ColorBands } from '../../theme/gridColors';
import type { LiveGridParams } from '../shared/navigation/routes';

export type GridMeasure = NonNullable<LiveGridParams['measure']>;

interface MeasureView {
  field: Exclude<keyof HourFigures, 'period'>;
  bands: ColorBands;
  /** Shown beside the legend. */
  unit: string;
  format(value: number): string;
}

export const MEASURE_VIEWS: Record<GridMeasure, MeasureView> = {
  intensity: {
    field: 'carbonIntensityGPerKwh',
    bands: INTENSITY_BANDS,
    unit: 'g CO₂/kWh',
    format: formatIntensity,
  },
  renewable: {
    field: 'renewablePct',
    bands: RENEWABLE_BANDS,
    unit: '% renewable',
    format: formatPct,
  },
};

export const MEASURE_OPTIONS: { value: GridMeasure; label: string }[] = [
  { value: 'intensity', label: 'Intensity' },
  { value: 'renewable', label: 'Renewable' },
];
