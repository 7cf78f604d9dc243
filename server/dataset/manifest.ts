import type { Source } from '../../domain/dataset/content';
import { EMBER_COLUMNS } from './read/ember';
import type { FileFormat } from './read/sheets';
import type { Layout } from './read/table';
import { WRI_COLUMNS } from './read/wri';

/** `release` ends in a year, or a month and a year, which dates the dataset. */
export interface SourceFile extends Omit<Source, 'id'>, FileFormat {
  /** What is lost without this source. One that has no such note is required. */
  ifMissing?: string;
}

/** A pinned copy has a checksum. A file that its publisher keeps changing is checked by its shape. */
export type Download = { url: string } & ({ sha256: string } | { layout: Layout; minRows: number });

export interface Manifest {
  sources: Record<SourceId, SourceFile>;
  /** By file name, so that a newer release is never filled in with the copy of an older one. */
  downloads: Partial<Record<string, Download>>;
}

export type SourceId = keyof typeof SOURCES;

const CC_BY = { licence: 'CC BY 4.0', licenceUrl: 'https://creativecommons.org/licenses/by/4.0/' };
const CHANGED = 'We changed the data: units are grouped into plants and a few rows are corrected.';

function gemTracker(title: string, use: string): Omit<Source, 'id' | 'release'> {
  const url = `https://globalenergymonitor.org/projects/${title.toLowerCase().replace(/ (and )?/g, '-')}/`;
  return { publisher: 'Global Energy Monitor', title, url, note: `${use} ${CHANGED}`, ...CC_BY };
}

/** To move to a newer release, change its `file` and `release`. docs/data.md has the routine. */
const SOURCES = {
  'gem-coal': {
    file: 'gem-coal.xlsx',
    release: 'January 2026',
    ...gemTracker(
      'Global Coal Plant Tracker',
      'Coal units of 30 MW and more, their heat rates, and national phase-out years.',
    ),
  },
  'gem-oil-gas': {
    file: 'gem-oil-gas.xlsx',
    release: 'January 2026',
    ...gemTracker('Global Oil and Gas Plant Tracker', 'Oil and gas units, with their technology.'),
  },
  'gem-nuclear': {
    file: 'gem-nuclear.xlsx',
    release: 'September 2025',
    ...gemTracker('Global Nuclear Power Tracker', 'Nuclear reactors.'),
  },
  'gem-geothermal': {
    file: 'gem-geothermal.xlsx',
    release: 'March 2026',
    ...gemTracker('Global Geothermal Power Tracker', 'Geothermal units.'),
  },
  'gem-solar': {
    file: 'gem-solar.csv.gz',
    release: 'February 2026',
    ...gemTracker(
      'Global Solar Power Tracker',
      'Solar farms of 1 MW and more, some rated in AC and some in DC. Some records come from ' +
        "TransitionZero's Solar Asset Mapper (August 2025, CC BY-NC 4.0) and some from " +
        'wiki-solar.org, so this dataset is for non-commercial use.',
    ),
    licence: 'CC BY 4.0, in part CC BY-NC 4.0',
  },
  'gem-wind': {
    file: 'gem-wind.csv.gz',
    release: 'February 2026',
    ...gemTracker('Global Wind Power Tracker', 'Wind farms of 10 MW and more.'),
  },
  'gem-hydro': {
    file: 'gem-hydro.csv.gz',
    release: 'March 2026',
    ...gemTracker('Global Hydropower Tracker', 'Hydro and pumped storage of 30 MW and more.'),
  },
  'gem-bioenergy': {
    file: 'gem-bioenergy.csv.gz',
    release: 'September 2025',
    ...gemTracker('Global Bioenergy Power Tracker', 'Biomass and waste units.'),
  },
  'gem-hydro-lookup': {
    file: 'gem-hydro-2024.csv',
    encoding: 'utf-16le',
    release: 'May 2024',
    ...gemTracker(
      'Global Hydropower Tracker',
      'Countries, years, technology and binational shares of hydro plants.',
    ),
  },
  'gem-bioenergy-lookup': {
    file: 'gem-bioenergy-2024.xlsx',
    release: 'September 2024',
    ...gemTracker(
      'Global Bioenergy Power Tracker',
      'Years, owners and feedstock of biomass and waste plants.',
    ),
  },
  wri: {
    file: 'wri-plants.csv',
    release: 'version 1.3.0, June 2021',
    publisher: 'World Resources Institute',
    title: 'Global Power Plant Database',
    url: 'https://github.com/wri/global-power-plant-database',
    note:
      'Small plants, batteries, wave and tidal, as of 2021: some may have closed since. We changed ' +
      'the data: plants that Global Energy Monitor tracks are left out and a few rows are corrected.',
    ...CC_BY,
  },
  ember: {
    file: 'ember-yearly.csv',
    release: '2026',
    publisher: 'Ember',
    title: 'Yearly Electricity Data',
    url: 'https://ember-energy.org/data/yearly-electricity-data/',
    note:
      'National capacity and generation by fuel, in part as republished by Our World in Data. ' +
      'We changed the data: capacity factors are derived from it.',
    ifMissing: 'plants take world default capacity factors and countries have no statistics',
    ...CC_BY,
  },
  egrid: {
    file: 'egrid-2023.csv',
    release: 'revision 2, June 2025',
    publisher: 'US Environmental Protection Agency',
    title: 'eGRID2023',
    url: 'https://www.epa.gov/egrid',
    note: 'Generation and CO₂ that US plants reported for 2023.',
    ifMissing: 'US plants are estimated like all others',
    licence: 'Public domain',
    licenceUrl: null,
  },
} satisfies Record<string, SourceFile>;

function onGitHub(repoAndCommit: string, filePath: string): string {
  return `https://raw.githubusercontent.com/${repoAndCommit}/${encodeURI(filePath)}`;
}

const FOSSIL_COPIES =
  'jl-resendiz/transition-credibility-networks/215ce7a646aab8d0d38974117f2eb8de6075489d';
const RENEWABLE_COPIES = 'Nanosdynasty/dashboard-repo/19359e92d17c91236d7f144d868e054d65dfef7b';

/** GEM hands out its workbooks through a form, so a first run takes public copies of them. */
const DOWNLOADS: Manifest['downloads'] = {
  'gem-coal.xlsx': {
    url: onGitHub(FOSSIL_COPIES, 'data/raw/gem/Global-Coal-Plant-Tracker-January-2026.xlsx'),
    sha256: '8201da8ec1457adff035d923c23c40513e5fc2681a1c7bebe2aee11a55c6e13b',
  },
  'gem-oil-gas.xlsx': {
    url: onGitHub(
      FOSSIL_COPIES,
      'data/raw/gem/Global-Oil-and-Gas-Plant-Tracker-GOGPT-January-2026.xlsx',
    ),
    sha256: 'd64dc73be3e87e8857dc366148509684fcd12e980c33d15dd4dbed217a0d769c',
  },
  'gem-nuclear.xlsx': {
    url: onGitHub(
      'marcocruising/gulfview/083389c89665bd727c6d2a62f39c7eb7f1f51083',
      'data/globalenergymonitor/Global-Nuclear-Power-Tracker-September-2025.xlsx',
    ),
    sha256: '4d4bfe9dccc2df5270addd5f7a29d8ea5ca2f9591dd095b013cbe5011a9cc1d8',
  },
  'gem-geothermal.xlsx': {
    url: onGitHub(
      'Alexander040105/Lumi/d5912550986d43951701dbbb2dab68a142c28024',
      'regionalData/Geothermal-Power-Tracker-March-2026-Final (1).xlsx',
    ),
    sha256: '27576c580dc53697ea4e11e8ce00378a7877ac37c6c47a820ea4f13bacb54a00',
  },
  'gem-solar.csv.gz': {
    url: onGitHub(RENEWABLE_COPIES, 'data/solar.csv.gz'),
    sha256: '9c15cb3163333b5108283baf52de5b7796ee58783e820df3ef24c2131aa0862f',
  },
  'gem-wind.csv.gz': {
    url: onGitHub(RENEWABLE_COPIES, 'data/wind.csv.gz'),
    sha256: '4725bc3eec1a45f96fe7f94fe84507809dc8e3b91b4ce9ac17aa8ccd8e5818f9',
  },
  'gem-hydro.csv.gz': {
    url: onGitHub(RENEWABLE_COPIES, 'data/hydro.csv.gz'),
    sha256: 'a3d804897fcbbf1f4b6092d6039a2dea547cb89c7676c8151196dcab6eb48435',
  },
  'gem-bioenergy.csv.gz': {
    url: onGitHub(
      'Nanosdynasty/dashboard-repo/f86c73ec5192c7f91db4a4ebf0973eff7a77b747',
      'data/bioenergy.csv.gz',
    ),
    sha256: '5bcfd2ef1912034343b1f4a66e6b7c33641ad9faef4b11a9dfc39e74a46af5ab',
  },
  'gem-hydro-2024.csv': {
    url: onGitHub(
      'GlobalEnergyMonitor/maps/56a4b2f24f48a33e3e422bf1213b9b8829d6ed6d',
      'trackers/hydro/Global-Hydropower-Tracker-May-2024_2024-05-15.csv',
    ),
    sha256: '92bd5b69dc8a82685b5baa5e3bb704eddccc8c8e9b6a4803dd8fdbc8a2856cb1',
  },
  'gem-bioenergy-2024.xlsx': {
    url: onGitHub(
      'GlobalEnergyMonitor/maps/a4de314f7ed08667f07f82566a2f8270f8d59699',
      'trackers/bioenergy/compilation_input/Global Bioenergy Power Tracker (GBPT) - V2 DATA TEAM COPY.xlsx',
    ),
    sha256: 'd1a5224f4dcc7d1c3f39353ea3290a0198a1b470a5d55c083bcb43f8c5158ec2',
  },
  'wri-plants.csv': {
    url: onGitHub(
      'wri/global-power-plant-database/7a91cfbb2a4e272597acbc00506d61fc1ec73b3d',
      'output_database/global_power_plant_database.csv',
    ),
    layout: WRI_COLUMNS,
    minRows: 34_936,
  },
  'ember-yearly.csv': {
    url: 'https://files.ember-energy.org/public-downloads/yearly_full_release_long_format.csv',
    layout: EMBER_COLUMNS,
    minRows: 48_000,
  },
  'egrid-2023.csv': {
    url: onGitHub(
      'JYeswak/cdcp-self-study/d92d29d8edf48a6a2d867349d5981c8d3a93d70e',
      'course-engine/knowledge/data/egrid/egrid2023_plnt23.csv',
    ),
    sha256: '95e0fd1c9e2d29cc0d0eb9dd53c8cdacef297f89e50b07573f4356ef3c9f1c84',
  },
};

export const MANIFEST: Manifest = { sources: SOURCES, downloads: DOWNLOADS };
