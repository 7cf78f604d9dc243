import type { Continent } from '../model/continents';
import type { Fuel } from '../model/fuels';
import type { UnitCriteria } from '../timeline/unitSelection';
import { OPEN_RANGE, type Range } from '../util/range';

/** The groups of a filter that select by location. */
export interface Area {
  continents: Continent[];
  countryGroupIds: string[];
  countryCodes: string[];
  regionIds: string[];
}

/** OR within a group, AND between groups. An empty group means all. */
export interface Filter extends Area, UnitCriteria {
  fuels: Fuel[];
  /** Applies to the capacity that the other groups select at each plant. */
  capacityMw: Range;
  /** A named set of plants, such as a saved list or an owner's fleet. */
  scope: { label: string; plantIds: string[] } | null;
}

export const WORLD_AREA: Area = {
  continents: [],
  countryGroupIds: [],
  countryCodes: [],
  regionIds: [],
};

export const DEFAULT_FILTER: Filter = {
  ...WORLD_AREA,
  fuels: [],
  technologies: [],
  statuses: ['operating'],
  year: null,
  capacityMw: OPEN_RANGE,
  commissionYear: OPEN_RANGE,
  scope: null,
};
