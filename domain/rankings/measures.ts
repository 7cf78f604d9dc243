import type { GenerationFuel } from '../dataset/content';
import { RENEWABLE_GROUPS, sumGroups } from '../dataset/fuelGroups';
import { computeIntensityGPerKwh, type Generation } from '../emissions/generation';
import { formatIntensity, formatTwh } from '../format/energy';
import { formatCo2, formatPct } from '../format/format';
import { sharePct } from '../util/sum';
import type { AreaFigures } from './areaFigures';

export type MeasureId = 'intensity' | 'co2' | 'generation' | 'renewables' | 'wind-solar' | 'coal';

/** A figure that follows from one year's generation. */
export interface Measure {
  title: string;
  caption: string;
  /** For a segmented control. */
  shortTitle: string;
  /** Its CSV column. */
  column: string;
  /** The unit of a chart's axis, and how many of the measure's own units make one. */
  unit: string;
  valuesPerUnit: number;
  compute(generation: Generation): number | null;
  format(value: number): string;
}

function defineShare(name: string, column: string, groups: readonly GenerationFuel[]): Measure {
  return {
    title: `${name} share`,
    caption: 'Of all generation, rooftop solar included',
    shortTitle: name,
    column,
    unit: '%',
    valuesPerUnit: 1,
    compute: ({ twhByGroup }) => sharePct(sumGroups(twhByGroup, groups), sumGroups(twhByGroup)),
    format: (pct) => formatPct(pct),
  };
}

/** In display order. */
export const MEASURES: Record<MeasureId, Measure> = {
  intensity: {
    title: 'Carbon intensity',
    caption: 'Direct fossil CO₂ per kWh generated',
    shortTitle: 'Intensity',
    column: 'intensityGPerKwh',
    unit: 'g/kWh',
    valuesPerUnit: 1,
    compute: computeIntensityGPerKwh,
    format: formatIntensity,
  },
  co2: {
    title: 'CO₂ a year',
    caption: 'Direct fossil CO₂ from generation',
    shortTitle: 'CO₂',
    column: 'annualCo2T',
    unit: 'Mt',
    valuesPerUnit: 1e6,
    compute: ({ co2T }) => co2T,
    format: formatCo2,
  },
  generation: {
    title: 'Generation',
    caption: 'All plants, rooftop solar included',
    shortTitle: 'Generation',
    column: 'generationTwh',
    unit: 'TWh',
    valuesPerUnit: 1,
    compute: ({ twhByGroup }) => sumGroups(twhByGroup),
    format: formatTwh,
  },
  renewables: defineShare('Renewables', 'renewableGenerationPct', RENEWABLE_GROUPS),
  'wind-solar': defineShare('Wind and solar', 'windSolarGenerationPct', ['wind', 'solar']),
  coal: defineShare('Coal', 'coalGenerationPct', ['coal']),
};

export function formatMeasure({ compute, format }: Measure, generation: Generation): string {
  const value = compute(generation);
  return value === null ? 'No generation' : format(value);
}

/** The year of an area's generation and CO₂, or "listed plants" where it has no statistics. */
export function formatGenerationYear({ generationYear }: AreaFigures): string {
  return String(generationYear ?? 'listed plants');
}

/** Such as "500 TWh · 312 g/kWh · 2025". */
export function summarizeGeneration(figures: AreaFigures): string {
  return [
    formatMeasure(MEASURES.generation, figures.generation),
    formatMeasure(MEASURES.intensity, figures.generation),
    formatGenerationYear(figures),
  ].join(' · ');
}
