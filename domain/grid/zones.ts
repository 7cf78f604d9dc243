import { fold } from '../util/fold';
import type { Coordinates, GridCountryCode } from './coverage';

/** Such as "USA/CAL". */
export type ZoneId = `${GridCountryCode}/${string}`;

/** A part of a country that has live figures of its own. */
export interface GridZone extends Coordinates {
  id: ZoneId;
  countryCode: GridCountryCode;
  /** Upper case, and unique within the country. */
  code: string;
  name: string;
  timeZone: string;
  /** The English names of the states, provinces or prefectures that lie mostly in the zone. */
  regions: string[];
  /** Those that lie only partly in the zone. */
  partialRegions: string[];
  /** Search terms besides the name and the regions. */
  aliases: string[];
  /** Set where the feed covers only a part of the zone. */
  area?: string;
}

type ZoneRow = Pick<GridZone, 'name' | 'timeZone' | 'lat' | 'lon'> &
  Partial<Pick<GridZone, 'regions' | 'partialRegions' | 'aliases' | 'area'>>;

/** A row without `regions` is the one region of its own name. */
function defineZones(countryCode: GridCountryCode, rows: Record<string, ZoneRow>): GridZone[] {
  return Object.entries(rows).map(([code, row]) => ({
    id: `${countryCode}/${code}`,
    countryCode,
    code,
    regions: [row.name],
    partialRegions: [],
    aliases: [],
    ...row,
  }));
}

/** Ordered by country name, then zone name. */
// prettier-ignore
export const GRID_ZONES: readonly GridZone[] = [
  ...defineZones('AUS', {
    NSW: { name: 'New South Wales', timeZone: 'Australia/Sydney', lat: -33, lon: 149, aliases: ['Sydney', 'Canberra'],
      regions: ['New South Wales', 'Australian Capital Territory'] },
    QLD: { name: 'Queensland', timeZone: 'Australia/Brisbane', lat: -25, lon: 150, aliases: ['Brisbane'] },
    SA: { name: 'South Australia', timeZone: 'Australia/Adelaide', lat: -34, lon: 138, aliases: ['Adelaide'] },
    TAS: { name: 'Tasmania', timeZone: 'Australia/Hobart', lat: -42, lon: 147, aliases: ['Hobart'] },
    VIC: { name: 'Victoria', timeZone: 'Australia/Melbourne', lat: -37, lon: 145, aliases: ['Melbourne'] },
    WA: { name: 'Western Australia', timeZone: 'Australia/Perth', lat: -32, lon: 116, aliases: ['Perth', 'WEM', 'SWIS'],
      area: 'South West Interconnected System' },
  }),
  ...defineZones('CAN', {
    ON: { name: 'Ontario', timeZone: 'America/Toronto', lat: 44, lon: -80, aliases: ['Toronto', 'IESO'] },
    QC: { name: 'Québec', timeZone: 'America/Montreal', lat: 46, lon: -73, aliases: ['Montréal'], regions: ['Quebec'] },
  }),
  ...defineZones('JPN', {
    CHUBU: { name: 'Chubu', timeZone: 'Asia/Tokyo', lat: 35, lon: 137, aliases: ['Nagoya'],
      regions: ['Aichi', 'Gifu', 'Mie', 'Nagano', 'Shizuoka'] },
    CHUGOKU: { name: 'Chugoku', timeZone: 'Asia/Tokyo', lat: 35, lon: 133,
      regions: ['Hiroshima', 'Okayama', 'Shimane', 'Tottori', 'Yamaguchi'] },
    HOKKAIDO: { name: 'Hokkaido', timeZone: 'Asia/Tokyo', lat: 43, lon: 142, aliases: ['Sapporo'] },
    HOKURIKU: { name: 'Hokuriku', timeZone: 'Asia/Tokyo', lat: 37, lon: 137,
      regions: ['Fukui', 'Ishikawa', 'Toyama'], partialRegions: ['Gifu'] },
    KANSAI: { name: 'Kansai', timeZone: 'Asia/Tokyo', lat: 35, lon: 135,
      regions: ['Hyogo', 'Kyoto', 'Nara', 'Osaka', 'Shiga', 'Wakayama'], partialRegions: ['Fukui', 'Gifu', 'Mie'] },
    KYUSHU: { name: 'Kyushu', timeZone: 'Asia/Tokyo', lat: 33, lon: 131,
      regions: ['Fukuoka', 'Kagoshima', 'Kumamoto', 'Miyazaki', 'Nagasaki', 'Oita', 'Saga'] },
    OKINAWA: { name: 'Okinawa', timeZone: 'Asia/Tokyo', lat: 26, lon: 128 },
    SHIKOKU: { name: 'Shikoku', timeZone: 'Asia/Tokyo', lat: 34, lon: 134,
      regions: ['Ehime', 'Kagawa', 'Kochi', 'Tokushima'] },
    TOHOKU: { name: 'Tohoku', timeZone: 'Asia/Tokyo', lat: 39, lon: 141, aliases: ['Sendai'],
      regions: ['Akita', 'Aomori', 'Fukushima', 'Iwate', 'Miyagi', 'Niigata', 'Yamagata'] },
    TOKYO: { name: 'Tokyo', timeZone: 'Asia/Tokyo', lat: 36, lon: 140, aliases: ['Kanto', 'TEPCO'],
      regions: ['Chiba', 'Gunma', 'Ibaraki', 'Kanagawa', 'Saitama', 'Tochigi', 'Tokyo', 'Yamanashi'], partialRegions: ['Shizuoka'] },
  }),
  ...defineZones('USA', {
    CAL: { name: 'California', timeZone: 'America/Los_Angeles', lat: 36, lon: -119, aliases: ['CAISO'] },
    CAR: { name: 'Carolinas', timeZone: 'America/New_York', lat: 35, lon: -80,
      regions: ['North Carolina', 'South Carolina'] },
    CENT: { name: 'Central Plains', timeZone: 'America/Chicago', lat: 38, lon: -98, aliases: ['SPP'],
      regions: ['Kansas', 'Nebraska', 'North Dakota', 'Oklahoma', 'South Dakota'],
      partialRegions: ['Arkansas', 'Iowa', 'Louisiana', 'Minnesota', 'Missouri', 'Montana', 'New Mexico', 'Texas'] },
    FLA: { name: 'Florida', timeZone: 'America/New_York', lat: 28, lon: -82 },
    MIDA: { name: 'Mid-Atlantic', timeZone: 'America/New_York', lat: 39, lon: -80, aliases: ['PJM', 'Chicago'],
      regions: ['Delaware', 'District of Columbia', 'Illinois', 'Maryland', 'New Jersey', 'Ohio', 'Pennsylvania', 'Virginia', 'West Virginia'],
      partialRegions: ['Indiana', 'Kentucky', 'Michigan', 'North Carolina'] },
    MIDW: { name: 'Midwest', timeZone: 'America/Chicago', lat: 40, lon: -90, aliases: ['MISO'],
      regions: ['Arkansas', 'Indiana', 'Iowa', 'Kentucky', 'Louisiana', 'Michigan', 'Minnesota', 'Mississippi', 'Missouri', 'Wisconsin'],
      partialRegions: ['Illinois', 'North Dakota', 'South Dakota', 'Texas'] },
    NE: { name: 'New England', timeZone: 'America/New_York', lat: 43, lon: -72, aliases: ['ISO-NE'],
      regions: ['Connecticut', 'Maine', 'Massachusetts', 'New Hampshire', 'Rhode Island', 'Vermont'] },
    NY: { name: 'New York', timeZone: 'America/New_York', lat: 43, lon: -75, aliases: ['NYISO'] },
    NW: { name: 'Northwest', timeZone: 'America/Los_Angeles', lat: 41, lon: -113,
      regions: ['Colorado', 'Idaho', 'Montana', 'Nevada', 'Oregon', 'Utah', 'Washington', 'Wyoming'] },
    SE: { name: 'Southeast', timeZone: 'America/New_York', lat: 32, lon: -85,
      regions: ['Alabama', 'Georgia'], partialRegions: ['Florida', 'Mississippi'] },
    SW: { name: 'Southwest', timeZone: 'America/Phoenix', lat: 34, lon: -110,
      regions: ['Arizona', 'New Mexico'], partialRegions: ['Nevada', 'Texas'] },
    TEN: { name: 'Tennessee', timeZone: 'America/Chicago', lat: 36, lon: -87, aliases: ['TVA'],
      partialRegions: ['Alabama', 'Kentucky', 'Mississippi'] },
    TEX: { name: 'Texas', timeZone: 'America/Chicago', lat: 31, lon: -99, aliases: ['ERCOT'] },
  }),
];

export function findZone(id: string): GridZone | undefined {
  return GRID_ZONES.find((zone) => zone.id === id);
}

export function listZones(countryCode: string): GridZone[] {
  return GRID_ZONES.filter((zone) => zone.countryCode === countryCode);
}

/** Ignores case, accents and the suffix "Prefecture". */
function createRegionKey(countryCode: string, regionName: string): string {
  return `${countryCode} ${fold(regionName).replace(/ prefecture$/, '')}`;
}

const ZONES_BY_REGION_KEY = new Map(
  GRID_ZONES.flatMap((zone) =>
    zone.regions.map((name) => [createRegionKey(zone.countryCode, name), zone] as const),
  ),
);

/** The zone in which most of a state, province or prefecture lies. */
export function findZoneByRegion(countryCode: string, regionName: string): GridZone | undefined {
  return ZONES_BY_REGION_KEY.get(createRegionKey(countryCode, regionName));
}

export function coversPartOfRegion(
  { countryCode, partialRegions }: GridZone,
  regionName: string,
): boolean {
  const key = createRegionKey(countryCode, regionName);
  return partialRegions.some((name) => createRegionKey(countryCode, name) === key);
}
