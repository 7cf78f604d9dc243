import { findCountry, type Dataset } from '../dataset/dataset';

/** A sentence that says which countries a storage total covers. */
export function describeBatteryCoverage(dataset: Dataset): string {
  const names = dataset.batteryCountryCodes.map((code) => findCountry(dataset, code)?.name ?? code);
  return names.length > 0
    ? `Battery lists cover only: ${names.join(', ')}.`
    : 'No country’s batteries are listed in full.';
}
