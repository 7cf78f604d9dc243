import type { Source } from '../../domain/dataset/content';
import { DOWNLOADS } from './downloadUrls';
import type { SourceTotals } from './read/record';
import type { FileFormat } from './table/sheets';

/** `release` ends in a year, or a month and a year, which dates the dataset. */
export interface SourceEntry extends Omit<Source, 'id'> {
  /** In the order of its reader's parameters. */
  files: FileFormat[];
  /** What its reader must find in this release. `rows` is an exact minimum. */
  expectedTotals: SourceTotals;
  /** What is lost without this source. One that has no such note is required. */
  ifMissing?: string;
}

export interface Manifest {
  sources: Record<SourceId, SourceEntry>;
  downloads: typeof DOWNLOADS;
}

export type SourceId = keyof typeof SOURCES;

const CC_BY = { licence: 'CC BY 4.0', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' };
const PUBLIC_DOMAIN = { licence: 'Public domain', licenceUrl: null };

const CLIMATE_TRACE_FILES = ['sources', 'sources-text', 'sources-more', 'sources-more-text'].map(
  (name) => ({ file: `climate-trace-${name}.json` }),
);

function describeGemTracker(title: string): Omit<Source, 'id' | 'release' | 'note'> {
  const url = `https://globalenergymonitor.org/projects/${title.toLowerCase().replace(/ (and )?/g, '-')}/`;
  return { publisher: 'Global Energy Monitor', title, url, ...CC_BY };
}

/** For a newer release, change its `file`, `release` and `expectedTotals`. See docs/data.md. */
const SOURCES = {
  gem: {
    files: [{ file: 'gem-integrated.xlsx' }],
    release: 'August 2026',
    ...describeGemTracker('Global Integrated Power Tracker'),
    note:
      'Built and proposed units of coal, oil, gas, nuclear, hydro, wind, solar, geothermal and ' +
      "bioenergy plants. Some solar records come from TransitionZero's Solar Asset Mapper (August " +
      '2025, CC BY-NC 4.0) and some from wiki-solar.org, so this dataset is for non-commercial use. ' +
      'We changed the data: units are grouped into plants and a few rows are corrected.',
    licence: 'CC BY 4.0, in part CC BY-NC 4.0',
    expectedTotals: {
      rows: 183_125,
      'operating bio MW': 115_300,
      'operating coal MW': 2_226_500,
      'operating geo MW': 16_600,
      'operating hydro MW': 1_278_900,
      'operating nuclear MW': 407_800,
      'operating oilgas MW': 2_267_300,
      'operating solar MW': 1_267_800,
      'operating wind MW': 1_134_000,
      'construction MW': 1_733_400,
      'planned MW': 6_765_100,
    },
  },
  'gem-coal': {
    files: [{ file: 'gem-coal.xlsx' }],
    release: 'January 2026',
    ...describeGemTracker('Global Coal Plant Tracker'),
    note:
      'Heat rates of coal units, and national phase-out years. ' +
      'We changed the data: emission factors are derived from it.',
    expectedTotals: { rows: 14_509, 'mean kg CO₂ per MWh': 1067 },
  },
  'gem-oil-gas': {
    files: [{ file: 'gem-oil-gas.xlsx' }],
    release: 'January 2026',
    ...describeGemTracker('Global Oil and Gas Plant Tracker'),
    note: 'The ids of oil and gas plants in other lists. We changed the data: only those ids are used.',
    expectedTotals: { rows: 14_746 },
  },
  'gem-owners': {
    files: [{ file: 'gem-owners.csv.gz' }, { file: 'gem-owner-links.csv.gz' }],
    release: 'February 2026',
    ...describeGemTracker('Global Energy Ownership Tracker'),
    note:
      'Companies and who holds them, as republished by Climate TRACE. We changed the data: private ' +
      'people are left out, companies are joined into groups, and a model-labelled table fills large gaps.',
    ifMissing: 'many subsidiaries are missing from their groups',
    expectedTotals: { organisations: 12_000, links: 12_000 },
  },
  eia: {
    files: [{ file: 'eia-860m.xlsx' }],
    release: 'August 2026',
    publisher: 'US Energy Information Administration',
    title: 'Preliminary Monthly Electric Generator Inventory',
    url: 'https://www.eia.gov/electricity/data/eia860m/',
    note: 'Batteries in the United States and Puerto Rico, at plants of 1 MW and more.',
    ...PUBLIC_DOMAIN,
    ifMissing: 'most US batteries are missing',
    expectedTotals: {
      rows: 1669,
      'operating MW': 54_345,
      'construction MW': 23_544,
      'planned MW': 40_914,
    },
  },
  repd: {
    files: [{ file: 'uk-repd.csv', encoding: 'windows-1252' }],
    release: 'third quarter, 2026',
    publisher: 'UK Department for Energy Security and Net Zero',
    title: 'Renewable Energy Planning Database',
    url: 'https://www.gov.uk/government/publications/renewable-energy-planning-database-monthly-extract',
    note:
      'UK batteries of 1 MW and more, built or under construction. The owner shown is the operator ' +
      'or applicant. Contains public sector information licensed under the Open Government Licence v3.0.',
    licence: 'Open Government Licence 3.0',
    licenceUrl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
    ifMissing: 'most UK batteries are missing',
    expectedTotals: { rows: 248, 'operating MW': 5787, 'construction MW': 10_590 },
  },
  wri: {
    files: [{ file: 'wri-plants.csv' }],
    release: 'version 1.3.0, June 2021',
    publisher: 'World Resources Institute',
    title: 'Global Power Plant Database',
    url: 'https://github.com/wri/global-power-plant-database',
    note:
      'Small plants, wave and tidal, as of 2021: some may have closed since. We changed the data: ' +
      'plants that a newer list tracks are left out and a few rows are corrected.',
    ...CC_BY,
    expectedTotals: { rows: 34_936, 'operating MW': 5_707_000 },
  },
  ember: {
    files: [{ file: 'ember-yearly-global.csv' }],
    release: 'September 2026',
    publisher: 'Ember',
    title: 'Yearly Electricity Data',
    url: 'https://ember-energy.org/data/yearly-electricity-data/',
    note:
      'National capacity and generation by fuel. ' +
      'We changed the data: capacity factors are derived from it.',
    ...CC_BY,
    expectedTotals: {
      rows: 45_772,
      countries: 209,
      'TWh over all years': 591_417,
      'MW over all years': 147_372_110,
    },
  },
  egrid: {
    files: [{ file: 'egrid-2023.csv' }],
    release: 'revision 2, June 2025',
    publisher: 'US Environmental Protection Agency',
    title: 'eGRID2023',
    url: 'https://www.epa.gov/egrid',
    note: 'Generation and CO₂ that US plants reported for 2023.',
    ...PUBLIC_DOMAIN,
    ifMissing: 'US plants have no reported figures',
    expectedTotals: { rows: 12_239, 't CO₂ over all years': 1_458_459_394 },
  },
  ets: {
    files: [
      { file: 'ets-emissions.json' },
      { file: 'ets-coordinates.csv' },
      { file: 'ets-nace.csv' },
    ],
    release: 'October 2026',
    publisher: 'EU and UK emissions trading registries',
    title: 'Verified emissions',
    url: 'https://union-registry-data.ec.europa.eu/',
    note:
      'From the Union Registry and the UK Emissions Trading Registry, with positions from the ' +
      'European Environment Agency, euets.info and Geoapify. Contains public sector information ' +
      'licensed under the Open Government Licence v3.0. We changed the data: installations are ' +
      'linked to plants, and summed or split.',
    ...CC_BY,
    licence: 'CC BY 4.0, UK data Open Government Licence 3.0',
    co2Scope: 'CO₂ for power and heat',
    ifMissing: 'European plants have no reported figures',
    expectedTotals: { rows: 3967, 't CO₂ over all years': 3_464_810_176 },
  },
  nger: {
    files: [{ file: 'nger-2024-25.csv', encoding: 'windows-1252' }],
    release: 'financial year end, June 2025',
    publisher: 'Australia’s Clean Energy Regulator',
    title: 'Electricity sector emissions and generation data',
    url: 'https://cer.gov.au/markets/reports-and-data/nger-reporting-data-and-registers',
    note:
      'Generation and direct emissions that Australian plants reported for 2024–25. ' +
      'We changed the data: facilities are linked to plants, and summed or split.',
    ...CC_BY,
    co2Scope: 'CO₂-equivalent, from July to June',
    ifMissing: 'Australian plants have no reported figures',
    expectedTotals: { rows: 281, 't CO₂ over all years': 134_904_190 },
  },
  taiwan: {
    files: CLIMATE_TRACE_FILES,
    release: '2024',
    publisher: 'Taiwan’s Ministry of Environment',
    title: 'Mandatory greenhouse gas reports',
    url: 'https://ghgregistry.moenv.gov.tw/',
    note: 'Emissions that Taiwanese plants reported. We changed the data: some are split between fuels.',
    licence: 'Open Government Data License',
    licenceUrl: 'https://data.gov.tw/license',
    co2Scope: 'CO₂-equivalent',
    ifMissing: 'Taiwanese plants have no reported figures',
    expectedTotals: { rows: 21, 't CO₂ over all years': 110_955_100 },
  },
  'climate-trace': {
    files: CLIMATE_TRACE_FILES,
    release: 'version 5.12, 2026',
    publisher: 'Climate TRACE',
    title: 'Electricity generation emissions',
    url: 'https://climatetrace.org/data',
    note:
      'Modelled emissions of combustion plants, 2021 to 2025. ' +
      'We changed the data: sites are linked to plants, and summed, split or scaled.',
    ...CC_BY,
    co2Scope: 'CO₂-equivalent',
    ifMissing: 'most plants have only our estimate of their CO₂',
    expectedTotals: { rows: 8263, 't CO₂ over all years': 65_911_717_500 },
  },
  regions: {
    files: [{ file: 'natural-earth-admin1.geojson.gz' }],
    release: 'version 5.1, 2022',
    publisher: 'Natural Earth',
    title: 'States and Provinces',
    url: 'https://www.naturalearthdata.com/downloads/10m-cultural-vectors/10m-admin-1-states-provinces/',
    note: 'The names and borders of regions. Some countries have redrawn theirs since.',
    ...PUBLIC_DOMAIN,
    ifMissing: 'plants have no state or province',
    expectedTotals: { areas: 4596 },
  },
} satisfies Record<string, SourceEntry>;

export const MANIFEST: Manifest = { sources: SOURCES, downloads: DOWNLOADS };
