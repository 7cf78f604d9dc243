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

const FOSSIL_COPIES =
  'jl-resendiz/transition-credibility-networks/215ce7a646aab8d0d38974117f2eb8de6075489d';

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
  'egrid-2023.csv': {
    url: getGitHubUrl(
      'JYeswak/cdcp-self-study/d92d29d8edf48a6a2d867349d5981c8d3a93d70e',
      'course-engine/knowledge/data/egrid/egrid2023_plnt23.csv',
    ),
    sha256: '95e0fd1c9e2d29cc0d0eb9dd53c8cdacef297f89e50b07573f4356ef3c9f1c84',
  },
};
