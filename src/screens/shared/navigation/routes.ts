import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { GridOrder } from '../../../../domain/grid/list';
import type { Fuel } from '../../../../domain/model/fuels';
import type { CompanyBoardId } from '../../../../domain/owners/companyBoards';
import type { FuelGroup } from '../../../../domain/owners/holdings';
import type { SubsetId } from '../../../../domain/owners/subsets';
import type { AreaId } from '../../../../domain/query/area';
import type { FilterSpec } from '../../../../domain/query/filter';
import type { MeasureId } from '../../../../domain/rankings/measures';

export type RankingMode = 'list' | 'map';

export type BoardId = 'largest' | 'oldest' | 'emitters' | 'polluting' | 'cleanest' | 'companies';

/** A board ignores the params that do not apply to it. */
export interface LeaderboardParams {
  board?: BoardId;
  areaId?: AreaId;
  fuel?: Fuel;
  technology?: string;
  companiesBy?: CompanyBoardId;
  mode?: RankingMode;
}

export type TransitionView = 'ranking' | 'pace' | 'coal' | 'renewables';

export interface TransitionParams {
  view?: TransitionView;
  mode?: RankingMode;
  coalSort?: 'capacity' | 'closing' | 'construction';
}

export interface RetiringSoonParams {
  basis?: 'estimated' | 'announced';
  horizonYears?: number;
  /** These two take one value, or several separated by commas. */
  countryCode?: string;
  fuel?: string;
}

/** Without `areaId`, `companyName`, `listId` or `filter`, the outlook covers the world. */
export interface OutlookParams {
  areaId?: AreaId;
  companyName?: string;
  listId?: string;
  /** Covers the plants of a map filter, whatever its statuses and year. */
  filter?: FilterSpec;
  fuel?: Fuel;
  view?: 'capacity' | 'changes' | 'co2';
  /** Added to the typical life of every fuel. */
  lifeChangeYears?: number;
  includesPlanned?: boolean;
}

export interface BeingBuiltParams {
  areaId?: AreaId;
  fuel?: Fuel;
  status?: 'construction' | 'planned';
  groupBy?: 'fuel' | 'country' | 'company';
}

export interface LiveGridParams {
  mode?: RankingMode;
  order?: GridOrder;
  /** What the map is shaded by. */
  measure?: 'intensity' | 'renewable';
}

export interface CountryGridParams {
  countryCode: string;
  /** Such as "USA/CAL". The screen then shows that zone. */
  zoneId?: string;
  range?: 'day' | 'week';
  chart?: 'mix' | 'intensity';
}

/** Why a link cannot be opened. */
export interface LinkError {
  kind: 'malformed' | 'tooLong' | 'conflict' | 'unknownScreen' | 'invalidValue' | 'notInDataset';
  /** The part of the link that is at fault. */
  subject?: string;
}

export type TabRoutes = {
  Map: undefined;
  LiveGrid: LiveGridParams | undefined;
  Leaderboards: LeaderboardParams | undefined;
  Stats: undefined;
  Saved: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Plant: { plantId: string };
  Country: { countryCode: string };
  Region: { regionId: string };
  /** A group of countries, a continent or the world. */
  Area: { areaId: AreaId };
  /** `areaIds` are separated by commas. */
  CompareAreas: { areaIds?: string; measure?: MeasureId } | undefined;
  /** `name` is a company's name, or an alias that only one company has. */
  Owner: { name: string };
  /** The plants behind one total of a company. The default `subset` is `operating`. */
  Holdings: { name: string; subset?: SubsetId; fuel?: FuelGroup; areaId?: AreaId };
  CountryGrid: CountryGridParams;
  Transition: TransitionParams | undefined;
  RetiringSoon: RetiringSoonParams | undefined;
  Outlook: OutlookParams | undefined;
  BeingBuilt: BeingBuiltParams | undefined;
  Calculator: { plantId?: string; calculationId?: string } | undefined;
  /** Without params, shows the Compare set. `plantIds` are separated by commas. */
  Compare: { comparisonId?: string; plantIds?: string } | undefined;
  PlantList: { listId: string };
  ImportList: undefined;
  Backup: undefined;
  RecentlyDeleted: undefined;
  Sources: undefined;
  BadLink: { path: string; error: LinkError };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
