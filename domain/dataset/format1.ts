import { ESTIMATED_CO2 } from '../model/factors';
import type { CountryFacts, NationalStatistics } from './content';
import { Dictionary } from './Dictionary';
import {
  NO_REGION,
  type Columns,
  type DatasetFile,
  type FactorsRow,
  type KindRow,
  type PlantRow,
  type StoredProvenance,
  type UnitRow,
} from './format';
import { unpackText } from './textColumn';

/** Format 1 did not list its enumerations. These are the orders that it used. */
const ENUMERATIONS: DatasetFile['enumerations'] = {
  fuel: [
    'coal',
    'petcoke',
    'oil',
    'gas',
    'cogeneration',
    'waste',
    'other',
    'nuclear',
    'hydro',
    'wind',
    'solar',
    'geothermal',
    'biomass',
    'wave_tidal',
    'pumped_storage',
    'storage',
  ],
  status: ['operating', 'mothballed', 'retired'],
};

/** The only source of reported figures in format 1. */
const EGRID_SOURCE_ID = 'egrid';

type UnchangedField =
  | 'version'
  | 'publishedDate'
  | 'notice'
  | 'sources'
  | 'renamedIds'
  | 'ids'
  | 'names'
  | 'otherNames'
  | 'extras'
  | 'urlPrefixes'
  | 'borderShares'
  | 'unitNames'
  | 'stakes'
  | 'companies';

interface Format1Country extends Omit<CountryFacts, 'national'> {
  national: Omit<NationalStatistics, 'capacityMwByYear'> | null;
}

export interface Format1File extends Pick<DatasetFile, UnchangedField> {
  format: 1;
  countries: Format1Country[];
  plants: Columns<Omit<PlantRow, 'factors' | 'region' | 'technologySet' | 'isLocationApproximate'>>;
  kinds: Columns<KindRow & { factors: number }>;
  factors: Columns<
    Omit<FactorsRow, 'provenance'> &
      Pick<StoredProvenance, 'capacityFactorBasis' | 'emissionFactorBasis' | 'likelyRange'>
  >;
  units: Columns<Omit<UnitRow, 'technologySet'>>;
}

/** Converts a format 1 file to format 2. What format 1 lacks is left empty. */
export function migrateFormat1(file: Format1File): DatasetFile {
  const { plants, units } = file;
  const { factors: factorsByKind, ...kinds } = file.kinds;
  const technologySets = new Dictionary<string[]>();
  const emptySet = technologySets.add([]);
  const technologySet = unpackText(file.extras).map((extras) =>
    extras === '' ? emptySet : technologySets.add(parseTechnologies(extras)),
  );

  return {
    ...file,
    format: 2,
    enumerations: ENUMERATIONS,
    missingSources: [],
    countries: file.countries.map(({ national, ...country }) => ({
      ...country,
      national: national && { ...national, capacityMwByYear: {} },
    })),
    countryGroups: [],
    batteryCountryCodes: [],
    regions: [],
    plants: {
      ...plants,
      factors: plants.kind.map((kind) => factorsByKind[kind]),
      region: new Array<number>(plants.kind.length).fill(NO_REGION),
      technologySet,
      isLocationApproximate: new Array<number>(plants.kind.length).fill(0),
    },
    kinds,
    units: { ...units, technologySet: units.row.map((row) => technologySet[row]) },
    technologySets: technologySets.values,
    ...migrateFactors(file),
  };
}

/** Format 1 joined a plant's technologies into one text, such as "Combined cycle, gas turbine". */
function parseTechnologies(extras: string): string[] {
  const { technology } = JSON.parse(extras) as { technology?: string };
  const labels = technology ? technology.split(', ') : [];
  return labels.map((label) => label.charAt(0).toUpperCase() + label.slice(1));
}

function migrateFactors({
  factors,
  sources,
}: Format1File): Pick<DatasetFile, 'factors' | 'provenances'> {
  const egridTitle = sources.find(({ id }) => id === EGRID_SOURCE_ID)?.title ?? '';
  const reportedCo2 = {
    co2Basis: 'reported',
    co2Year: Number(/\d{4}/.exec(egridTitle)?.[0]) || null,
    co2SourceId: EGRID_SOURCE_ID,
  };
  const provenances = new Dictionary<StoredProvenance>();
  const provenance = factors.emissionFactorBasis.map((emissionFactorBasis, index) =>
    provenances.add({
      ...ESTIMATED_CO2,
      ...(emissionFactorBasis === 'reported' && reportedCo2),
      capacityFactorBasis: factors.capacityFactorBasis[index],
      emissionFactorBasis,
      likelyRange: factors.likelyRange[index],
    }),
  );
  const { capacityFactor, emissionFactor } = factors;
  return {
    factors: { capacityFactor, emissionFactor, provenance },
    provenances: provenances.values,
  };
}
