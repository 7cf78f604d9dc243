import { createHash } from 'node:crypto';

// The plant lists name some private people as owners, and do not mark most of them.

/** Such as "Private Owner - …", "Mr …", "… Family" or "… Revocable Trust". */
const LABELLED_PERSON =
  /^(Private (Owners?|Investors?|Individuals?)|Individuals?|Mrs?\.?|Miss) |^Ms\.? \S+ \S+$| [Ff]amily$| ((Ir)?[Rr]evocable|Living|Family|QTIP) Trust$/;

const PINYIN_SYLLABLE =
  '(?:[zcs]h|[bcdfghjklmnpqrstwxyz])(?:i(?:ao|ang?|ong|ng?|[aeu])?|u(?:ai|ang?|[aeino])?|[ae](?:ng?|i)?|ao|o(?:ng|u)?)';

/** A Chinese surname of one syllable and a given name of one or two, in either order. */
const CHINESE_PERSONAL_NAME = new RegExp(
  `^(?:${PINYIN_SYLLABLE} (?:${PINYIN_SYLLABLE}){1,2}|(?:${PINYIN_SYLLABLE}){2} ${PINYIN_SYLLABLE})$`,
  'i',
);

/** Legal forms that are also pinyin syllables, or follow a name such as "Mr Gotham". */
const LEGAL_FORM = / (Co|SA|SE|LP|LLC|Ltd)$/i;

/** Model-labelled. The names are hashed so that this file does not publish them either. */
const PERSON_NAME_HASHES = new Set([
  'ce92ff43d80e',
  '0f9c32c1446f',
  '282486d182a7',
  '3c55973ce6da',
  '3cc3f13ffb66',
  '40eb24256f96',
  '6e36b8255742',
  '70164b732899',
  'a18fbf191f68',
  'ad95e1f9043c',
  'b9db192d9bdc',
  'd44cbda7f6cd',
  'e03334cb851a',
  'e3d53063fd04',
  'e7b035649ca9',
]);

export function isPrivatePerson(name: string): boolean {
  if (LEGAL_FORM.test(name)) return false;
  return (
    LABELLED_PERSON.test(name) ||
    CHINESE_PERSONAL_NAME.test(name) ||
    PERSON_NAME_HASHES.has(hashName(name))
  );
}

function hashName(name: string): string {
  return createHash('sha256').update(name.toLowerCase()).digest('hex').slice(0, 12);
}
