import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Fuel } from '../../../../domain/model/fuels';
import type { AreaId } from '../../../../domain/query/area';

export type BoardId = 'largest' | 'oldest' | 'polluting' | 'cleanest';

/** A board ignores the params that do not apply to it. */
export interface LeaderboardParams {
  board?: BoardId;
  areaId?: AreaId;
  fuel?: Fuel;
  technology?: string;
}

export type TabRoutes = {
  Map: undefined;
  LiveGrid: undefined;
  Leaderboards: LeaderboardParams | undefined;
  Stats: undefined;
  Saved: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Plant: { plantId: string };
  Country: { countryCode: string };
  Region: { regionId: string };
  Owner: { name: string };
  CountryGrid: { countryCode: string };
  Transition: undefined;
  RetiringSoon: { countryCode?: string } | undefined;
  Calculator: { plantId?: string; calculationId?: string } | undefined;
  Compare: { comparisonId?: string } | undefined;
  PlantList: { listId: string };
  ImportList: undefined;
  Backup: undefined;
  RecentlyDeleted: undefined;
  Sources: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
