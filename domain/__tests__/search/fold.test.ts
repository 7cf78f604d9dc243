import * as fc from 'fast-check';
import { companyKey, fold, foldLines } from '../../util/fold';

describe('folding', () => {
  it.each([
    ['Bełchatów', 'belchatow'],
    ['Afşin-Elbistan (B)', 'afsin elbistan b'],
    ['ØRSTED A/S', 'orsted a s'],
    ['Kırıkkale İÇDAŞ', 'kirikkale icdas'],
    ['Großkraftwerk', 'grosskraftwerk'],
    ['Đồng Nai', 'dong nai'],
    ['E.ON', 'eon'],
    ['Xi’an', 'xian'],
    ['Саяно-Шушенская ГЭС', 'саяно шушенская гэс'],
    ['三峡（一期）ＡＢ１', '三峡 一期 ab1'],
    [' Two\u00a0 \t\nwords ', 'two words'],
    ['— ?!', ''],
  ])('makes %j %j', (text, folded) => {
    expect(fold(text)).toBe(folded);
    expect(fold(text.normalize('NFD'))).toBe(folded);
  });

  it('treats a page of lines as it treats each line', () => {
    const line = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\n'));
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), (lines) => {
        const folded = foldLines(lines.join('\n')).split('\n').slice(1, -1);
        expect(folded.map((text) => text.trim())).toEqual(lines.map(fold));
      }),
    );
  });
});

describe('a company', () => {
  it.each([
    ['Électricité de France SA', 'ELECTRICITE DE FRANCE S.A.'],
    ['Huaneng Co., Ltd.', 'Huaneng Co.,Ltd'],
    ['Hydro-Québec', 'Hydro Quebec'],
  ])('is the same as %j and %j', (a, b) => expect(companyKey(a)).toBe(companyKey(b)));

  it.each([
    ['NTPC Ltd', 'NTPC Limited'],
    ['Enel Green Power', 'Green Power Enel'],
    ['华能', '华电'],
  ])('differs between %j and %j', (a, b) => expect(companyKey(a)).not.toBe(companyKey(b)));
});
