import type { Dataset } from '../dataset/dataset';
import { foldedPagesOf, forLinesHolding } from '../dataset/foldedText';
import { ROWS_PER_PAGE } from '../dataset/textColumn';
import { companyKey } from '../util/fold';
import { oncePer } from '../util/memo';

const companyKeyPagesOf = oncePer(({ companies }: Dataset) =>
  foldedPagesOf(companies).map((page) => page.split(' ').join('')),
);

/** The positions in `dataset.companies` of every spelling of this company. */
export function spellingsOf(dataset: Dataset, name: string): number[] {
  const needles = [`\n${companyKey(name)}\n`];
  const positions: number[] = [];
  companyKeyPagesOf(dataset).forEach((keys, page) =>
    forLinesHolding(keys, needles, (line) => positions.push(page * ROWS_PER_PAGE + line)),
  );
  return positions;
}
