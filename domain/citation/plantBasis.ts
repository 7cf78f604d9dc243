import { sourceOf, type Dataset } from '../dataset/dataset';
import { formatCo2, formatNumber } from '../format/format';
import {
  CAPACITY_FACTOR_BASES,
  CO2_BASES,
  EMISSION_FACTOR_BASES,
  type CapacityFactorBasis,
  type Co2Basis,
  type EmissionFactorBasis,
  type Factors,
  type Provenance,
} from '../model/factors';
import type { Plant } from '../model/plant';
import { STATUS_PROFILES } from '../model/status';
import { findSources, NATIONAL_STATISTICS_SOURCE_ID, type Basis } from './basis';

export const SITE_SHARE_LABEL = 'Site share';

const HEAT_RATE_SOURCE_ID = 'gem-coal';

/** The source of each kind of factor, other than the plant's own and its `co2SourceId`. */
const CAPACITY_FACTOR_SOURCE_IDS: Record<CapacityFactorBasis, string | null> = {
  reported: null,
  derived: null,
  technology: NATIONAL_STATISTICS_SOURCE_ID,
  national: NATIONAL_STATISTICS_SOURCE_ID,
  national_fossil: NATIONAL_STATISTICS_SOURCE_ID,
  standby: null,
  default: null,
  other: null,
};

const EMISSION_FACTOR_SOURCE_IDS: Record<EmissionFactorBasis, string | null> = {
  reported: null,
  raised: null,
  units: HEAT_RATE_SOURCE_ID,
  technology: null,
  default: null,
  other: null,
};

const CO2_METHODS: Record<Co2Basis, (factors: Factors) => string> = {
  reported: () => 'Direct fossil CO₂ in one year, as the site reported it to a public registry.',
  modelled: () => 'Direct fossil CO₂ in one year, from the source’s model of this site.',
  estimated: (factors) =>
    'Our estimate of direct fossil CO₂: capacity × capacity factor × 8,760 hours × emission factor. ' +
    `Capacity factor ${formatNumber(factors.capacityFactor, 3)}: ` +
    `${CAPACITY_FACTOR_BASES[factors.capacityFactorBasis]}. ` +
    `Emission factor ${formatNumber(factors.emissionFactor, 3)} t/MWh: ` +
    `${EMISSION_FACTOR_BASES[factors.emissionFactorBasis]}.`,
};

/** The plant did not report its share of a site's figure, so that share counts as our estimate. */
export function getStatedCo2Basis({
  co2Basis,
  isCo2Split,
}: Pick<Provenance, 'co2Basis' | 'isCo2Split'>): Co2Basis {
  return isCo2Split && co2Basis === 'reported' ? 'estimated' : co2Basis;
}

function isFossilFree({ emissionFactor, co2SourceId }: Factors): boolean {
  return emissionFactor === 0 && co2SourceId === null;
}

/** Such as "Reported 2025", "Modelled 2024, scaled", "Site share 2025" or "Estimated". */
export function formatCo2Basis(factors: Factors): string {
  if (isFossilFree(factors)) return 'No fossil fuel';
  const { co2Basis, co2Year, isCo2Scaled } = factors;
  const name = getStatedCo2Basis(factors) === co2Basis ? CO2_BASES[co2Basis] : SITE_SHARE_LABEL;
  const year = co2Year === null ? '' : ` ${formatCo2Year(co2Year, factors)}`;
  return `${name}${year}${isCo2Scaled ? ', scaled' : ''}`;
}

function formatCo2Year(year: number, { isCo2YearFiscal }: Provenance): string {
  return isCo2YearFiscal ? `${year - 1}–${String(year).slice(2)}` : String(year);
}

/** A source's own figure to the tonne, and any other to three significant digits. */
export function formatQuotableCo2(dataset: Dataset, annualT: number, factors: Provenance): string {
  // Format 1 stored factors with four digits.
  const isSourceFigure =
    dataset.storedFormat > 1 &&
    factors.co2SourceId !== null &&
    !factors.isCo2Split &&
    !factors.isCo2Scaled;
  return isSourceFigure ? `${formatNumber(annualT)} t` : formatCo2(annualT);
}

/** The ids of the sources of a plant's factors and annual CO₂, the main one first. */
export function getCo2SourceIds(factors: Provenance): string[] {
  return [
    factors.co2SourceId,
    CAPACITY_FACTOR_SOURCE_IDS[factors.capacityFactorBasis],
    EMISSION_FACTOR_SOURCE_IDS[factors.emissionFactorBasis],
  ].filter((sourceId) => sourceId !== null);
}

export function describePlantCo2(dataset: Dataset, plant: Plant): Basis {
  const { factors } = plant;
  const label = formatCo2Basis(factors);
  if (isFossilFree(factors)) {
    const method = 'Only direct fossil CO₂ is counted, and this plant burns no fossil fuel.';
    return { label, method, sources: [sourceOf(dataset, plant)] };
  }

  const sentences = [CO2_METHODS[factors.co2Basis](factors)];
  const co2Scope = dataset.sources.find(({ id }) => id === factors.co2SourceId)?.co2Scope;
  if (co2Scope) sentences.push(`The source counts ${co2Scope}.`);
  if (factors.isCo2Split) {
    sentences.push(
      'That figure covers several plants. We split it in proportion to our estimates.',
    );
  }
  if (factors.isCo2Scaled) {
    sentences.push(
      'It covers a different capacity, so we scaled it to the units that operate now.',
    );
  }
  return {
    label,
    method: sentences.join(' '),
    sources: findSources(dataset, [...getCo2SourceIds(factors), plant.sourceId]),
  };
}

export function describePlantCapacity(dataset: Dataset, plant: Plant): Basis {
  const source = sourceOf(dataset, plant);
  const releaseYear = /\d{4}/.exec(source.release)?.[0];
  const status = STATUS_PROFILES[plant.status].label.toLowerCase();
  return {
    label: releaseYear ? `Listed ${releaseYear}` : 'Listed',
    method: `The sum of this site’s units of one fuel that the source lists as ${status}.`,
    sources: [source],
  };
}
