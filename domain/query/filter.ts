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
  scope: Scope | null;
}

/** A named set of plants, such as a saved list or a company's fleet. */
export interface Scope {
  label: string;
  plantIds: string[];
}

export type ScopeRef = { kind: 'list'; id: string } | { kind: 'company'; name: string };

/** A filter as state and links hold it. Its scope is a reference, so it follows later edits. */
export interface FilterSpec extends Omit<Filter, 'scope'> {
  scope: ScopeRef | null;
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

export const DEFAULT_FILTER_SPEC: FilterSpec = { ...DEFAULT_FILTER, scope: null };

/** Whether `filter` asks for batteries, which only some countries list in full. */
export function selectsBatteries({ fuels, technologies }: Filter): boolean {
  return fuels.includes('storage') || technologies.includes('Battery');
}
