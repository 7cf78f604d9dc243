export interface Coordinates {
  lat: number;
  lon: number;
}

/** `lat` and `lon` are roughly the middle of the grid, and serve only to tell day from night. */
interface GridCountry extends Coordinates {
  name: string;
  timeZone: string;
  /** Set where the feed covers only a part of the country. */
  area?: string;
}

const COUNTRIES = {
  ARG: { name: 'Argentina', timeZone: 'America/Argentina/Buenos_Aires', lat: -30, lon: -66 },
  AUS: {
    name: 'Australia',
    timeZone: 'Australia/Sydney',
    lat: -32,
    lon: 146,
    area: 'National Electricity Market and south-west Western Australia',
  },
  AUT: { name: 'Austria', timeZone: 'Europe/Vienna', lat: 48, lon: 14 },
  BGD: { name: 'Bangladesh', timeZone: 'Asia/Dhaka', lat: 24, lon: 90 },
  BEL: { name: 'Belgium', timeZone: 'Europe/Brussels', lat: 51, lon: 5 },
  BOL: { name: 'Bolivia', timeZone: 'America/La_Paz', lat: -18, lon: -66 },
  BIH: { name: 'Bosnia and Herzegovina', timeZone: 'Europe/Sarajevo', lat: 44, lon: 18 },
  BRA: { name: 'Brazil', timeZone: 'America/Sao_Paulo', lat: -16, lon: -46 },
  BGR: { name: 'Bulgaria', timeZone: 'Europe/Sofia', lat: 43, lon: 25 },
  CAN: {
    name: 'Canada',
    timeZone: 'America/Toronto',
    lat: 45,
    lon: -77,
    area: 'Ontario and Québec',
  },
  HRV: { name: 'Croatia', timeZone: 'Europe/Zagreb', lat: 45, lon: 16 },
  CYP: {
    name: 'Cyprus',
    timeZone: 'Asia/Nicosia',
    lat: 35,
    lon: 33,
    area: 'Grid of the Republic of Cyprus',
  },
  CZE: { name: 'Czechia', timeZone: 'Europe/Prague', lat: 50, lon: 15 },
  DNK: { name: 'Denmark', timeZone: 'Europe/Copenhagen', lat: 56, lon: 10 },
  ECU: { name: 'Ecuador', timeZone: 'America/Guayaquil', lat: -1, lon: -78 },
  SLV: { name: 'El Salvador', timeZone: 'America/El_Salvador', lat: 14, lon: -89 },
  EST: { name: 'Estonia', timeZone: 'Europe/Tallinn', lat: 59, lon: 26 },
  FIN: { name: 'Finland', timeZone: 'Europe/Helsinki', lat: 62, lon: 25 },
  FRA: { name: 'France', timeZone: 'Europe/Paris', lat: 46, lon: 2 },
  GUF: { name: 'French Guiana', timeZone: 'America/Cayenne', lat: 5, lon: -53 },
  GEO: { name: 'Georgia', timeZone: 'Asia/Tbilisi', lat: 42, lon: 44 },
  DEU: { name: 'Germany', timeZone: 'Europe/Berlin', lat: 51, lon: 10 },
  GRC: { name: 'Greece', timeZone: 'Europe/Athens', lat: 39, lon: 22 },
  GLP: { name: 'Guadeloupe', timeZone: 'America/Guadeloupe', lat: 16, lon: -62 },
  GTM: { name: 'Guatemala', timeZone: 'America/Guatemala', lat: 15, lon: -90 },
  HUN: { name: 'Hungary', timeZone: 'Europe/Budapest', lat: 47, lon: 19 },
  ISL: { name: 'Iceland', timeZone: 'Atlantic/Reykjavik', lat: 65, lon: -19 },
  IND: { name: 'India', timeZone: 'Asia/Kolkata', lat: 23, lon: 76 },
  IRL: { name: 'Ireland', timeZone: 'Europe/Dublin', lat: 53, lon: -8 },
  ITA: { name: 'Italy', timeZone: 'Europe/Rome', lat: 43, lon: 12 },
  JPN: { name: 'Japan', timeZone: 'Asia/Tokyo', lat: 35, lon: 136 },
  XKX: { name: 'Kosovo', timeZone: 'Europe/Belgrade', lat: 43, lon: 21 },
  LVA: { name: 'Latvia', timeZone: 'Europe/Riga', lat: 57, lon: 25 },
  LTU: { name: 'Lithuania', timeZone: 'Europe/Vilnius', lat: 55, lon: 24 },
  LUX: { name: 'Luxembourg', timeZone: 'Europe/Luxembourg', lat: 50, lon: 6 },
  MYS: {
    name: 'Malaysia',
    timeZone: 'Asia/Kuala_Lumpur',
    lat: 4,
    lon: 102,
    area: 'Peninsular Malaysia',
  },
  MTQ: { name: 'Martinique', timeZone: 'America/Martinique', lat: 15, lon: -61 },
  MDA: { name: 'Moldova', timeZone: 'Europe/Chisinau', lat: 47, lon: 29 },
  MNE: { name: 'Montenegro', timeZone: 'Europe/Podgorica', lat: 43, lon: 19 },
  NLD: { name: 'Netherlands', timeZone: 'Europe/Amsterdam', lat: 52, lon: 5 },
  NZL: { name: 'New Zealand', timeZone: 'Pacific/Auckland', lat: -40, lon: 175 },
  NIC: { name: 'Nicaragua', timeZone: 'America/Managua', lat: 13, lon: -86 },
  MKD: { name: 'North Macedonia', timeZone: 'Europe/Skopje', lat: 42, lon: 22 },
  NOR: { name: 'Norway', timeZone: 'Europe/Oslo', lat: 60, lon: 10 },
  PAN: { name: 'Panama', timeZone: 'America/Panama', lat: 8, lon: -81 },
  PER: { name: 'Peru', timeZone: 'America/Lima', lat: -15, lon: -73 },
  POL: { name: 'Poland', timeZone: 'Europe/Warsaw', lat: 52, lon: 19 },
  PRT: { name: 'Portugal', timeZone: 'Europe/Lisbon', lat: 39, lon: -8 },
  PRI: { name: 'Puerto Rico', timeZone: 'America/Puerto_Rico', lat: 18, lon: -66 },
  REU: { name: 'Réunion', timeZone: 'Indian/Reunion', lat: -21, lon: 56 },
  ROU: { name: 'Romania', timeZone: 'Europe/Bucharest', lat: 46, lon: 25 },
  SRB: { name: 'Serbia', timeZone: 'Europe/Belgrade', lat: 44, lon: 21 },
  SVK: { name: 'Slovakia', timeZone: 'Europe/Bratislava', lat: 49, lon: 20 },
  SVN: { name: 'Slovenia', timeZone: 'Europe/Ljubljana', lat: 46, lon: 15 },
  KOR: { name: 'South Korea', timeZone: 'Asia/Seoul', lat: 36, lon: 128 },
  ESP: { name: 'Spain', timeZone: 'Europe/Madrid', lat: 39, lon: -4 },
  SWE: { name: 'Sweden', timeZone: 'Europe/Stockholm', lat: 59, lon: 15 },
  CHE: { name: 'Switzerland', timeZone: 'Europe/Zurich', lat: 47, lon: 8 },
  TWN: { name: 'Taiwan', timeZone: 'Asia/Taipei', lat: 24, lon: 121 },
  GBR: {
    name: 'United Kingdom',
    timeZone: 'Europe/London',
    lat: 53,
    lon: -2,
    area: 'Great Britain',
  },
  USA: {
    name: 'United States',
    timeZone: 'America/New_York',
    lat: 35,
    lon: -101,
    area: 'Lower 48 states',
  },
  URY: { name: 'Uruguay', timeZone: 'America/Montevideo', lat: -33, lon: -56 },
} satisfies Record<string, GridCountry>;

export type GridCountryCode = keyof typeof COUNTRIES;

export const GRID_COUNTRIES: Record<GridCountryCode, GridCountry> = COUNTRIES;

/** In alphabetical order of name. */
export const GRID_COUNTRY_CODES = Object.keys(COUNTRIES) as GridCountryCode[];

export function hasLiveGrid(countryCode: string): countryCode is GridCountryCode {
  return (GRID_COUNTRY_CODES as string[]).includes(countryCode);
}
