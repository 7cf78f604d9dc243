import { WRI_COLUMNS } from './read/wri';
import type { Layout } from './table/table';

/** A download is checked by its SHA-256 or, where that is unknown, by its columns and row count. */
export type Download = {
  url: string;
  /** The file to extract, if `url` is a zip archive. `sha256` is then that of the archive. */
  zipEntry?: string;
} & ({ sha256: string } | { layout: Layout; minRows: number });

function getGitHubUrl(repoAndCommit: string, filePath: string): string {
  return `https://raw.githubusercontent.com/${repoAndCommit}/${encodeURI(filePath)}`;
}

function createTraceDownload(name: string, sha256: string): Record<string, Download> {
  const url = getGitHubUrl(
    'skywitness/map/7cae331d5dd6656dc33f313444f100c5832ce79a',
    `public/data/topics/climate/trace-${name}.json`,
  );
  return { [`climate-trace-${name}.json`]: { url, sha256 } };
}

const FOSSIL_COPIES =
  'jl-resendiz/transition-credibility-networks/215ce7a646aab8d0d38974117f2eb8de6075489d';

const OWNERSHIP_ARCHIVE = {
  url: getGitHubUrl(
    'climatetracecoalition/climate-trace-tools/507b49d117843a3818dd3d23a92759acf6c1bba2',
    'climate_trace_tools/data/ownership/ownership.zip',
  ),
  sha256: '64b2e2f3625a944c90369b27ba72443a85dc742550ba207f809d93f1e1355182',
};

/**
 * By file name, so that a newer release is never filled in with the copy of an older one. These are
 * pinned public copies, because publishers replace their files or hand them out through a form.
 */
export const DOWNLOADS: Partial<Record<string, Download>> = {
  'gem-integrated.xlsx': {
    url: getGitHubUrl(
      'GlobalEnergyMonitor/gipt-dashboard/9164874368823f90909a5b830e281e6ea083bf8e',
      'Global Integrated Power August 2026 III.xlsx',
    ),
    sha256: '432757ffdcae7ffd204258b064a46a0483f10b07dbf66c5ae0b2434d83fabe87',
  },
  'gem-coal.xlsx': {
    url: getGitHubUrl(FOSSIL_COPIES, 'data/raw/gem/Global-Coal-Plant-Tracker-January-2026.xlsx'),
    sha256: '8201da8ec1457adff035d923c23c40513e5fc2681a1c7bebe2aee11a55c6e13b',
  },
  'gem-oil-gas.xlsx': {
    url: getGitHubUrl(
      FOSSIL_COPIES,
      'data/raw/gem/Global-Oil-and-Gas-Plant-Tracker-GOGPT-January-2026.xlsx',
    ),
    sha256: 'd64dc73be3e87e8857dc366148509684fcd12e980c33d15dd4dbed217a0d769c',
  },
  'gem-owners.csv.gz': { ...OWNERSHIP_ARCHIVE, zipEntry: 'ownership_all_entities_020626.csv' },
  'gem-owner-links.csv.gz': {
    ...OWNERSHIP_ARCHIVE,
    zipEntry: 'ownership_all_entity_relationships_020626.csv',
  },
  'eia-860m.xlsx': {
    url: getGitHubUrl(
      'my3883/EIA-Dashboard/827eede7cb94436d62db9650049742f37b45f23b',
      'august_generator2026.xlsx',
    ),
    sha256: '79ed7881e5feba320add70ccec4aff0493636555573c9684b50e9c3b5aee57f6',
  },
  'uk-repd.csv': {
    url: getGitHubUrl(
      'Ventusltd/globalgrid2050/ba0dd90c75249c790871c6b67881bfe611988924',
      'evidence/repd-2026-q3/official-sources/REPD_Publication_Q3_2026.csv',
    ),
    sha256: '48e76c49f33a1090e78108d1ea9bfe689b35963ea3be1bb4f6516d038a5ff862',
  },
  'wri-plants.csv': {
    url: getGitHubUrl(
      'wri/global-power-plant-database/7a91cfbb2a4e272597acbc00506d61fc1ec73b3d',
      'output_database/global_power_plant_database.csv',
    ),
    layout: WRI_COLUMNS,
    minRows: 34_936,
  },
  'ember-yearly-global.csv': {
    url: getGitHubUrl(
      'AlphaVoidm/Inspection/36f273db3816bacacc9d34979d6180d39584f08a',
      'release_generation_yearly_global.csv',
    ),
    sha256: '15c7f9d2e0c209013388d397456b507010743e3d60c52ced0491408e21fb083d',
  },
  'natural-earth-admin1.geojson.gz': {
    url: getGitHubUrl(
      'Allen-Iype/roadbook/9a9b4f105faf62f72a826b3db24bd1cf47e958c8',
      'internal/states/ne_10m_admin_1_states_provinces.geojson.gz',
    ),
    sha256: '7549c975a3db831fd0b10ad95f6194e44fe92be2a0cb82d2877a403da26642e5',
  },
  ...createTraceDownload(
    'sources',
    '44d0a6b8bb8ac677f64065df54af4d192852c99c06aa79b32cf29745908c6838',
  ),
  ...createTraceDownload(
    'sources-text',
    '5af101810b803c7d15ff7d31fda789751ba82c35fe3ccd9a55e88ce13e959479',
  ),
  ...createTraceDownload(
    'sources-more',
    '180a377b56986656d4f8479f8609e2757033b4bfb8a32717ddbb0cd265e8f9b6',
  ),
  ...createTraceDownload(
    'sources-more-text',
    'a9b81c03574ff93e7532799ffc6575cc59c2c2eba17c8256db6b65776346bf02',
  ),
  'ets-emissions.json': {
    url: getGitHubUrl(
      'Daniyal-arch/Energy_Grid/51de54f3d854707138f174fcc1e14d0be4fbcd04',
      'frontend/public/data/eu/ets.json',
    ),
    sha256: 'bb21efb29927560a323429078b90d881792454e0aa850cb25bb3f6b8c5060fa6',
  },
  'ets-coordinates.csv': {
    url: getGitHubUrl(
      'jabrell/euetsinfo/018efbf97101fd3b0eef793ef63c76c43aee2f19',
      'manual_data/coordinates_geoapify.csv',
    ),
    sha256: '78ca17afa706c69e8c327b43504921e829772d89b0d537ae6f665d3fa1ee0e68',
  },
  'ets-nace.csv': {
    url: getGitHubUrl(
      'jabrell/eutl_scraper/20e4905cb95c3b98f1ed50661e6c4a8193f458ce',
      'data/additional/nace_leakage.csv',
    ),
    sha256: '5f0e528458575e3ee3a890c984d23847ae06ce09b2ef44376ff7e3a3da03b153',
  },
  'nger-2024-25.csv': {
    url: getGitHubUrl(
      'electricitymaps/electricitymaps-contrib/197027c8bfe97d1cb3473a3dd53b9470c6c38d71',
      'notebooks/au_emission_factors/nger_2024_25.csv',
    ),
    sha256: 'cf29fbdbc46a802fe1c925b31aa0c4ad5b747af429c54f259f96745b9a73a648',
  },
  'egrid-2023.csv': {
    url: getGitHubUrl(
      'JYeswak/cdcp-self-study/d92d29d8edf48a6a2d867349d5981c8d3a93d70e',
      'course-engine/knowledge/data/egrid/egrid2023_plnt23.csv',
    ),
    sha256: '95e0fd1c9e2d29cc0d0eb9dd53c8cdacef297f89e50b07573f4356ef3c9f1c84',
  },
};
