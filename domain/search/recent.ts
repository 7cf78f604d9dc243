import { z } from 'zod';
import type { Dataset } from '../dataset/dataset';
import { textReader } from '../dataset/textColumn';
import { getCompanyList } from '../owners/companyList';
import { findCompany } from '../owners/companyTable';
import { findArea } from '../query/area';
import { splitQuery } from './engine/queryWords';
import { parseQuery } from './parseQuery';
import { createPlantSet } from './plantSet';
import type { SearchResult } from './search';
import type { SearchIndex } from './searchIndex';

const MAX_RECENT_RESULTS = 8;

const resultRefSchema = z.object({
  kind: z.enum(['set', 'plant', 'company', 'area']),
  /** A set's query, a plant's or area's id, or a company's name. */
  key: z.string(),
});

/** Identifies a result in any version of the dataset. */
export type ResultRef = z.infer<typeof resultRefSchema>;

export const resultRefsSchema = z.array(resultRefSchema);

export function createResultRef(dataset: Dataset, result: SearchResult): ResultRef {
  const { kind } = result;
  switch (kind) {
    case 'set':
      return { kind, key: result.query };
    case 'plant':
      return { kind, key: dataset.plantAt(result.row).id };
    case 'company':
      return { kind, key: textReader(getCompanyList(dataset).names)(result.company) };
    case 'area':
      return { kind, key: result.area.id };
  }
}

/** Puts `ref` first, and drops its earlier copy and the oldest beyond the limit. */
export function addRecentRef(refs: readonly ResultRef[], ref: ResultRef): ResultRef[] {
  const otherRefs = refs.filter(({ kind, key }) => kind !== ref.kind || key !== ref.key);
  return [ref, ...otherRefs].slice(0, MAX_RECENT_RESULTS);
}

/** Leaves out what the dataset no longer has. */
export function resolveRefs(index: SearchIndex, refs: readonly ResultRef[]): SearchResult[] {
  return refs.flatMap((ref) => resolveRef(index, ref) ?? []);
}

function resolveRef(
  { dataset, keywords }: SearchIndex,
  { kind, key }: ResultRef,
): SearchResult | undefined {
  switch (kind) {
    case 'set': {
      const { phrases, hasNameWord } = parseQuery(keywords, splitQuery(key));
      if (hasNameWord) return undefined;
      return { kind, query: key, filter: createPlantSet(dataset, phrases).filter };
    }
    case 'plant': {
      const row = dataset.rowOf(key);
      return row === undefined ? undefined : { kind, row, otherName: null };
    }
    case 'company': {
      const company = findCompany(dataset, key);
      return company === undefined ? undefined : { kind, company, otherName: null };
    }
    case 'area': {
      const area = findArea(dataset, key);
      return area && { kind, area };
    }
  }
}
