import type { Source } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { CO2_BASES, type Co2Basis, type Co2Figure } from '../model/factors';
import { findSources } from './basis';
import { SITE_SHARE_LABEL } from './plantBasis';

/** In the order of the chart's bars. An estimated figure in a history is a share of a site's report. */
const SERIES_LABELS: Record<Co2Basis, string> = {
  reported: CO2_BASES.reported,
  estimated: SITE_SHARE_LABEL,
  modelled: CO2_BASES.modelled,
};

export interface Co2Series {
  basis: Co2Basis;
  label: string;
  /** In tonnes, one for each year. */
  values: (number | null)[];
}

export interface Co2ByYear {
  years: number[];
  series: Co2Series[];
  sources: Source[];
  /** Says which figures are CO₂-equivalent, include heat or cover a fiscal year. */
  scopes: string[];
}

/** `history` must not be empty. */
export function computeCo2ByYear(dataset: Dataset, history: readonly Co2Figure[]): Co2ByYear {
  const firstYear = history[0].year;
  const yearCount = history[history.length - 1].year - firstYear + 1;
  const years = Array.from({ length: yearCount }, (_, index) => firstYear + index);
  const series: Co2Series[] = [];
  const sources = new Set<Source>();
  const scopes: string[] = [];

  for (const basis of Object.keys(SERIES_LABELS) as Co2Basis[]) {
    const figures = history.filter((figure) => figure.basis === basis);
    if (figures.length === 0) continue;
    const label = SERIES_LABELS[basis];
    const values = years.map(
      (year) => figures.find((figure) => figure.year === year)?.co2T ?? null,
    );
    series.push({ basis, label, values });

    for (const source of findSources(
      dataset,
      figures.map(({ sourceId }) => sourceId),
    )) {
      if (source.co2Scope && !sources.has(source)) scopes.push(`${label}: ${source.co2Scope}.`);
      sources.add(source);
    }
  }
  return { years, series, sources: [...sources], scopes };
}
