import type { Dataset } from '../dataset/dataset';
import { companyKey, fold } from '../util/fold';
import { searchCompanies } from './search';

const MAX_NAMESAKES = 6;

const LEGAL_FORMS =
  /( (ab|ag|as|asa|bv|co|company|corp|corporation|gmbh|group|holdings?|inc|jsc|limited|llc|lp|ltd|nv|pjsc|plc|pvt|sa|se|spa))+$/;

/**
 * Other companies whose names begin with this one's, less its legal form: "NTPC Green Energy" for
 * "NTPC Ltd". A name proves no tie, so they are offered to the reader and never added in.
 */
export function namesakesOf(dataset: Dataset, name: string): string[] {
  const stem = fold(name).replace(LEGAL_FORMS, '');
  return searchCompanies(dataset, stem, MAX_NAMESAKES + 1)
    .filter((other) => companyKey(other) !== companyKey(name))
    .filter((other) => `${fold(other)} `.startsWith(`${stem} `))
    .slice(0, MAX_NAMESAKES);
}
