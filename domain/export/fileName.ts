import { fold } from '../util/fold';

/** At four bytes a letter, a name still fits the 255 bytes that file systems allow. */
const MAX_TITLE_LETTERS = 50;

/** Such as "wattglobe-coal-eu.csv". A title can be anything a user typed, so only its words are kept. */
export function fileNameFor(title: string, extension: 'csv' | 'png'): string {
  const words = Array.from(fold(title)).slice(0, MAX_TITLE_LETTERS).join('').split(' ');
  return `${['wattglobe', ...words].filter(Boolean).join('-')}.${extension}`;
}
