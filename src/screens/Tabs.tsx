import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, useAppTheme, type IconName } from '../theme';
import { CompareTray } from './compare/CompareTray';
import { LeaderboardsScreen } from './leaderboards/LeaderboardsScreen';
import { SendLinkButton } from './links/SendLinkButton';
import { LiveGridScreen } from './liveGrid/LiveGridScreen';
import { MapScreen } from './map/MapScreen';
import { SavedScreen } from './saved/SavedScreen';
import { Header } from './shared/navigation/Header';
import type { TabRoutes } from './shared/navigation/routes';
import { renderDeferred, renderInBoundary } from './shared/navigation/ScreenBoundary';
import { Icon } from './shared/ui/Icon';
import { StatsScreen } from './stats/StatsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={color} />
    ),
  };
}

function MapTab(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MapScreen
      linkButton={<SendLinkButton route={{ name: 'Map' }} iconColor={colors.onSurface} />}
    />
  );
}

export function Tabs(): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderDeferred}
      tabBar={(props) => (
        <>
          <CompareTray />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        header: ({ options, route }) => (
          <Header
            routeName={route.name}
            options={options}
            actions={
              <>
                {options.headerRight?.({ canGoBack: false })}
                <SendLinkButton route={route} />
              </>
            }
          />
        ),
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapTab}
        // Not deferred, because a launch waits for its map.
        layout={renderInBoundary}
        options={{ ...tab('Map', 'map-outline', 'map'), headerShown: false }}
      />
      <Tab.Screen
        name="LiveGrid"
        component={LiveGridScreen}
        options={tab('Live Grid', 'lightning-bolt-outline', 'lightning-bolt')}
      />
      <Tab.Screen
        name="Leaderboards"
        component={LeaderboardsScreen}
        // An equal fifth of a 320-point screen would cut this label short.
        options={{
          ...tab('Leaderboards', 'trophy-outline', 'trophy'),
          tabBarItemStyle: { minWidth: 88 },
        }}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={tab('Stats', 'chart-box-outline', 'chart-box')}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={tab('Saved', 'bookmark-outline', 'bookmark')}
      />
    </Tab.Navigator>
  );
}
