import { joinCells, packText } from '../dataset/textColumn';
import { oncePer } from '../util/memo';
import { buildNameIndex } from './engine/nameIndex';
import { createQueryWords, splitQuery } from './engine/queryWords';
import { createRanking } from './engine/ranking';
import { rankNames } from './engine/rankNames';
import { runAllSteps } from './engine/steps';
import type { NameSource } from './engine/tokenize';

export interface NamedItem {
  name: string;
  aliases?: readonly string[];
  /** Of similar matches, the heavier comes first. Equal ones keep the order of the list. */
  weightMw?: number;
}

/** Puts a large region level with a large plant. */
const computePrior = (weightMw = 0): number => 0.5 + 0.6 * Math.log10(1 + weightMw);

const toSingleLine = (text: string): string => text.replace(/[\t\n]/g, ' ');

export function createNameSource(items: readonly NamedItem[]): NameSource {
  return {
    names: packText(items.map(({ name }) => toSingleLine(name))),
    aliases: packText(items.map(({ aliases = [] }) => joinCells(aliases.map(toSingleLine)))),
    priors: items.map(({ weightMw }) => computePrior(weightMw)),
  };
}

const getNameIndex = oncePer((items: readonly NamedItem[]) =>
  runAllSteps(buildNameIndex(createNameSource(items))),
);

/**
 * The items that match `query`, best first, or all of them for a blank query. The index is cached
 * by the identity of `items`.
 */
export function matchNames<Item extends NamedItem>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  if (query.trim() === '') return items;
  const words = createQueryWords(splitQuery(query));
  if (words.length === 0) return [];
  const ranking = createRanking(items.length);
  rankNames(ranking, getNameIndex(items), words, { kind: 'item' });
  return ranking.listMatches().map(({ item }) => items[item]);
}
