/** The two bytes of a UTF-8 letter or no-break space that were decoded as Latin-1, as in "Ã¸". */
const DOUBLE_ENCODED_LETTER = /[ÂÃ][\u00a1-\u00bf]/g;
const DOUBLE_ENCODED_SPACE = /(?<=[\p{Ll}\d])Â /gu;

/** Undoes the double encoding that some names have in the publishers' files. */
export function repairName(name: string): string {
  return name
    .replace(DOUBLE_ENCODED_LETTER, (pair) => Buffer.from(pair, 'latin1').toString())
    .replace(DOUBLE_ENCODED_SPACE, ' ');
}

/** GEM lists a converted unit once for each fuel, as "Unit 1, timepoint 1" and "Unit 1, timepoint 2". */
const TIMEPOINT_SUFFIX = /[\s,.-]*timepoint\s*\d+/i;

/** Spreadsheet serial numbers of the days from 2021 to 2026. */
const DATE_SERIALS = { first: 44_197, last: 46_387 };

/** A unit's name as users should see it. */
export function cleanUnitName(name: string | null, countryCode: string): string | null {
  const serial = Number(name);
  // A spreadsheet stored the phase "2-1" as 1 February. US units have real five-digit ids.
  if (serial >= DATE_SERIALS.first && serial <= DATE_SERIALS.last && countryCode !== 'USA') {
    const date = new Date(Date.UTC(1899, 11, 30 + serial));
    return `${date.getUTCMonth() + 1}-${date.getUTCDate()}`;
  }
  return name?.replace(TIMEPOINT_SUFFIX, '') || null;
}

/** Commas in Latin, Arabic and Chinese script separate names, except inside brackets. */
const NAME_SEPARATOR = /[,;،，；](?![^(（]*[)）])/;

export function splitNames(names: string | null): string[] {
  return (names?.split(NAME_SEPARATOR) ?? []).map((name) => name.trim()).filter(Boolean);
}
