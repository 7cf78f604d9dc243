import type { GenerationFuel, NationalStatistics } from '../dataset/content';
import {
  GROUP_BY_PLANT_FUEL,
  GROUP_PROFILES,
  mapGroups,
  type AmountByGroup,
} from '../dataset/fuelGroups';
import { FUEL_PROFILES, FUELS, type Fuel, type MwByFuel } from '../model/fuels';
import { removeFloatNoise, sumOf } from '../util/sum';

/** The plant list has every unit of these, and is newer than the national statistics. */
const COMPLETE_GROUPS: GenerationFuel[] = ['coal', 'nuclear'];

/** A dual-fuel plant can be gas in one source and oil in the other. It must not count twice. */
const OVERLAPPING_GROUPS: Partial<Record<GenerationFuel, GenerationFuel>> = {
  gas: 'other_fossil',
  other_fossil: 'gas',
};

/** The MW of `capacityYear`, or of a later year for the fuels whose figure is already published. */
export function getLatestCapacityMw(statistics: NationalStatistics): AmountByGroup {
  const { years, capacityYear, capacityMw, capacityMwByYear } = statistics;
  if (years.every((year) => year <= (capacityYear ?? 0))) return capacityMw;
  return mapGroups(
    (group) => capacityMwByYear[group]?.[years.length - 1] || (capacityMw[group] ?? 0),
  );
}

/** For each fuel group, the MW by which `nationalMw` exceeds the listed plants. */
export function computeUnlistedMw(listedMw: MwByFuel, nationalMw: AmountByGroup): AmountByGroup {
  const computeGapMw = (group: GenerationFuel): number =>
    (nationalMw[group] ?? 0) -
    sumOf(FUELS, (fuel) => (GROUP_BY_PLANT_FUEL[fuel] === group ? listedMw[fuel] : 0));

  return mapGroups((group) => {
    if (COMPLETE_GROUPS.includes(group)) return 0;
    const otherGroup = OVERLAPPING_GROUPS[group];
    const listedAsOtherMw = otherGroup ? Math.max(0, -computeGapMw(otherGroup)) : 0;
    return Math.max(0, removeFloatNoise(computeGapMw(group) - listedAsOtherMw));
  });
}

/** One row of a breakdown of capacity by fuel. */
export interface CapacityPart {
  /** Null for Ember's "other renewables", which no one fuel describes. */
  fuel: Fuel | null;
  label: string;
  listedMw: number;
  totalMw: number;
}

/** The parts that have capacity, largest first. A group's unlisted MW go to its main fuel. */
export function listCapacityParts(listedMw: MwByFuel, unlistedMw: AmountByGroup): CapacityPart[] {
  const { other_renewables: otherRenewablesMw = 0 } = unlistedMw;
  const parts = FUELS.map((fuel): CapacityPart => {
    const group = GROUP_BY_PLANT_FUEL[fuel];
    const isMainFuel =
      group !== null && group !== 'other_renewables' && GROUP_PROFILES[group].mainFuel === fuel;
    return {
      fuel,
      label: FUEL_PROFILES[fuel].label,
      listedMw: listedMw[fuel],
      totalMw: listedMw[fuel] + (isMainFuel ? (unlistedMw[group] ?? 0) : 0),
    };
  });
  const { label } = GROUP_PROFILES.other_renewables;
  return [...parts, { fuel: null, label, listedMw: 0, totalMw: otherRenewablesMw }]
    .filter(({ totalMw }) => totalMw > 0)
    .sort((a, b) => b.totalMw - a.totalMw);
}
