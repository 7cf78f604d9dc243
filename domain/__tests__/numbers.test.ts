import * as fc from 'fast-check';
import {
  formatCo2,
  formatCo2Range,
  formatCoordinates,
  formatDate,
  formatMw,
  formatNumber,
  formatPct,
  formatPower,
} from '../format/format';
import { parseAmount, parseDecimal } from '../format/typedNumber';

describe('showing a figure', () => {
  test.each([
    [formatNumber(4_380_000), '4,380,000'],
    [formatNumber(-1234.56, 1), '−1,234.6'],
    [formatNumber(-0.01), '0'],
    [formatMw(22_500), '22,500 MW'],
    [formatMw(1.25), '1.3 MW'],
    [formatPower(9_999), '9,999 MW'],
    [formatPower(9_999.7), '10 GW'],
    [formatPower(8_702_400), '8,702 GW'],
    [formatCo2(0), '0 t'],
    [formatCo2(999_999), '1 Mt'],
    [formatCo2(28_449_000), '28.4 Mt'],
    [formatCo2Range([804_000, 1_240_000]), '800 kt to 1.2 Mt'],
    [formatCo2Range([21e6, 35e6]), '21 to 35 Mt'],
    [formatPct(0), '0%'],
    [formatPct(0.2), '<1%'],
    [formatPct(99.8), '>99%'],
    [formatPct(100), '100%'],
    [formatCoordinates(-25.408, -54.589), '25.4080° S, 54.5890° W'],
    [formatDate('2026-03-01'), '1 Mar 2026'],
  ])('gives %s', (shown, expected) => expect(shown).toBe(expected));
});

describe('reading a typed number', () => {
  test.each(['0.5', '0,5', '.5', ',5', ' 0.5 ', '+0.50', '5e-1'])('"%s" is 0.5', (text) => {
    expect(parseDecimal(text)).toBe(0.5);
    expect(parseAmount(text)).toBe(0.5);
  });

  test.each(['', ' ', '.', 'abc', '0.5.1', '0x10', 'Infinity', '1e999', '1 2'])(
    '"%s" is no number',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
      expect(parseAmount(text)).toBeNull();
    },
  );

  test.each(['1200', '1,200', '1.200', '1 200', "1'200", '1\u202f200', '1.200,0'])(
    'the amount "%s" is 1200',
    (text) => {
      expect(parseAmount(text)).toBe(1200);
    },
  );

  test.each(['٠٫٩٥', '۰٫۹۵', '०.९५', '০.৯৫', '๐.๙๕', '０．９５', '𝟶.𝟿𝟻', '\u200f٠٫٩٥'])(
    '"%s" is 0.95',
    (text) => {
      expect(parseDecimal(text)).toBe(0.95);
    },
  );

  test.each([
    ['١٬٢٠٠', 1200],
    ['١٫٢٠٠', 1.2],
  ])('the Arabic amount "%s" is %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test('a factor with three decimals is not read as thousands', () => {
    expect(parseDecimal('1,200')).toBe(1.2);
  });

  test('any amount that the app shows can be typed back', () => {
    fc.assert(
      fc.property(fc.nat(), (hundredths) => {
        expect(parseAmount(formatNumber(hundredths / 100, 2))).toBe(hundredths / 100);
      }),
    );
  });
});
