import { mapGroups, RENEWABLE_GROUPS, sumGroups, type AmountByGroup } from '../dataset/fuelGroups';
import { sumGeneration, type Generation } from '../emissions/generation';
import { FUEL_PROFILES, FUELS } from '../model/fuels';
import type { AreaId } from '../query/area';
import type { Totals } from '../query/totals';
import { sharePct, sumOf } from '../util/sum';

export const RENEWABLE_FUELS = FUELS.filter((fuel) => FUEL_PROFILES[fuel].isRenewable);

/** The sums of an area's listed operating plants, with its own side of a binational one. */
export type ListedTotals = Pick<Totals, 'plantCount' | 'capacityMw' | 'mwByFuel' | 'annualCo2T'>;

interface AreaInputs {
  areaId: AreaId;
  name: string;
  listed: ListedTotals;
  /** The capacity in national statistics that is not listed one by one. */
  unlistedMwByGroup: AmountByGroup;
  /** Of `generationYear`. Where that is null, it is estimated from the listed plants. */
  generation: Generation;
  /** The year of the national statistics, or the latest among several countries. */
  generationYear: number | null;
  capacityYear: number | null;
}

/** The figures of a whole area where national statistics cover it, else of its listed plants. */
export interface AreaFigures extends AreaInputs {
  totalMw: number;
  coalMw: number;
  /** Of capacity, not of generation. */
  renewableSharePct: number;
}

export function createAreaFigures(inputs: AreaInputs): AreaFigures {
  const { listed, unlistedMwByGroup } = inputs;
  const totalMw = listed.capacityMw + sumGroups(unlistedMwByGroup);
  const renewableMw =
    sumOf(RENEWABLE_FUELS, (fuel) => listed.mwByFuel[fuel]) +
    sumGroups(unlistedMwByGroup, RENEWABLE_GROUPS);
  return {
    ...inputs,
    totalMw,
    coalMw: listed.mwByFuel.coal,
    renewableSharePct: sharePct(renewableMw, totalMw),
  };
}

/** Adds up `members`. `group.listed` is passed in, because two members can share one plant. */
export function sumAreaFigures(
  group: Pick<AreaInputs, 'areaId' | 'name' | 'listed'>,
  members: readonly AreaFigures[],
): AreaFigures {
  const findLatestYear = (field: 'generationYear' | 'capacityYear'): number | null =>
    Math.max(0, ...members.map((member) => member[field] ?? 0)) || null;
  return createAreaFigures({
    ...group,
    unlistedMwByGroup: mapGroups((fuelGroup) =>
      sumOf(members, ({ unlistedMwByGroup }) => unlistedMwByGroup[fuelGroup] ?? 0),
    ),
    generation: sumGeneration(members.map(({ generation }) => generation)),
    generationYear: findLatestYear('generationYear'),
    capacityYear: findLatestYear('capacityYear'),
  });
}
