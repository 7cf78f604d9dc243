import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { STATUSES, type Status } from '../model/status';
import { getCompanyList } from '../owners/companyList';
import { getCompanyTable } from '../owners/companyTable';
import { getStakeTable } from '../owners/stakeTable';
import { listAreas } from '../query/area';
import { listTechnologies } from '../query/filterOptions';
import { oncePer } from '../util/memo';
import { listSearchAreas } from './areas';
import { buildNameIndex, type NameIndex } from './engine/nameIndex';
import { processInBatches, type Steps } from './engine/steps';
import type { NameSource } from './engine/tokenize';
import { buildKeywords, type Keywords } from './keywords';
import { createNameSource } from './matchNames';

export type ItemKind = 'plant' | 'company' | 'area';

export interface Segment {
  /** An item is a row of the dataset, or an index of `getCompanyList` or `listSearchAreas`. */
  kind: ItemKind;
  names: NameIndex;
}

/** An immutable snapshot of what has been indexed so far. */
export interface SearchIndex {
  dataset: Dataset;
  keywords: Keywords;
  plantPriors: Float32Array;
  segments: readonly Segment[];
  isComplete: boolean;
}

export interface IndexBuilder {
  /** Null until the first segments can be searched. */
  getIndex(): SearchIndex | null;
  /** Does one short task's worth of the remaining work. */
  advance(): void;
}

/** A fifth of all plants are this large. They are indexed first, and most searches are for them. */
const MIN_LARGE_PLANT_MW = 100;

/** In elements processed. About 15 ms on Hermes. */
const WORK_PER_TASK = 12_000;

/** A retired plant ranks like an operating one of a third of its size. */
const STATUS_PENALTIES: Record<Status, number> = {
  operating: 0,
  construction: 0.2,
  mothballed: 0.3,
  retired: 0.5,
  planned: 0.6,
  other: 0.6,
};

/** A company is larger than the plant that it is named after, yet "drax" means the plant. */
const COMPANY_PENALTY = 1;

/** There is one builder for each dataset, so that any screen can continue another's work. */
export const getIndexBuilder = oncePer((dataset: Dataset): IndexBuilder => {
  let index: SearchIndex | null = null;
  let steps: Steps<void> | null = buildIndex(dataset, (snapshot) => (index = snapshot));
  return {
    getIndex: () => index,
    advance() {
      for (let work = 0; steps && work < WORK_PER_TASK;) {
        const step = steps.next();
        if (step.done) throw new Error('The search index failed to build in an earlier task');
        work += step.value;
        // On Hermes the suspended generator keeps the build's temporary tables alive.
        if (index?.isComplete) steps = null;
      }
    },
  };
});

/** Finishes the index in one block. Screens use `useSearchIndex`, which does not block. */
export function getCompleteIndex(dataset: Dataset): SearchIndex {
  const builder = getIndexBuilder(dataset);
  let index = builder.getIndex();
  while (!index?.isComplete) {
    builder.advance();
    index = builder.getIndex();
  }
  return index;
}

function* buildIndex(dataset: Dataset, publish: (index: SearchIndex) => void): Steps<void> {
  yield* warmCaches(dataset, [listAreas, listSearchAreas]);
  const keywords = yield* buildKeywords(dataset);
  const plantPriors = yield* computePlantPriors(dataset);
  const { capacityMw } = dataset.plants;
  const plants = { names: dataset.names, aliases: dataset.otherNames, priors: plantPriors };

  const segments: Segment[] = [];
  function* addSegment(kind: ItemKind, source: NameSource, isComplete = false): Steps<void> {
    const names = yield* buildNameIndex(source);
    segments.push({ kind, names });
    publish({ dataset, keywords, plantPriors, segments: [...segments], isComplete });
    yield names.entryByRank.length;
  }

  yield* addSegment('area', createNameSource(listSearchAreas(dataset)));
  const isLarge = (row: number): boolean => capacityMw[row] >= MIN_LARGE_PLANT_MW;
  yield* addSegment('plant', { ...plants, includesItem: isLarge });
  yield* warmCaches(dataset, [getUnitTable, listTechnologies]);
  yield* warmCaches(dataset, [getCompanyTable, getStakeTable, getCompanyList]);
  yield* addSegment('company', createCompanySource(dataset));
  yield* addSegment('plant', { ...plants, includesItem: (row) => !isLarge(row) }, true);
}

/** Fills the caches that cost a pass over all plants, one a step, so that no keystroke does. */
function* warmCaches(dataset: Dataset, getters: ((dataset: Dataset) => unknown)[]): Steps<void> {
  for (const getValue of getters) {
    getValue(dataset);
    yield dataset.count;
  }
}

function* computePlantPriors({ count, plants }: Dataset): Steps<Float32Array> {
  const penalties = STATUSES.map((status) => STATUS_PENALTIES[status]);
  const priors = new Float32Array(count);
  yield* processInBatches(count, (start, end) => {
    for (let row = start; row < end; row++) {
      priors[row] = Math.log10(1 + plants.capacityMw[row]) - penalties[plants.status[row]];
    }
  });
  return priors;
}

function createCompanySource(dataset: Dataset): NameSource {
  const { names, aliases, capacityMw } = getCompanyList(dataset);
  const priors = capacityMw.map((mw) => Math.log10(1 + mw) - COMPANY_PENALTY);
  return { names, aliases, priors };
}
