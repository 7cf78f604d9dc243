import type { Stake } from '../../../domain/model/plant';
import { sumOf } from '../../../domain/util/sum';
import { isPrivatePerson } from './privatePersons';

const SHARE = /\[\s*(\d+(?:[.,]\d+)?)\s*%\s*\]$/;

/** What the sources list in place of a company. */
const NOT_A_COMPANY = new Set([
  '',
  'unknown',
  'other',
  'others',
  'to be determined',
  'small shareholder(s)',
  'natural person(s)',
  'co-investment by natural persons',
  'member/employee owned',
  'community owned',
  'community ownership',
  'third party shareholders',
  'local municipality',
  'unnamed special purpose vehicle',
  'not reported',
  'publicly traded shares',
  'private',
  'private developer',
  'private owners',
  'produção independente de energia elétrica (pie)',
]);

/** Each name recurs on many rows, and `isPrivatePerson` hashes it. */
const isCompanyByName = new Map<string, boolean>();

/** False for a placeholder such as "unknown", and for a private person. */
export function isCompanyName(name: string): boolean {
  const isCompany =
    isCompanyByName.get(name) ?? (!NOT_A_COMPANY.has(name.toLowerCase()) && !isPrivatePerson(name));
  isCompanyByName.set(name, isCompany);
  return isCompany;
}

/** Reads "A [57%]; B [35%]; unknown [8%]". Shares are optional. */
export function parseStakes(text: string | null): Stake[] {
  const listed = (text?.split(';') ?? []).map(parseStake);
  const stakes = listed.filter(({ name }) => isCompanyName(name));
  const unstatedCount = listed.filter(({ name, sharePct }) => name && sharePct === null).length;
  if (unstatedCount === 0) return stakes;

  const statedPct = sumOf(listed, ({ sharePct }) => sharePct ?? 0);
  const hasDroppedShare = statedPct > sumOf(stakes, ({ sharePct }) => sharePct ?? 0);
  // Otherwise the only owner without a share would later receive the dropped share too.
  const remainderPct =
    hasDroppedShare && unstatedCount === 1 && statedPct < 100 ? 100 - statedPct : null;
  return stakes.map(({ name, sharePct }) => ({
    name,
    // In "A; B; C [100%]", the share is that of the whole list.
    sharePct: sharePct === 100 ? null : (sharePct ?? remainderPct),
  }));
}

function parseStake(text: string): Stake {
  const share = SHARE.exec(text.trim())?.[1];
  return {
    // Brackets also hold editors' notes, as in "Agder [test] Energi".
    name: text.replace(/\s*\[[^\]]*\]?/g, '').trim(),
    sharePct: share ? Number(share.replace(',', '.')) : null,
  };
}
