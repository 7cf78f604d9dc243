import type { Stake } from '../../../domain/model/plant';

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
  'publicly traded shares',
  'private',
  'private developer',
  'private owners',
  'produção independente de energia elétrica (pie)',
]);

/** Reads "A [57%]; B [35%]; unknown [8%]". Shares are optional. */
export function parseStakes(text: string | null): Stake[] {
  return (text?.split(';') ?? [])
    .map((part) => {
      const share = SHARE.exec(part.trim())?.[1];
      return {
        // Brackets also hold editors' notes, as in "Agder [test] Energi".
        name: part.replace(/\s*\[[^\]]*\]?/g, '').trim(),
        sharePct: share ? Number(share.replace(',', '.')) : null,
      };
    })
    .filter(({ name }) => !NOT_A_COMPANY.has(name.toLowerCase()));
}
