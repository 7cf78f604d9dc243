import { unescape } from 'node:querystring';
import { STATUSES, type Status } from '../../../domain/model/status';
import { parseStakes } from './owners';
import { capacityMwIn, pointIn, wriIdOf, type RowResult, type UnitRecord } from './record';
import type { Layout, Row } from './table';

// What all of Global Energy Monitor's trackers have in common.

const HEADINGS = {
  siteId: ['GEM location ID'],
  url: ['Wiki URL', 'url'],
  plantName: ['Plant name', 'Project name', 'name'],
  otherNames: ['Other name(s)', 'Plant name (other)'],
  localNames: [
    'Plant name (local)',
    'Plant name in local language / script',
    'Project name in local language / script',
    'Project name (local lang/script)',
  ],
  unitName: ['Unit name', 'Phase name'],
  country: ['Country/Area', 'Country/Area 1', 'Country'],
  secondCountry: ['Country/Area 2', 'Country 2'],
  secondCountryMw: ['Country/Area 2 Capacity (MW)', 'Country 2 Capacity (MW)'],
  lat: ['Latitude', 'lat'],
  lon: ['Longitude', 'lon', 'lng'],
  capacityMw: ['Capacity (MW)', 'Unit Capacity (MW)', 'capacity'],
  status: ['Status'],
  startYear: ['Start year'],
  retiredYear: ['Retired year', 'Retirement year'],
  announcedYear: ['Planned retirement', 'Planned retire'],
  fuel: ['Fuel'],
  technology: [
    'Technology',
    'Technology type',
    'Combustion technology',
    'Turbine/Engine Technology',
    'Reactor type',
    'Installation type',
  ],
  owners: ['Owner', 'Owner(s)'],
  parents: ['Parent', 'Parent(s)'],
  otherIds: ['Other IDs (location)'],
  chp: ['CHP'],
  captiveIndustry: ['Captive industry type'],
  heatRate: ['Heat rate (Btu per kWh)'],
  fuelCo2: ['Emission factor (kg of CO2 per TJ)'],
  phaseOutYear: ['Coal phaseout year'],
};

export type GemColumn = keyof typeof HEADINGS;
export type GemRow = Row<GemColumn>;

const ALWAYS_REQUIRED: GemColumn[] = ['capacityMw', 'status', 'lat', 'lon'];
const ALWAYS_OPTIONAL: GemColumn[] = [
  'plantName',
  'otherNames',
  'localNames',
  'unitName',
  'technology',
  'parents',
  'otherIds',
];

/** The further columns that each of GEM's own workbooks has. */
export const WORKBOOK_COLUMNS: GemColumn[] = [
  'siteId',
  'url',
  'country',
  'startYear',
  'retiredYear',
  'owners',
];

export function gemLayout(required: GemColumn[], optional: GemColumn[] = []): Layout<GemColumn> {
  const pick = (columns: GemColumn[]): Layout['required'] =>
    Object.fromEntries(columns.map((column) => [column, HEADINGS[column]]));
  return {
    required: pick([...ALWAYS_REQUIRED, ...required]),
    optional: pick([...ALWAYS_OPTIONAL, ...optional]),
  };
}

const NEVER_BUILT =
  /^(announced|pre-permit|permitted|(pre-)?construction|(shelved|cancelled)( - inferred \d y)?)$/;

/** Null for a unit that is only planned, or was given up. */
export function statusIn(row: GemRow): Status | null {
  const text = row.requiredText('status');
  if (NEVER_BUILT.test(text.toLowerCase())) return null;
  return (
    STATUSES.find((name) => name === text.toLowerCase()) ?? row.fail(`unknown status "${text}"`)
  );
}

/** The number in a location id: L100000600001, which releases before 2025 wrote as L600001. */
export function siteIdIn(row: GemRow): string {
  const text = row.requiredText('siteId');
  const match =
    /^L(?:1(\d{11})|(\d{1,11}))$/i.exec(text) ?? row.fail(`unknown location id "${text}"`);
  return String(Number(match[1] ?? match[2]));
}

/** The title of the plant's page on GEM's wiki, which is also its name. */
function pageTitleIn(row: GemRow): string | null {
  return row.text('url')?.replace(/^(https?:\/\/)?[^/]+\//, '') ?? null;
}

export function wikiUrlOf(pageTitle: string): string {
  return `https://www.gem.wiki/${pageTitle.replace(/ /g, '_')}`;
}

export function plantNameIn(row: GemRow): string {
  const fromPage = (): string =>
    unescape(pageTitleIn(row) ?? '')
      .replace(/[_\s]+/g, ' ')
      .trim();
  return row.text('plantName') ?? (fromPage() || row.fail('the plant has no name'));
}

/** The first of the fuels that a row lists, such as "fossil gas: natural gas". */
export function firstFuelIn(row: GemRow): string {
  return row.requiredText('fuel').split(/[,;[]/)[0].trim().toLowerCase();
}

const TECHNOLOGY_NAMES: Partial<Record<string, string | null>> = {
  unknown: null,
  'unknown type': null,
  iccc: 'Internal combustion combined cycle',
  iscc: 'Integrated solar combined cycle',
  igcc: 'Integrated gasification combined cycle',
  afc: 'Allam-Fetvedt cycle',
  pv: 'Photovoltaic',
  'assumed pv': 'Photovoltaic',
  'flash steam - unknown': 'Flash steam',
  'offshore mount unknown': 'Offshore',
};

function technologyIn(row: GemRow): string | null {
  const text = row.text('technology')?.toLowerCase() ?? 'unknown';
  const name = TECHNOLOGY_NAMES[text];
  return name !== undefined
    ? name
    : text.replace(/^.|\b(ccs|egs)\b/g, (part) => part.toUpperCase());
}

/** Commas in Latin, Arabic and Chinese script part names, except inside brackets. */
const BETWEEN_NAMES = /[,;،，；](?![^(（]*[)）])/;

/** What an earlier release can supply when a shortened copy of a tracker lacks it. */
export function detailsIn(
  row: GemRow,
): Pick<UnitRecord, 'otherNames' | 'startYear' | 'technology' | 'wriIds'> {
  const otherIds = row.text('otherIds')?.toUpperCase() ?? '';
  return {
    otherNames: [row.text('otherNames'), row.text('localNames')]
      .flatMap((names) => names?.split(BETWEEN_NAMES) ?? [])
      .map((name) => name.trim())
      .filter(Boolean),
    startYear: row.year('startYear'),
    technology: technologyIn(row),
    wriIds: [...otherIds.matchAll(/\bEIA: ?(\d+)|WORLD RESOURCES INSTITUTE: ?(\w+)/g)].map(
      ([, eiaId, wriId]) => wriId ?? wriIdOf(Number(eiaId)),
    ),
  };
}

export type TrackerFields = Pick<UnitRecord, 'siteId' | 'countryCode' | 'fuel'> &
  Partial<UnitRecord>;

/** Reads a row. `trackerFields` is asked only about units that were built. */
export function readGemRow(
  row: GemRow,
  trackerFields: (unit: BuiltUnit) => TrackerFields,
): RowResult {
  const status = statusIn(row);
  if (status === null) return { reason: 'never built' };
  const capacityMw = capacityMwIn(row, 'capacityMw');
  if (capacityMw === 0) return { reason: 'no capacity' };
  const point = pointIn(row);
  if (point === null) return { reason: 'no coordinates' };

  const plantName = plantNameIn(row);
  const unit = { ...point, plantName, status, capacityMw };
  return {
    ...unit,
    url: wikiUrlOf(pageTitleIn(row) ?? plantName),
    name: row.text('unitName'),
    retiredYear: status === 'retired' ? row.year('retiredYear') : null,
    announcedYear: status === 'retired' ? null : row.year('announcedYear'),
    owners: parseStakes(row.text('owners')),
    parents: parseStakes(row.text('parents')),
    ...detailsIn(row),
    ...trackerFields(unit),
  };
}

export type BuiltUnit = Pick<UnitRecord, 'plantName' | 'status' | 'capacityMw' | 'lat' | 'lon'>;
