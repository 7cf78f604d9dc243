import { z } from 'zod';
import { CONTINENTS } from '../../../domain/model/continents';
import { STATUSES } from '../../../domain/model/status';
import { DEFAULT_FILTER_SPEC, type FilterSpec } from '../../../domain/query/filter';
import type { Sort } from '../../../domain/query/sort';
import { FIRST_YEAR, LAST_YEAR } from '../../../domain/timeline/serviceYears';
import { OPEN_RANGE, type Range } from '../../../domain/util/range';
import { DEFAULT_MAP_STATE, type MapState } from '../../services/session';
import { defineField, defineObject, type Field, type Fields } from './fields';
import {
  CAMERA,
  BOOLEAN,
  COMPANY_NAME,
  COUNTRY_CODE,
  COUNTRY_GROUP_ID,
  defineEnum,
  defineList,
  defineNumber,
  FUEL,
  REGION_ID,
  SAVED_ITEM_ID,
  TECHNOLOGY,
  type ValueType,
} from './valueTypes';

function defineRange(minKey: string, maxKey: string, type: ValueType<number>): Field<Range> {
  const fields = { min: defineField(minKey, type), max: defineField(maxKey, type) };
  return defineObject<Range>(fields, OPEN_RANGE);
}

const LIST_FIELD = defineField('inList', SAVED_ITEM_ID);
const OWNER_FIELD = defineField('owner', COMPANY_NAME);

const SCOPE_FIELD: Fields<FilterSpec>['scope'] = {
  keys: [...LIST_FIELD.keys, ...OWNER_FIELD.keys],
  format: (scope) =>
    scope.kind === 'list' ? LIST_FIELD.format(scope.id) : OWNER_FIELD.format(scope.name),
  parse(context) {
    const id = LIST_FIELD.parse(context);
    const name = OWNER_FIELD.parse(context);
    if (id && name) context.errors.push({ kind: 'conflict' });
    if (id) return { kind: 'list', id };
    return name ? { kind: 'company', name } : undefined;
  },
};

export const FILTER_FIELD = defineObject<FilterSpec>(
  {
    fuels: defineField('fuels', defineList(FUEL)),
    // A technology's name can contain a comma.
    technologies: defineField('technologies', defineList(TECHNOLOGY, { separator: '|' })),
    continents: defineField('continents', defineList(defineEnum(CONTINENTS))),
    countryGroupIds: defineField('groups', defineList(COUNTRY_GROUP_ID)),
    countryCodes: defineField('countries', defineList(COUNTRY_CODE)),
    regionIds: defineField('regions', defineList(REGION_ID)),
    statuses: defineField('statuses', defineList(defineEnum(STATUSES))),
    year: defineField('year', defineNumber(z.int().min(FIRST_YEAR).max(LAST_YEAR))),
    capacityMw: defineRange('minMw', 'maxMw', defineNumber(z.number().min(0))),
    commissionYear: defineRange('builtFrom', 'builtTo', defineNumber(z.int().min(1000).max(2999))),
    scope: SCOPE_FIELD,
  },
  DEFAULT_FILTER_SPEC,
);

export const MAP_FIELDS: Fields<MapState> = {
  filter: FILTER_FIELD,
  sizing: defineField('size', defineEnum(['capacity', 'co2'])),
  mode: defineField('mode', defineEnum(['map', 'table'])),
  sort: defineObject<Sort>(
    {
      key: defineField('sort', defineEnum(['capacity', 'co2', 'age', 'name'])),
      descending: defineField('descending', BOOLEAN),
    },
    DEFAULT_MAP_STATE.sort,
  ),
  camera: defineField('camera', CAMERA),
};
