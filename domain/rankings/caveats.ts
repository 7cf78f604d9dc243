import { formatCo2, formatPct, formatPower } from '../format/format';
import { FUEL_PROFILES, FUELS } from '../model/fuels';
import { sharePct } from '../util/sum';
import { mwOf, type Country } from './countries';
import { coverageOf, generationSharesOf, type Coverage } from './national';

/** Rooftop solar alone takes well-mapped countries such as Belgium down to just above this. */
const LOW_COVERAGE_PCT = 60;
const LOW_FOSSIL_COVERAGE = 0.5;
/** Fossil plants that make less of a country's power than this cannot make it look much cleaner. */
const NEGLIGIBLE_FOSSIL_PCT = 1;
const MUCH_STORAGE_PCT = 15;

const STORAGE_FUELS = FUELS.filter((fuel) => FUEL_PROFILES[fuel].isStorage);

/** A reason to doubt a country's figures. */
export interface Caveat {
  /** For a badge. */
  label: string;
  /** In full, for the country's page and for exports. */
  text: string;
  /** Whether it is known to bend the figures. */
  isSerious: boolean;
}

/** Where the plant list falls short, so that missing data does not pass for clean power. */
function coverageCaveatsOf(country: Country): Caveat[] {
  const coverage = coverageOf(country);
  if (coverage) return [...lowCoverage(coverage), ...missingFossil(country, coverage)];
  const text =
    'There is no national total to check the listed plants against. Some may be missing.';
  return [{ label: 'Coverage unknown', text, isSerious: false }];
}

/** What goes with a country's CO₂: the gaps in its plant list, and any conflict with Ember. */
export function co2CaveatsOf(country: Country): Caveat[] {
  return [...coverageCaveatsOf(country), ...conflictingCo2(country)];
}

/** What goes with a country's shares of capacity and its transition score. */
export function scoreCaveatsOf(country: Country): Caveat[] {
  return [...coverageCaveatsOf(country), ...muchStorage(country)];
}

export function allCaveatsOf(country: Country): Caveat[] {
  return [...co2CaveatsOf(country), ...muchStorage(country)];
}

function muchStorage({ mwByFuel, totalMw }: Country): Caveat[] {
  const storagePct = sharePct(mwOf(mwByFuel, STORAGE_FUELS), totalMw);
  if (storagePct < MUCH_STORAGE_PCT) return [];
  const text = `Storage is ${formatPct(storagePct)} of the listed capacity. It does not count as renewable, which lowers the share and the score.`;
  return [{ label: `${formatPct(storagePct)} is storage`, text, isSerious: false }];
}

function lowCoverage({ listedPct, nationalMw, year }: Coverage): Caveat[] {
  if (listedPct >= LOW_COVERAGE_PCT) return [];
  const text = `Listed plants are only ${formatPct(listedPct)} of the ${formatPower(nationalMw)} that Ember counts for ${year}.`;
  return [{ label: `Only ${formatPct(listedPct)} of capacity listed`, text, isSerious: true }];
}

function missingFossil(country: Country, coverage: Coverage): Caveat[] {
  const { listedFossilMw, nationalFossilMw } = coverage;
  if (listedFossilMw >= LOW_FOSSIL_COVERAGE * nationalFossilMw) return [];
  const shares = generationSharesOf(country);
  const isSerious = !shares || shares.fossilPct >= NEGLIGIBLE_FOSSIL_PCT;
  const gap = `Ember counts ${formatPower(nationalFossilMw)} of fossil plants, and ${listedFossilMw > 0 ? `only ${formatPower(listedFossilMw)}` : 'none'} is listed as operating.`;
  const weight =
    shares && ` Fossil fuels made ${formatPct(shares.fossilPct)} of generation in ${shares.year}.`;
  const label = isSerious ? 'Fossil plants missing' : 'Idle fossil plants missing';
  return [{ label, text: gap + (weight ?? ''), isSerious }];
}

export function conflictingCo2({ conflictingCo2T, annualCo2T }: Country): Caveat[] {
  if (conflictingCo2T === null) return [];
  const text = `The listed plants give ${formatCo2(annualCo2T)} of CO₂ a year, but Ember’s generation figures imply ${formatCo2(conflictingCo2T)}.`;
  const label = `Ember implies ${conflictingCo2T > annualCo2T ? 'more' : 'less'} CO₂`;
  return [{ label, text, isSerious: true }];
}
