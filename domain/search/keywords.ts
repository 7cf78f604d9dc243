import type { Dataset } from '../dataset/dataset';
import { FUEL_PROFILES, FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import { AREA_GROUPS } from '../query/area';
import { fold } from '../util/fold';
import { listSearchAreas, type SearchArea } from './areas';
import { OPTIONAL_WORD_PENALTIES, REGION_WORDS } from './engine/commonWords';
import { buildDictionary, type Dictionary } from './engine/dictionary';
import type { Steps } from './engine/steps';
import type { Facet } from './facets';
import {
  FUEL_PHRASES,
  RENEWABLE_PHRASES,
  STATUS_PHRASES,
  SUPERLATIVES,
  TECHNOLOGY_PHRASES,
} from './synonyms';

/** The phrases that stand for a property of plants, such as "coal" or "united kingdom". */
export interface Keywords {
  /** A phrase can have several meanings: Georgia is a country and a state. */
  facetsByPhrase: Map<string, Facet[]>;
  /** The optional words and the words of each phrase, the likeliest first. */
  words: string[];
  /** Of `words`. */
  dictionary: Dictionary;
}

const REGION_TYPE = new RegExp(` (${REGION_WORDS.join('|')})$`);

/** Many countries have regions of these names, and few people mean one by them. */
const COMPASS_NAME = /^((north|south|east|west)(ern)? ?|central|centre)+$/;

/** Folding one name costs as much as tokenizing about this many words of a page. */
const WORK_PER_AREA = 10;

export function* buildKeywords(dataset: Dataset): Steps<Keywords> {
  const facetsByPhrase = new Map<string, Facet[]>(SUPERLATIVES.map((word) => [word, []]));
  const words = new Set(OPTIONAL_WORD_PENALTIES.keys());
  function addFacet(group: Facet['group'], value: string, phrases: readonly string[]): void {
    for (const phrase of new Set(phrases)) {
      facetsByPhrase.set(phrase, [...(facetsByPhrase.get(phrase) ?? []), { group, value }]);
      phrase.split(' ').forEach((word) => words.add(word));
    }
  }

  for (const fuel of FUELS) {
    addFacet('fuels', fuel, FUEL_PHRASES[fuel]);
    if (FUEL_PROFILES[fuel].isRenewable) addFacet('fuels', fuel, RENEWABLE_PHRASES);
  }
  for (const status of STATUSES) addFacet('statuses', status, STATUS_PHRASES[status]);
  for (const name of new Set(dataset.technologySets.flat())) {
    const phrases = [fold(name), ...(TECHNOLOGY_PHRASES[name] ?? [])];
    addFacet(
      'technologies',
      name,
      phrases.filter((phrase) => !facetsByPhrase.has(phrase)),
    );
  }

  const reservedPhrases = new Set([...facetsByPhrase.keys(), ...OPTIONAL_WORD_PENALTIES.keys()]);
  const areas = [...listSearchAreas(dataset)].sort((a, b) => b.weightMw - a.weightMw);
  yield areas.length;
  for (const area of areas) {
    const phrases = listAreaPhrases(area).filter((phrase) => !reservedPhrases.has(phrase));
    for (const group of AREA_GROUPS) {
      area.area[group].forEach((value) => addFacet(group, value, phrases));
    }
    yield WORK_PER_AREA;
  }

  const wordList = Array.from(words);
  return { facetsByPhrase, words: wordList, dictionary: yield* buildDictionary(wordList) };
}

function listAreaPhrases({ name, everydayNames }: SearchArea): string[] {
  const phrase = fold(name).replace(REGION_TYPE, '');
  return COMPASS_NAME.test(phrase) ? [] : [phrase, ...everydayNames.map(fold)];
}
