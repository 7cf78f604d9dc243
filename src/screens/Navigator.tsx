import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { findArea, type AreaId } from '../../domain/query/area';
import { useDataset } from '../services/dataset/useDataset';
import { navigationThemeOf, useAppTheme } from '../theme';
import { AreaScreen } from './area/AreaScreen';
import { BackupScreen } from './backup/BackupScreen';
import { BeingBuiltScreen } from './beingBuilt/BeingBuiltScreen';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { CompareScreen } from './compare/CompareScreen';
import { CompareAreasScreen } from './compareAreas/CompareAreasScreen';
import { CountryScreen } from './country/CountryScreen';
import { CountryGridScreen, getGridTitle } from './countryGrid/CountryGridScreen';
import { HoldingsScreen } from './holdings/HoldingsScreen';
import { ImportListScreen } from './importList/ImportListScreen';
import { BadLinkScreen } from './links/BadLinkScreen';
import { SendLinkButton } from './links/SendLinkButton';
import type { Launch } from './links/useLaunch';
import { useLinking } from './links/useLinking';
import { useRestoredState } from './links/useRestoredState';
import { useSessionWriter } from './links/useSessionWriter';
import { OutlookScreen } from './outlook/OutlookScreen';
import { OwnerScreen } from './owner/OwnerScreen';
import { PlantScreen } from './plant/PlantScreen';
import { PlantListScreen } from './plantList/PlantListScreen';
import { RecentlyDeletedScreen } from './recentlyDeleted/RecentlyDeletedScreen';
import { RegionScreen } from './region/RegionScreen';
import { RetiringSoonScreen } from './retiringSoon/RetiringSoonScreen';
import { useMarkTransition } from './shared/navigation/DoubleTapGuard';
import { Header } from './shared/navigation/Header';
import { ignoreRepeatedPush } from './shared/navigation/ignoreRepeatedPush';
import type { Routes } from './shared/navigation/routes';
import { renderDeferred, renderInBoundary } from './shared/navigation/ScreenBoundary';
import { isDeepInStack } from './shared/navigation/StackDepth';
import { SourcesScreen } from './sources/SourcesScreen';
import { Tabs } from './Tabs';
import { TransitionScreen } from './transition/TransitionScreen';

const Stack = createStackNavigator<Routes>();

const screenOptions: StackNavigationOptions = {
  headerMode: 'screen',
  header: ({ navigation, options, route }) => (
    <Header
      routeName={route.name}
      options={options}
      onBack={navigation.goBack}
      actions={
        <>
          {options.headerRight?.({})}
          <SendLinkButton route={route} />
        </>
      }
    />
  ),
};

// Freezing hides a screen with `display: 'none'`, which on iOS would destroy the map's WebView.
const tabsOptions: StackNavigationOptions = { headerShown: false, freezeOnBlur: false };

/** What an entry point can add to the navigator. */
export interface NavigatorOverrides {
  containerProps?: Partial<Omit<ComponentProps<typeof NavigationContainer>, 'linking' | 'ref'>>;
  getScreenOptions?(isFocused: boolean): StackNavigationOptions;
  /** Rendered inside the navigation container. */
  children?: ReactNode;
}

interface NavigatorProps {
  /** Read only on mount. */
  launch: Launch;
  overrides?: NavigatorOverrides;
}

export function Navigator({ launch, overrides }: NavigatorProps): ReactElement {
  const dataset = useDataset();
  const containerRef = useNavigationContainerRef<Routes>();
  const routeKeyRef = useRef<string>(undefined);
  const markTransition = useMarkTransition();
  const restoredState = useRestoredState(launch);
  const linking = useLinking(containerRef, launch.linkPath);
  useSessionWriter(containerRef);

  function getAreaOptions(areaId: AreaId): StackNavigationOptions {
    return { title: findArea(dataset, areaId)?.name };
  }

  function handleStateChange(): void {
    const routeKey = containerRef.getCurrentRoute()?.key;
    if (routeKey !== routeKeyRef.current) markTransition();
    routeKeyRef.current = routeKey;
  }

  return (
    <NavigationContainer
      theme={navigationThemeOf(useAppTheme())}
      linking={linking}
      initialState={restoredState}
      ref={containerRef}
      onStateChange={handleStateChange}
      {...overrides?.containerProps}
    >
      <Stack.Navigator
        UNSTABLE_router={ignoreRepeatedPush}
        screenLayout={renderDeferred}
        screenOptions={({ navigation, route }) => ({
          ...screenOptions,
          // A frozen screen could not unmount its content.
          freezeOnBlur: !isDeepInStack(navigation.getState(), route.key),
          ...overrides?.getScreenOptions?.(navigation.isFocused()),
        })}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={tabsOptions}
          layout={renderInBoundary}
        />
        <Stack.Screen
          name="Country"
          component={CountryScreen}
          options={({ route }) => getAreaOptions(`country:${route.params.countryCode}`)}
        />
        <Stack.Screen
          name="Region"
          component={RegionScreen}
          options={({ route }) => getAreaOptions(`region:${route.params.regionId}`)}
        />
        <Stack.Screen
          name="Area"
          component={AreaScreen}
          options={({ route }) => getAreaOptions(route.params.areaId)}
        />
        <Stack.Screen
          name="CountryGrid"
          component={CountryGridScreen}
          options={({ route }) => ({ title: getGridTitle(route.params) })}
        />
        <Stack.Screen name="Plant" component={PlantScreen} options={{ title: 'Plant Profile' }} />
        <Stack.Screen
          name="CompareAreas"
          component={CompareAreasScreen}
          options={{ title: 'Compare countries' }}
        />
        <Stack.Screen name="Owner" component={OwnerScreen} options={{ title: 'Company' }} />
        <Stack.Screen name="Holdings" component={HoldingsScreen} />
        <Stack.Screen name="Transition" component={TransitionScreen} />
        <Stack.Screen
          name="RetiringSoon"
          component={RetiringSoonScreen}
          options={{ title: 'Retiring Soon' }}
        />
        <Stack.Screen name="Outlook" component={OutlookScreen} />
        <Stack.Screen
          name="BeingBuilt"
          component={BeingBuiltScreen}
          options={{ title: 'Being built' }}
        />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="PlantList" component={PlantListScreen} options={{ title: 'List' }} />
        <Stack.Screen
          name="ImportList"
          component={ImportListScreen}
          options={{ title: 'Import a list' }}
        />
        <Stack.Screen
          name="Backup"
          component={BackupScreen}
          options={{ title: 'Back up and restore' }}
        />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
          options={{ title: 'Recently deleted' }}
        />
        <Stack.Screen
          name="Sources"
          component={SourcesScreen}
          options={{ title: 'Sources and method' }}
        />
        <Stack.Screen name="BadLink" component={BadLinkScreen} options={{ title: 'Link' }} />
      </Stack.Navigator>
      {overrides?.children}
    </NavigationContainer>
  );
}
