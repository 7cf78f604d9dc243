import { fold } from '../../../domain/util/fold';

const GENERIC_WORDS = new Set(
  `power plant station project energy center centre facility generating generation hydro
   hydroelectric hydropower dam wind farm park llc inc the de la le del da do`.split(/\s+/),
);

/** Whether the distinctive words of one name are all in the other. */
export function isSameName(a: string, b: string): boolean {
  const [shorter, longer] = [a, b].map(listDistinctiveWords).sort((x, y) => x.length - y.length);
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

function listDistinctiveWords(name: string): string[] {
  return fold(name)
    .split(' ')
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
}
