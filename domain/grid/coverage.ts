interface GridCountry {
  name: string;
  timeZone: string;
  /** Set where the feed covers only a part of the country. */
  area?: string;
}

const COUNTRIES = {
  ARG: { name: 'Argentina', timeZone: 'America/Argentina/Buenos_Aires' },
  AUS: {
    name: 'Australia',
    timeZone: 'Australia/Sydney',
    area: 'Eastern and southern states (National Electricity Market)',
  },
  AUT: { name: 'Austria', timeZone: 'Europe/Vienna' },
  BGD: { name: 'Bangladesh', timeZone: 'Asia/Dhaka' },
  BEL: { name: 'Belgium', timeZone: 'Europe/Brussels' },
  BOL: { name: 'Bolivia', timeZone: 'America/La_Paz' },
  BIH: { name: 'Bosnia and Herzegovina', timeZone: 'Europe/Sarajevo' },
  BRA: { name: 'Brazil', timeZone: 'America/Sao_Paulo' },
  BGR: { name: 'Bulgaria', timeZone: 'Europe/Sofia' },
  CAN: { name: 'Canada', timeZone: 'America/Toronto', area: 'Ontario and Québec' },
  HRV: { name: 'Croatia', timeZone: 'Europe/Zagreb' },
  CYP: { name: 'Cyprus', timeZone: 'Asia/Nicosia', area: 'Grid of the Republic of Cyprus' },
  CZE: { name: 'Czechia', timeZone: 'Europe/Prague' },
  DNK: { name: 'Denmark', timeZone: 'Europe/Copenhagen' },
  SLV: { name: 'El Salvador', timeZone: 'America/El_Salvador' },
  EST: { name: 'Estonia', timeZone: 'Europe/Tallinn' },
  FIN: { name: 'Finland', timeZone: 'Europe/Helsinki' },
  FRA: { name: 'France', timeZone: 'Europe/Paris' },
  GEO: { name: 'Georgia', timeZone: 'Asia/Tbilisi' },
  DEU: { name: 'Germany', timeZone: 'Europe/Berlin' },
  GRC: { name: 'Greece', timeZone: 'Europe/Athens' },
  GTM: { name: 'Guatemala', timeZone: 'America/Guatemala' },
  HUN: { name: 'Hungary', timeZone: 'Europe/Budapest' },
  ISL: { name: 'Iceland', timeZone: 'Atlantic/Reykjavik' },
  IND: { name: 'India', timeZone: 'Asia/Kolkata' },
  IRL: { name: 'Ireland', timeZone: 'Europe/Dublin' },
  ITA: { name: 'Italy', timeZone: 'Europe/Rome' },
  JPN: { name: 'Japan', timeZone: 'Asia/Tokyo' },
  XKX: { name: 'Kosovo', timeZone: 'Europe/Belgrade' },
  LVA: { name: 'Latvia', timeZone: 'Europe/Riga' },
  LTU: { name: 'Lithuania', timeZone: 'Europe/Vilnius' },
  LUX: { name: 'Luxembourg', timeZone: 'Europe/Luxembourg' },
  MYS: { name: 'Malaysia', timeZone: 'Asia/Kuala_Lumpur', area: 'Peninsular Malaysia' },
  MDA: { name: 'Moldova', timeZone: 'Europe/Chisinau' },
  MNE: { name: 'Montenegro', timeZone: 'Europe/Podgorica' },
  NLD: { name: 'Netherlands', timeZone: 'Europe/Amsterdam' },
  NZL: { name: 'New Zealand', timeZone: 'Pacific/Auckland' },
  NIC: { name: 'Nicaragua', timeZone: 'America/Managua' },
  MKD: { name: 'North Macedonia', timeZone: 'Europe/Skopje' },
  NOR: { name: 'Norway', timeZone: 'Europe/Oslo' },
  PAN: { name: 'Panama', timeZone: 'America/Panama' },
  PER: { name: 'Peru', timeZone: 'America/Lima' },
  POL: { name: 'Poland', timeZone: 'Europe/Warsaw' },
  PRT: { name: 'Portugal', timeZone: 'Europe/Lisbon' },
  ROU: { name: 'Romania', timeZone: 'Europe/Bucharest' },
  SRB: { name: 'Serbia', timeZone: 'Europe/Belgrade' },
  SVK: { name: 'Slovakia', timeZone: 'Europe/Bratislava' },
  SVN: { name: 'Slovenia', timeZone: 'Europe/Ljubljana' },
  KOR: { name: 'South Korea', timeZone: 'Asia/Seoul' },
  ESP: { name: 'Spain', timeZone: 'Europe/Madrid' },
  SWE: { name: 'Sweden', timeZone: 'Europe/Stockholm' },
  CHE: { name: 'Switzerland', timeZone: 'Europe/Zurich' },
  TWN: { name: 'Taiwan', timeZone: 'Asia/Taipei' },
  GBR: { name: 'United Kingdom', timeZone: 'Europe/London', area: 'Great Britain' },
  USA: { name: 'United States', timeZone: 'America/New_York', area: 'Lower 48 states' },
} satisfies Record<string, GridCountry>;

export type GridCountryCode = keyof typeof COUNTRIES;

export const GRID_COUNTRIES: Record<GridCountryCode, GridCountry> = COUNTRIES;

/** In alphabetical order of name. */
export const GRID_COUNTRY_CODES = Object.keys(COUNTRIES) as GridCountryCode[];

export function hasLiveGrid(countryCode: string): countryCode is GridCountryCode {
  return (GRID_COUNTRY_CODES as string[]).includes(countryCode);
}
