import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLaunch } from './screens/links/useLaunch';
import { Navigator, type NavigatorOverrides } from './screens/Navigator';
import { DatasetGate } from './screens/setup/DatasetGate';
import { DoubleTapGuard } from './screens/shared/navigation/DoubleTapGuard';
import { ScreenBoundary } from './screens/shared/navigation/ScreenBoundary';
import { SheetHost } from './screens/shared/navigation/SheetHost';
import { ToastHost } from './screens/shared/navigation/Toast';
import { ExportProgressSheet } from './screens/shared/share/ExportProgressSheet';
import { Icon } from './screens/shared/ui/Icon';
import { ServicesContext, type Services } from './services/Services';
import { fontAssets, themes, type IconName } from './theme';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

interface AppProps {
  services: Services;
  navigatorOverrides?: NavigatorOverrides;
}

export function App({ services, navigatorOverrides }: AppProps): ReactElement {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [fontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <PaperProvider theme={theme} settings={paperSettings}>
              <StatusBar style="auto" />
              <DoubleTapGuard>
                <SheetHost>
                  {(fontsLoaded || fontError !== null) && (
                    <Screens navigatorOverrides={navigatorOverrides} />
                  )}
                </SheetHost>
                <ToastHost />
              </DoubleTapGuard>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function Screens({ navigatorOverrides }: Pick<AppProps, 'navigatorOverrides'>): ReactElement {
  const launch = useLaunch();
  return (
    <DatasetGate>
      <ScreenBoundary>
        {launch && <Navigator launch={launch} overrides={navigatorOverrides} />}
      </ScreenBoundary>
      <ExportProgressSheet />
    </DatasetGate>
  );
}
