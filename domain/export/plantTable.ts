import { citationOf, sourceOf, type Dataset } from '../dataset/dataset';
import { currentAnnualCo2T, likelyAnnualCo2T } from '../emissions/emissions';
import { formatTechnologies } from '../format/plantWords';
import { CAPACITY_FACTOR_BASES, EMISSION_FACTOR_BASES } from '../model/factors';
import { ownerOf, type Plant } from '../model/plant';
import { lazyTableOf, rounded, type ExportColumns, type Table } from './table';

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
    source: (plant) => citationOf(sourceOf(dataset, plant)),
    licence: (plant) => sourceOf(dataset, plant).licence,
    ...after,
  });
}
