export interface PackageLicence {
  name: string;
  /** An SPDX expression, such as "MIT". */
  licence: string;
  text: string;
}

/** `npm run licences` writes the file. The inline `require` defers its evaluation to the first call. */
export function loadLicences(): PackageLicence[] {
  return require('../../../../assets/licences.json');
}
