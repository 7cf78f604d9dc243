import { parseAmount, parseDecimal } from '../../../../domain/format/typedNumber';
import type { Range } from '../../../../domain/util/range';

/** How the two ends of a range are typed and read. */
export interface RangeRule {
  labels: Record<keyof Range, string>;
  inputMode: 'decimal' | 'numeric';
  /** Null for text that is not a value. */
  read(text: string): number | null;
  /** Matches text that more typing could make a value. */
  unfinished: RegExp;
  unreadable: string;
  reversed: string;
}

export const CAPACITY_RULE: RangeRule = {
  labels: { min: 'Minimum MW', max: 'Maximum MW' },
  inputMode: 'decimal',
  read(text) {
    const mw = parseAmount(text);
    return mw !== null && mw >= 0 ? mw : null;
  },
  unfinished: /^[.,]$/,
  unreadable: 'Enter a number, such as 500',
  reversed: 'This is below the minimum',
};

export const YEAR_RULE: RangeRule = {
  labels: { min: 'From year', max: 'To year' },
  inputMode: 'numeric',
  read(text) {
    const year = parseDecimal(text);
    return /^[12]\d{3}$/.test(String(year)) ? year : null;
  },
  unfinished: /^\p{Nd}{1,3}$/u,
  unreadable: 'Enter a year, such as 1990',
  reversed: 'This is before the first year',
};
