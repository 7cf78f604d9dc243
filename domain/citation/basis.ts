import type { Source } from '../dataset/content';
import { formatSourceName, type Dataset } from '../dataset/dataset';
import { formatDate } from '../format/format';

/** The id of the source of every country's generation and capacity. */
export const NATIONAL_STATISTICS_SOURCE_ID = 'ember';

/** One of the dataset's sources, or a publication outside it such as a live feed. */
export type CitedSource = Pick<
  Source,
  'publisher' | 'title' | 'release' | 'licence' | 'co2Scope'
> & {
  url?: string;
};

/** What a figure rests on. */
export interface Basis {
  /** One or two words shown beside the figure, such as "Reported 2025". */
  label: string;
  /** How the figure is computed, in a few sentences. */
  method: string;
  /** The main source first. */
  sources: readonly CitedSource[];
}

export interface CitedFigure {
  /** The plant, area or company that the figure describes. */
  subject: string;
  /** What the figure measures, such as "Annual CO₂". */
  label: string;
  /** Formatted, with its unit. */
  value: string;
  basis: Basis;
}

/** Returns each source once, in the order of `sourceIds`. Skips ids that `dataset` does not have. */
export function findSources(dataset: Dataset, sourceIds: readonly string[]): Source[] {
  return [...new Set(sourceIds)].flatMap(
    (sourceId) => dataset.sources.find(({ id }) => id === sourceId) ?? [],
  );
}

/** Such as "Ember, Yearly Electricity Data, 2026 (CC BY 4.0)", with "; " between sources. */
export function formatSources(sources: readonly CitedSource[]): string {
  return sources.map((source) => `${formatSourceName(source)} (${source.licence})`).join('; ');
}

/** As `formatSources`, but names each publisher and licence once, to fit on an image. */
export function formatCredits(sources: readonly CitedSource[]): string {
  const worksByCredit = new Map<string, string[]>();
  for (const { publisher, licence, title, release } of new Set(sources)) {
    const credit = `${publisher} (${licence})`;
    worksByCredit.set(credit, [...(worksByCredit.get(credit) ?? []), `${title}, ${release}`]);
  }
  return [...worksByCredit].map(([credit, works]) => `${credit}: ${works.join('; ')}.`).join(' ');
}

/** One sentence for each source whose figures are not CO₂ for power in a calendar year. */
export function listCo2Scopes(sources: readonly CitedSource[]): string[] {
  return [...new Set(sources)].flatMap(({ publisher, co2Scope }) =>
    co2Scope ? `Figures from ${publisher} are ${co2Scope}.` : [],
  );
}

/** Such as "Wattglobe dataset 10dea685a26c of 1 Aug 2026". */
export function formatDatasetVersion({ version, publishedDate }: Dataset): string {
  return `Wattglobe dataset ${version} of ${formatDate(publishedDate)}`;
}

export function formatCitation(dataset: Dataset, figure: CitedFigure): string {
  const { subject, label, value, basis } = figure;
  const sentences = [
    `${subject}. ${label}: ${value} (${basis.label}).`,
    `${formatDatasetVersion(dataset)}.`,
  ];
  if (basis.sources.length > 0) sentences.push(`Based on ${formatSources(basis.sources)}.`);
  sentences.push(...listCo2Scopes(basis.sources));
  if (dataset.notice !== null) sentences.push(dataset.notice);
  return sentences.join(' ');
}
