import type { Dataset } from '../dataset/dataset';
import { formatNumber } from '../format/format';
import { FUEL_PROFILES } from '../model/fuels';
import { STATUS_PROFILES, STATUSES, type Status } from '../model/status';
import { describeYear } from '../timeline/period';
import type { Range } from '../util/range';
import { toggled } from '../util/toggled';
import { AREA_GROUPS, getAreaName } from './area';
import { DEFAULT_FILTER, type Area, type Filter, type FilterSpec } from './filter';

/** One way in which a filter differs from the default. */
export interface Criterion {
  /** Unique within a filter. */
  key: string;
  group: keyof Filter;
  label: string;
  /** The change that takes it away. */
  removal: Partial<FilterSpec>;
}

export function listCriteria(dataset: Dataset, filter: Filter): Criterion[] {
  const { scope, fuels, technologies, statuses, capacityMw, commissionYear, year } = filter;
  const describeGroup = (group: keyof Filter, label: string | null): Criterion[] =>
    label === null
      ? []
      : [{ key: group, group, label, removal: { [group]: DEFAULT_FILTER[group] } }];
  const describeChoice = (
    group: keyof Area | 'fuels' | 'technologies',
    value: string,
    label: string,
  ): Criterion => ({
    key: `${group}:${value}`,
    group,
    label,
    removal: { [group]: toggled(filter[group], value) },
  });

  return [
    ...describeGroup('scope', scope?.label ?? null),
    ...fuels.map((fuel) => describeChoice('fuels', fuel, FUEL_PROFILES[fuel].label)),
    ...technologies.map((technology) => describeChoice('technologies', technology, technology)),
    ...AREA_GROUPS.flatMap((group) =>
      filter[group].map((key) => describeChoice(group, key, getAreaName(dataset, group, key))),
    ),
    ...describeGroup('capacityMw', formatCapacityRange(capacityMw)),
    ...describeGroup('commissionYear', formatCommissionYears(commissionYear)),
    ...describeGroup('statuses', formatStatuses(statuses)),
    ...describeGroup('year', year === null ? null : describeYear(dataset, year)),
  ];
}

/** A title for what the filter finds, such as "Coal, Poland, 1,000 MW or more". */
export function describeFilter(dataset: Dataset, filter: Filter): string {
  const labels = listCriteria(dataset, filter).map(({ label }) => label);
  return labels.join(', ') || 'All operating plants';
}

function formatCapacityRange({ min, max }: Range): string | null {
  const [minText, maxText] = [min, max].map((mw) => (mw === null ? null : formatNumber(mw, 2)));
  if (maxText === null) return minText && `${minText} MW or more`;
  return minText === null ? `Up to ${maxText} MW` : `${minText}–${maxText} MW`;
}

function formatCommissionYears({ min, max }: Range): string | null {
  if (max === null) return min === null ? null : `Built ${min} or later`;
  if (min === null) return `Built ${max} or earlier`;
  return min === max ? `Built in ${min}` : `Built ${min}–${max}`;
}

function formatStatuses(statuses: readonly Status[]): string | null {
  if (statuses.join() === DEFAULT_FILTER.statuses.join()) return null;
  if (statuses.length === 0) return 'Any status';
  return STATUSES.filter((status) => statuses.includes(status))
    .map((status) => STATUS_PROFILES[status].label)
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(' or ');
}
