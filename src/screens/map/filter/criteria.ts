import { findCountry, type Dataset } from '../../../../domain/dataset/dataset';
import { formatNumber } from '../../../../domain/format/format';
import { FUEL_PROFILES, type Fuel } from '../../../../domain/model/fuels';
import { STATUS_PROFILES, STATUSES, type Status } from '../../../../domain/model/status';
import { DEFAULT_FILTER, type Filter } from '../../../../domain/query/filter';
import type { Range } from '../../../../domain/util/range';
import { toggled } from '../../../../domain/util/toggled';

/** One way in which a filter differs from the default. */
export interface Criterion {
  group: keyof Filter;
  label: string;
  fuel?: Fuel;
  /** The change that takes it away. */
  removal: Partial<Filter>;
}

export function criteriaOf(dataset: Dataset, filter: Filter): Criterion[] {
  const { scope, fuels, continents, countryCodes, statuses, capacityMw, commissionYear } = filter;
  const whole = (group: keyof Filter, label: string | null): Criterion[] =>
    label === null ? [] : [{ group, label, removal: { [group]: DEFAULT_FILTER[group] } }];
  const choice = (
    group: 'fuels' | 'continents' | 'countryCodes',
    value: string,
    label: string,
  ): Criterion => ({
    group,
    label,
    removal: { [group]: toggled(filter[group], value) },
  });

  return [
    ...whole('scope', scope?.label ?? null),
    ...fuels.map((fuel) => ({ ...choice('fuels', fuel, FUEL_PROFILES[fuel].label), fuel })),
    ...continents.map((continent) => choice('continents', continent, continent)),
    ...countryCodes.map((code) =>
      choice('countryCodes', code, findCountry(dataset, code)?.name ?? code),
    ),
    ...whole('capacityMw', capacityLabel(capacityMw)),
    ...whole('commissionYear', yearsLabel(commissionYear)),
    ...whole('statuses', statusLabel(statuses)),
  ];
}

/** A name for what the filter finds, such as "Coal, Poland, 1,000 MW or more". */
export function titleOf(dataset: Dataset, filter: Filter): string {
  const labels = criteriaOf(dataset, filter).map(({ label }) => label);
  return labels.join(', ') || 'All operating plants';
}

function capacityLabel({ min, max }: Range): string | null {
  const [least, most] = [min, max].map((mw) => (mw === null ? null : formatNumber(mw, 2)));
  if (most === null) return least && `${least} MW or more`;
  return least === null ? `Up to ${most} MW` : `${least}–${most} MW`;
}

function yearsLabel({ min, max }: Range): string | null {
  if (max === null) return min === null ? null : `${min} or later`;
  if (min === null) return `${max} or earlier`;
  return min === max ? `In ${min}` : `${min}–${max}`;
}

function statusLabel(statuses: readonly Status[]): string | null {
  if (statuses.join() === DEFAULT_FILTER.statuses.join()) return null;
  if (statuses.length % STATUSES.length === 0) return 'Any status';
  const [first, ...others] = STATUSES.filter((status) => statuses.includes(status));
  return [STATUS_PROFILES[first].label, ...others].join(' or ');
}
