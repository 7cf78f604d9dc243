import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In characters as a reader counts them: a flag or a family emoji is one. */
const MAX_NAME_LENGTH = 60;

/** Excludes spaces, controls, format characters, fillers, lone marks and the blank Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Why `text` cannot name a saved item, or null if it can. Space around it does not count. */
export function validateName(text: string): string | null {
  if (!VISIBLE_CHARACTER.test(text)) return 'Enter a name';
  const length = countGraphemes(text.trim());
  return length > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters. This has ${length}.`
    : null;
}

/** Shortens a suggested name until it is allowed. */
export function fitName(text: string): string {
  const characters = [...splitGraphemes(text)];
  if (characters.length <= MAX_NAME_LENGTH) return text;
  return `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}
