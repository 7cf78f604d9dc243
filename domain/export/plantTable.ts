import { findSources, formatSources } from '../citation/basis';
import { getCo2SourceIds, getStatedCo2Basis } from '../citation/plantBasis';
import { formatSourceName, sourceOf, type Dataset } from '../dataset/dataset';
import { currentAnnualCo2T, likelyAnnualCo2T } from '../emissions/emissions';
import { formatTechnologies } from '../format/plantWords';
import { CAPACITY_FACTOR_BASES, EMISSION_FACTOR_BASES, type Factors } from '../model/factors';
import { ownerOf, type Plant } from '../model/plant';
import { computeListedMw } from './listedMw';
import { lazyTableOf, rounded, type Cell, type ExportColumns, type Table } from './table';

/** Columns that one kind of export adds on either side of those that every plant export has. */
export interface ExtraColumns {
  before?: ExportColumns<Plant>;
  after?: ExportColumns<Plant>;
}

/** The plants in these rows, in this order. docs/export.md describes the columns. */
export function plantTable(
  dataset: Dataset,
  rows: readonly number[],
  { before, after }: ExtraColumns = {},
): Table {
  const co2Sources = dataset.provenances.map(
    (provenance) => formatSources(findSources(dataset, getCo2SourceIds(provenance))) || null,
  );
  const co2ScopeBySourceId = new Map<string | null, string | undefined>(
    dataset.sources.map(({ id, co2Scope }) => [id, co2Scope]),
  );
  // A projection can drop a plant's `co2SourceId`, but its factors still derive from that source.
  const getCo2Source = (row: number): Cell =>
    co2Sources[dataset.factors.provenance[dataset.plants.factors[row]]];

  return lazyTableOf(rows.length, (index) => dataset.plantAt(rows[index]), {
    ...before,
    id: (plant) => plant.id,
    name: (plant) => plant.name,
    countryCode: (plant) => plant.countryCode,
    countryName: (plant) => plant.countryName,
    continent: (plant) => plant.continent,
    lat: (plant) => plant.lat,
    lon: (plant) => plant.lon,
    capacityMw: (plant) => plant.capacityMw,
    fuel: (plant) => plant.fuel,
    technology: (plant) => formatTechnologies(plant.technologies),
    owner: ownerOf,
    parent: (plant) => ownerOf({ owners: plant.parents }),
    commissionYear: (plant) => plant.commissionYear,
    status: (plant) => plant.status,
    retiredYear: (plant) => plant.retiredYear,
    capacityFactor: ({ factors }) => factors.capacityFactor,
    emissionFactor: ({ factors }) => factors.emissionFactor,
    annualCo2T: (plant) => rounded(currentAnnualCo2T(plant), 2),
    likelyLowCo2T: (plant) => rounded(likelyAnnualCo2T(plant)?.[0]),
    likelyHighCo2T: (plant) => rounded(likelyAnnualCo2T(plant)?.[1]),
    capacityFactorBasis: ({ factors }) => CAPACITY_FACTOR_BASES[factors.capacityFactorBasis],
    emissionFactorBasis: ({ factors }) => EMISSION_FACTOR_BASES[factors.emissionFactorBasis],
    secondCountryCode: (plant) => plant.sharedWith?.countryCode ?? null,
    secondCountryMw: (plant) => plant.sharedWith?.capacityMw ?? null,
    source: (plant) => formatSourceName(sourceOf(dataset, plant)),
    licence: (plant) => sourceOf(dataset, plant).licence,
    ...after,
    // New columns go here, so that each earlier one keeps its position in every export.
    region: (plant) => plant.region?.name ?? null,
    constructionMw: (_, index) => computeListedMw(dataset, rows[index], 'construction'),
    plannedMw: (_, index) => computeListedMw(dataset, rows[index], 'planned'),
    storageMwh: (plant) => plant.storageMwh,
    locationAccuracy: (plant) => getLocationAccuracy(dataset, plant),
    co2Basis: ({ factors }) => getStatedCo2Basis(factors),
    co2Year: ({ factors }) => factors.co2Year,
    co2Adjustment: ({ factors }) => formatCo2Adjustment(factors),
    co2Scope: ({ factors }) => co2ScopeBySourceId.get(factors.co2SourceId) ?? null,
    co2Source: (_, index) => getCo2Source(rows[index]),
    datasetVersion: () => dataset.version,
  });
}

/** Null for a format 1 dataset, which does not record it. */
function getLocationAccuracy({ storedFormat }: Dataset, plant: Plant): Cell {
  if (storedFormat === 1) return null;
  return plant.isLocationApproximate ? 'approximate' : 'exact';
}

function formatCo2Adjustment({ isCo2Split, isCo2Scaled }: Factors): Cell {
  if (isCo2Split) return isCo2Scaled ? 'split and scaled' : 'split';
  return isCo2Scaled ? 'scaled' : null;
}
