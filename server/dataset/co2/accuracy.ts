import { defaultFactors } from '../../../domain/model/factors';
import { sumOf } from '../../../domain/util/sum';
import { assemblePlants, capacityMwOf, type Draft } from '../plants/assemble';
import { selectRows } from '../plants/select';
import type { SourceData } from '../read/sourceData';
import { estimateFactors, totalCo2T, type Statistics } from './estimate';
import { MODEL } from './model';
import { FOSSIL_FUELS, nationalCapacityFactor } from './national';
import { linkReports, type ReportedSite } from './reportedSites';

const MIN_SITE_MW = 100;

/** The US fleet, and the sites in it whose CO₂ is known, split by the parity of their EIA id. */
export interface Trial {
  fleet: Draft[];
  statistics: Statistics;
  fitting: ReportedSite[];
  heldOut: ReportedSite[];
}

export interface Score {
  siteCount: number;
  /** Σ|estimate − reported| ÷ Σ reported. */
  error: number;
  /** Pearson's, between estimated and reported tonnes. */
  correlation: number;
  /** Σ estimate ÷ Σ reported. */
  totalRatio: number;
}

export function trialOf(data: SourceData): Trial {
  const drafts = assemblePlants(selectRows(data.rows).rows, data.findRegion);
  const sites = linkReports(drafts, data).filter(({ co2T }) => co2T > 0);
  return {
    fleet: drafts.filter(
      ({ plant }) => plant.countryCode === 'USA' && plant.factors.emissionFactor > 0,
    ),
    statistics: data.statistics,
    fitting: sites.filter(({ eiaId }) => eiaId % 2 === 0),
    heldOut: sites.filter(({ eiaId }) => eiaId % 2 === 1),
  };
}

/** Each sets the factors of the trial's fleet, with no reported figure among them. */
export const METHODS: Record<string, (trial: Pick<Trial, 'fleet' | 'statistics'>) => void> = {
  'One factor per fuel': ({ fleet }) => {
    for (const { plant } of fleet) plant.factors = defaultFactors(plant.fuel);
  },
  'National factors': ({ fleet, statistics }) => {
    estimateFactors(fleet, new Map(), MODEL);
    for (const { plant } of fleet) {
      plant.factors = {
        ...(plant.fuel === 'coal' ? plant.factors : defaultFactors(plant.fuel)),
        ...nationalCapacityFactor(statistics.get(plant.countryCode), plant.fuel),
      };
    }
  },
  'Unit model': ({ fleet, statistics }) => estimateFactors(fleet, statistics, MODEL),
};

/** The site's CO₂ by the factors that its plants have now. */
export function estimatedT({ operating }: ReportedSite): number {
  return totalCo2T(operating.map(({ plant }) => plant));
}

export function isLargeFossil({ operating }: ReportedSite): boolean {
  const plants = operating.map(({ plant }) => plant);
  return (
    plants.every(({ fuel }) => FOSSIL_FUELS.includes(fuel)) && capacityMwOf(plants) >= MIN_SITE_MW
  );
}

/** Whether the report can be set beside one emitting plant's estimate, whatever its size. */
export function isOnePlant({ operating, isUnchanged }: ReportedSite): boolean {
  return isUnchanged && operating.length === 1 && operating[0].plant.factors.emissionFactor > 0;
}

export function scoreOf(sites: readonly ReportedSite[]): Score {
  const pairs = sites.map((site) => ({ ours: estimatedT(site), theirs: site.co2T }));
  const oursT = sumOf(pairs, ({ ours }) => ours);
  const theirsT = sumOf(pairs, ({ theirs }) => theirs);
  const centred = pairs.map(({ ours, theirs }) => [
    ours - oursT / pairs.length,
    theirs - theirsT / pairs.length,
  ]);
  const product = (a: number, b: number): number => sumOf(centred, (pair) => pair[a] * pair[b]);
  return {
    siteCount: sites.length,
    error: sumOf(pairs, ({ ours, theirs }) => Math.abs(ours - theirs)) / theirsT,
    correlation: product(0, 1) / Math.sqrt(product(0, 0) * product(1, 1)),
    totalRatio: oursT / theirsT,
  };
}

/** The share of one-plant sites whose reported CO₂ lies in the plant's likely range. */
export function rangeCoverageOf(sites: readonly ReportedSite[]): number {
  const candidates = sites.filter(isOnePlant);
  const covered = candidates.filter((site) => {
    const [low, high] = site.operating[0].plant.factors.likelyRange ?? [1, 1];
    const ratio = site.co2T / estimatedT(site);
    return ratio >= low && ratio <= high;
  });
  return covered.length / candidates.length;
}
