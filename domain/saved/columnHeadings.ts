import { formatMw } from '../format/format';
import { getShortName } from '../format/shortName';
import { FUEL_PROFILES } from '../model/fuels';
import type { Plant } from '../model/plant';
import { MAX_COMPARED } from './items';

/** One line for the first difference from each other column. */
const MAX_LINE_COUNT = MAX_COMPARED - 1;

/** What can tell plants of the same name apart, in order of preference. */
const QUALIFIERS: ((plant: Plant) => string)[] = [
  (plant) => FUEL_PROFILES[plant.fuel].label,
  (plant) => plant.countryName,
  (plant) => plant.region?.name ?? '',
  (plant) => formatMw(plant.capacityMw).replace(' ', '\u00a0'),
];

/** The plants' short names. Equal names get a qualifier: "Barry Coal" and "Barry Gas". */
export function formatDistinctNames(plants: readonly Plant[]): string[] {
  let names = plants.map(getShortName);
  for (const getQualifier of QUALIFIERS) {
    const qualifiers = plants.map(getQualifier);
    names = names.map((name, index, allNames) => {
      const isNeeded = allNames.some(
        (other, otherIndex) => other === name && qualifiers[otherIndex] !== qualifiers[index],
      );
      return isNeeded ? `${name} ${qualifiers[index]}`.trim() : name;
    });
  }
  return names;
}

const splitWords = (name: string): string[] => name.match(/[^ -]+-?/g) ?? [name];

/**
 * Shortens each name to a few lines of one word, for narrow columns. It keeps the words at which
 * the name first differs from each other name, and marks omitted words with an ellipsis.
 */
export function abbreviateNames(names: readonly string[]): string[][] {
  const wordLists = names.map(splitWords);
  const abbreviations = wordLists.map((words) => {
    const differenceIndexes = wordLists
      .map((otherWords) => words.findIndex((word, index) => word !== otherWords[index]))
      .filter((index) => index >= 0);
    const keptIndexes = [...new Set([...differenceIndexes, ...words.keys()])]
      .slice(0, MAX_LINE_COUNT)
      .sort((a, b) => a - b);
    return keptIndexes.map((index) => {
      const isNextOmitted = index + 1 < words.length && !keptIndexes.includes(index + 1);
      return isNextOmitted ? `${words[index]}…` : words[index];
    });
  });
  // Names that repeat a word can still share an abbreviation. Those are shown in full.
  const texts = abbreviations.map((lines) => lines.join(' '));
  return texts.map((text, index) =>
    texts.indexOf(text) === texts.lastIndexOf(text) ? abbreviations[index] : wordLists[index],
  );
}
