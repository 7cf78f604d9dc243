import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Map: undefined;
  LiveGrid: undefined;
  Leaderboards: undefined;
  Stats: undefined;
  Saved: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Plant: { plantId: string };
  Country: { countryCode: string };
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
