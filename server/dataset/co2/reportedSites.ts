import { HOURS_PER_YEAR } from '../../../domain/emissions/emissions';
import { ESTIMATED_CO2, type Factors } from '../../../domain/model/factors';
import { FUEL_PROFILES, type Fuel } from '../../../domain/model/fuels';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { sumOf } from '../../../domain/util/sum';
import { createNearbyFinder } from '../geo/geography';
import { capacityMwOf, type Draft } from '../plants/assemble';
import { REPORTED_YEAR, type SiteReport } from '../read/egrid';
import type { UnitRecord } from '../read/record';
import type { SourceData } from '../read/sourceData';
import { groupBy } from '../util/collections';
import { FOSSIL_FUELS } from './national';

/** A US site with what it reported. Where it reports under several EIA ids, `eiaId` is the lowest. */
export interface ReportedSite extends SiteReport {
  operating: Draft[];
  /** Whether its units today are the ones that it had throughout the reported year. */
  isUnchanged: boolean;
}

const SAME_SITE_KM = 2;
const SAME_CAPACITY_WITHIN = 0.1;
/** The year that WRI's US capacities describe. */
const WRI_YEAR = 2019;
const MAX_EMISSION_FACTOR = 2;
/** What gas gives off at 100% efficiency. Below it, a fossil site has reported only part of its CO₂. */
const MIN_FOSSIL_EMISSION_FACTOR = 0.18;

export function emitsCo2(fuel: Fuel): boolean {
  return FUEL_PROFILES[fuel].emissionFactorTPerMwh > 0;
}

/**
 * Links US sites to their reports: by the EIA id that the source gives, or else by position and
 * capacity, which WRI has for each id. A report that two sites claim is linked to neither.
 */
export function linkReports(
  drafts: readonly Draft[],
  { reports, wriPlants }: Pick<SourceData, 'reports' | 'wriPlants'>,
): ReportedSite[] {
  const reporting = wriPlants.filter(({ siteId }) => reports.has(siteId));
  const wriFuels = new Map(reporting.map(({ siteId, fuel }) => [siteId, fuel]));
  const near = createNearbyFinder(reporting);
  // A battery shares its EIA id with the plant beside it, and has no part in that plant's report.
  const inUsa = drafts.filter(
    ({ plant }) => plant.countryCode === 'USA' && plant.fuel !== 'storage',
  );

  const claims = [...groupBy(inUsa, ({ records }) => records[0].siteId).values()].flatMap(
    (site) => {
      const operating = site.filter(({ plant }) => STATUS_PROFILES[plant.status].isOperating);
      if (operating.length === 0) return [];
      const units = site
        .flatMap(({ records }) => records)
        .filter(({ status }) => STATUS_PROFILES[status].isCommissioned);
      const isAlike = (fuel: Fuel): boolean =>
        operating.some(({ plant }) => plant.fuel === fuel || [plant.fuel, fuel].every(emitsCo2));

      const stated = [...new Set(units.flatMap((unit) => unit.wriIds))].filter((id) =>
        reports.has(id),
      );
      const twins = near(operating[0].plant, SAME_SITE_KM)
        .filter((other) => isAlike(other.fuel) && isSameSize(other.capacityMw, units))
        .map(({ siteId }) => siteId);
      const ids = stated.length > 0 || twins.length > 1 ? stated : twins;
      // Turkey Point's gas units share their EIA id with its reactors.
      const isWholeSite = ids.every((id) => isAlike(wriFuels.get(id) ?? operating[0].plant.fuel));
      return { ids, isWholeSite, operating, isUnchanged: units.every(isUnchanged) };
    },
  );

  const claimants = groupBy(
    claims.flatMap(({ ids }) => ids),
    String,
  );
  return claims.flatMap(({ ids, isWholeSite, ...site }) => {
    const own = ids.flatMap((id) => reports.get(id) ?? []);
    if (own.length === 0 || !isWholeSite || ids.some((id) => claimants.get(id)?.length !== 1))
      return [];
    return {
      ...site,
      eiaId: Math.min(...own.map(({ eiaId }) => eiaId)),
      generationMwh: sumOf(own, (report) => report.generationMwh),
      co2T: sumOf(own, (report) => report.co2T),
    };
  });
}

function isSameSize(wriMw: number, units: readonly UnitRecord[]): boolean {
  const stoodThen = units.filter(
    ({ status, startYear, retiredYear }) =>
      (startYear ?? 0) <= WRI_YEAR &&
      (!STATUS_PROFILES[status].isClosed || (retiredYear ?? 0) > WRI_YEAR),
  );
  return Math.abs(capacityMwOf(stoodThen) - wriMw) <= SAME_CAPACITY_WITHIN * wriMw;
}

/** A change with no date, such as mothballing, may have come at any time. */
function isUnchanged({ status, startYear, retiredYear }: UnitRecord): boolean {
  const lastChange = {
    operating: startYear,
    retired: retiredYear,
    mothballed: null,
    construction: null,
    planned: null,
    other: null,
  }[status];
  return lastChange !== null && lastChange < REPORTED_YEAR;
}

/** The factors that give the site's reported figures, where these belong to one plant and are plausible. */
export function getReportedFactors(site: ReportedSite): Factors | undefined {
  if (site.operating.length > 1 || !site.isUnchanged) return undefined;
  const { fuel, capacityMw, factors } = site.operating[0].plant;
  const capacityFactor = site.generationMwh / capacityMw / HOURS_PER_YEAR;
  if (FUEL_PROFILES[fuel].isStorage || capacityFactor <= 0 || capacityFactor > 1) return undefined;

  const output = {
    // Significant digits, so that a peaker that ran for a few hours keeps its reported tonnes.
    capacityFactor: Number(capacityFactor.toPrecision(emitsCo2(fuel) ? 4 : 3)),
    capacityFactorBasis: 'reported',
    ...ESTIMATED_CO2,
  } as const;
  if (!emitsCo2(fuel)) return { ...factors, ...output };
  const emissionFactor = Number((site.co2T / site.generationMwh).toPrecision(4));
  const minEmissionFactor = FOSSIL_FUELS.includes(fuel) ? MIN_FOSSIL_EMISSION_FACTOR : 0;
  if (emissionFactor <= minEmissionFactor || emissionFactor > MAX_EMISSION_FACTOR) return undefined;
  return {
    ...output,
    emissionFactor,
    emissionFactorBasis: 'reported',
    co2Basis: 'reported',
    co2Year: REPORTED_YEAR,
    co2SourceId: 'egrid',
  };
}
