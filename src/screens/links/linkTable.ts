import { z } from 'zod';
import { findZone } from '../../../domain/grid/zones';
import { FUELS } from '../../../domain/model/fuels';
import { LIFE_CHANGES_YEARS } from '../../../domain/outlook/fleet';
import { COMPANY_BOARDS } from '../../../domain/owners/companyBoards';
import { SUBSETS } from '../../../domain/owners/subsets';
import { MAX_COMPARED_AREAS } from '../../../domain/rankings/comparison';
import { MEASURES } from '../../../domain/rankings/measures';
import { HORIZONS_YEARS } from '../../../domain/rankings/retiringSoon';
import { MAX_COMPARED } from '../../../domain/saved/items';
import { DEFAULT_MAP_STATE, type MapState } from '../../services/session';
import type { Routes, TabRoutes } from '../shared/navigation/routes';
import { defineField, type Field, type Fields } from './fields';
import { FILTER_FIELD, MAP_FIELDS } from './mapFields';
import * as types from './valueTypes';

const { defineEnum, defineJoinedList, defineKeyEnum, defineNumber } = types;

/** The params of every screen. The Map tab keeps its own in the session store. */
export type LinkParams = Omit<Routes & TabRoutes, 'Tabs' | 'BadLink' | 'Map'> & { Map: MapState };
export type LinkName = keyof LinkParams;

export interface LinkDefinition<Params> {
  /** `:key` is a required segment and `:key?` an optional one. Other keys go in the query. */
  path: string;
  fields: Fields<Params>;
  defaults?: Params;
  /** False for params that are valid one by one, but that the screen cannot show together. */
  isConsistent?: (params: Params) => boolean;
  /** Whether the screen has a "Send link" button. */
  canSend: boolean;
}

const AREA_FIELD = defineField('area', types.AREA_ID);
const FUEL_FIELD = defineField('fuel', types.FUEL);
const COMPANY_FIELD = defineField('company', types.COMPANY_NAME);
const PLANT_FIELD = defineField('plant', types.PLANT_ID);
const LIST_FIELD = defineField('list', types.SAVED_ITEM_ID);
const SAVED_FIELD = defineField('saved', types.SAVED_ITEM_ID);
const MODE_FIELD = defineField('mode', defineEnum(['list', 'map']));

/** A `zoneId` such as "USA/CAL" spans the path's `country` and `zone` segments. */
const ZONE_FIELD: Field<string> = {
  keys: ['zone'],
  format: (zoneId) => [['zone', zoneId.split('/')[1]]],
  parse({ texts, errors }) {
    if (!texts.has('zone')) return undefined;
    const zoneId = `${texts.get('country')}/${texts.get('zone')}`;
    const zone = findZone(zoneId);
    if (!zone) errors.push({ kind: 'invalidValue', subject: zoneId });
    return zone?.id;
  },
};

type ObjectParams<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

/** Links that were sent must keep working: add paths, keys and values, but rename none. */
export const LINK_TABLE: { [Name in LinkName]: LinkDefinition<ObjectParams<LinkParams[Name]>> } = {
  Map: { path: 'map', fields: MAP_FIELDS, defaults: DEFAULT_MAP_STATE, canSend: true },
  LiveGrid: {
    path: 'grid',
    fields: {
      mode: MODE_FIELD,
      order: defineField('order', defineEnum(['name', 'cleanest', 'dirtiest', 'renewable'])),
      measure: defineField('measure', defineEnum(['intensity', 'renewable'])),
    },
    canSend: true,
  },
  CountryGrid: {
    path: 'grid/:country/:zone?',
    fields: {
      countryCode: defineField('country', types.GRID_COUNTRY_CODE),
      zoneId: ZONE_FIELD,
      range: defineField('range', defineEnum(['day', 'week'])),
      chart: defineField('chart', defineEnum(['mix', 'intensity'])),
    },
    canSend: true,
  },
  Leaderboards: {
    path: 'leaderboards/:board?',
    fields: {
      board: defineField(
        'board',
        defineEnum(['largest', 'oldest', 'emitters', 'polluting', 'cleanest', 'companies']),
      ),
      areaId: AREA_FIELD,
      fuel: FUEL_FIELD,
      technology: defineField('technology', types.TECHNOLOGY),
      companiesBy: defineField('by', defineKeyEnum(COMPANY_BOARDS)),
      mode: MODE_FIELD,
    },
    isConsistent: ({ fuel, technology }) => technology === undefined || fuel !== undefined,
    canSend: true,
  },
  Stats: { path: 'stats', fields: {}, canSend: true },
  Plant: { path: 'plant/:plant', fields: { plantId: PLANT_FIELD }, canSend: true },
  Country: {
    path: 'country/:country',
    fields: { countryCode: defineField('country', types.COUNTRY_CODE) },
    canSend: true,
  },
  Region: {
    path: 'region/:region',
    fields: { regionId: defineField('region', types.REGION_ID) },
    canSend: true,
  },
  Area: {
    path: 'area/:area',
    fields: { areaId: defineField('area', types.MULTI_COUNTRY_AREA_ID) },
    canSend: true,
  },
  CompareAreas: {
    path: 'compare-countries',
    fields: {
      areaIds: defineField('areas', defineJoinedList(types.COMPARABLE_AREA_ID, MAX_COMPARED_AREAS)),
      measure: defineField('measure', defineKeyEnum(MEASURES)),
    },
    canSend: true,
  },
  Owner: { path: 'company/:company', fields: { name: COMPANY_FIELD }, canSend: true },
  Holdings: {
    path: 'holdings/:company',
    fields: {
      name: COMPANY_FIELD,
      subset: defineField('subset', defineKeyEnum(SUBSETS)),
      fuel: defineField('fuel', defineEnum([...FUELS, 'renewable'])),
      areaId: AREA_FIELD,
    },
    canSend: true,
  },
  Transition: {
    path: 'transition/:view?',
    fields: {
      view: defineField('view', defineEnum(['ranking', 'pace', 'coal', 'renewables'])),
      mode: MODE_FIELD,
      coalSort: defineField('sort', defineEnum(['capacity', 'closing', 'construction'])),
    },
    canSend: true,
  },
  RetiringSoon: {
    path: 'retiring',
    fields: {
      basis: defineField('basis', defineEnum(['estimated', 'announced'])),
      horizonYears: defineField('years', defineNumber(z.literal(HORIZONS_YEARS))),
      countryCode: defineField('countries', defineJoinedList(types.COUNTRY_CODE)),
      fuel: defineField('fuels', defineJoinedList(types.FUEL)),
    },
    canSend: true,
  },
  Outlook: {
    path: 'outlook/:view?',
    fields: {
      view: defineField('view', defineEnum(['capacity', 'changes', 'co2'])),
      areaId: AREA_FIELD,
      companyName: COMPANY_FIELD,
      listId: LIST_FIELD,
      filter: FILTER_FIELD,
      fuel: FUEL_FIELD,
      lifeChangeYears: defineField('life', defineNumber(z.literal(LIFE_CHANGES_YEARS))),
      includesPlanned: defineField('planned', types.BOOLEAN),
    },
    isConsistent: ({ areaId, companyName, listId, filter, fuel }) =>
      [areaId, companyName, listId, filter].filter(Boolean).length <= 1 && !(filter && fuel),
    canSend: true,
  },
  BeingBuilt: {
    path: 'being-built',
    fields: {
      areaId: AREA_FIELD,
      fuel: FUEL_FIELD,
      status: defineField('status', defineEnum(['construction', 'planned'])),
      groupBy: defineField('by', defineEnum(['fuel', 'country', 'company'])),
    },
    canSend: true,
  },
  Compare: {
    path: 'compare',
    fields: {
      plantIds: defineField('plants', defineJoinedList(types.COMPARED_PLANT_ID, MAX_COMPARED)),
      comparisonId: SAVED_FIELD,
    },
    isConsistent: ({ plantIds, comparisonId }) => plantIds === undefined || !comparisonId,
    canSend: true,
  },
  Calculator: {
    path: 'calculator/:plant?',
    fields: { plantId: PLANT_FIELD, calculationId: SAVED_FIELD },
    isConsistent: ({ plantId, calculationId }) => !(plantId && calculationId),
    canSend: false,
  },
  Saved: { path: 'saved', fields: {}, canSend: false },
  PlantList: { path: 'list/:list', fields: { listId: LIST_FIELD }, canSend: false },
  ImportList: { path: 'import', fields: {}, canSend: false },
  Backup: { path: 'backup', fields: {}, canSend: false },
  RecentlyDeleted: { path: 'deleted', fields: {}, canSend: false },
  Sources: { path: 'sources', fields: {}, canSend: false },
};
