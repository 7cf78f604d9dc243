import { fold } from '../../../domain/util/fold';

const SHORT_LEGAL_FORMS = new Map([
  ['limited', 'ltd'],
  ['corporation', 'corp'],
  ['company', 'co'],
  ['incorporated', 'inc'],
  ['private', 'pvt'],
]);

const LEGAL_FORM_SUFFIX =
  /( (ab|ag|as|a s|asa|bhd|bv|co|corp|gmbh|inc|jsc|llc|lp|ltd|ltda|nv|oy|oyj|pcl|pjsc|plc|pty|pvt|sa|sas|sau|se|sl|spa|srl))+$/;

/** Matches " (EVN)", but not a country such as " (UK)" or " (Mauritius)". */
const ABBREVIATION_SUFFIX = / \((?!USA\))\p{Lu}[\p{Lu}&-]{2,}\)$/u;

const STATE_NAME =
  /\b(government|ministry|ministerio|ministère|municipality|kommune|borough council|county council|city council|state-owned (assets?|capital)|sasac|finance bureau)\b|^(the )?(city|state|province|republic|canton|county|town|emirate|department) of\b/i;

const INVESTOR_NAME =
  /\b((asset|investment|capital|fund) manage(ment|rs)|(capital|equity|infrastructure|investment) partners|funds?|pension|superannuation|advis[eo]rs|investors|nominees?|depository|custody|trust bank|investment authority|bidco|topco)\b/i;

function normalizeName(name: string): string {
  const words = fold(name).split(' ');
  return words.map((word) => SHORT_LEGAL_FORMS.get(word) ?? word).join(' ');
}

/** Equal for names that differ only in case, accents, punctuation or a spelled-out legal form. */
export function computeNameKey(name: string): string {
  return normalizeName(name).replaceAll(' ', '');
}

/** The key of `name` without its legal form, which is how GEM derives a short name. */
export function computeShortNameKey(name: string): string {
  return normalizeName(name).replace(LEGAL_FORM_SUFFIX, '').replaceAll(' ', '');
}

/** Returns "Vietnam Electricity" for "Vietnam Electricity (EVN)". */
export function removeAbbreviation(name: string): string {
  return name.replace(ABBREVIATION_SUFFIX, '');
}

export function isAcronym(name: string): boolean {
  return /^[^\p{Ll} ]+$/u.test(name);
}

/** For organisations whose type GEM does not give, or gives as a plain legal entity. */
export function isStateName(name: string): boolean {
  return STATE_NAME.test(name);
}

/** GEM has no entity type for fund managers, funds and custodians. */
export function isInvestorName(name: string): boolean {
  return INVESTOR_NAME.test(name);
}
