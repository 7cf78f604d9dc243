import type { CountryGroup } from '../../../domain/dataset/content';
import type { SourceFile } from '../table/sourceFile';
import { countryIn } from './record';

const COLUMNS = {
  required: {
    country: ['ISO-alpha3 Code'],
    eu: ['EU27'],
    g7: ['G7 (excluding EU27)'],
    g20: ['G20 (including EU27 and African Union)'],
    oecd: ['OECD'],
    'african-union': ['African Union'],
    brics: [
      'BRICS+ (Brazil, Russia, India, China, South Africa, Ethiopia, the United Arab Emirates, Iran, Egypt, and Indonesia)',
      'BRICS+',
    ],
  },
};

const GROUPS = [
  { id: 'eu', name: 'European Union' },
  { id: 'g7', name: 'G7' },
  { id: 'g20', name: 'G20' },
  { id: 'oecd', name: 'OECD' },
  { id: 'african-union', name: 'African Union' },
  { id: 'brics', name: 'BRICS' },
] as const;

/** Reads the sheet of countries in GEM's integrated tracker. */
export async function readCountryGroups(file: SourceFile): Promise<CountryGroup[]> {
  const rows = await file.readTable(COLUMNS);
  return GROUPS.map(({ id, name }) => {
    const members = rows.filter((row) => row.number(id, 0, 1) === 1);
    return { id, name, countryCodes: members.map((row) => countryIn(row, 'country')).sort() };
  });
}
