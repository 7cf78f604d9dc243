import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Live } from '../../../services/grid/useGrid';
import { useAppTheme } from '../../../theme';
import { BusyIconButton } from '../ui/BusyIconButton';

/**
 * Puts a refresh button in the screen's header, with the server's notice where it cannot scroll
 * away, and returns the control for pulling to refresh. `action` is one more header button: memoize it.
 */
export function useLiveControls(
  live: Live<{ notice: string | null }>,
  action?: ReactNode,
): ReactElement<RefreshControlProps> {
  const { refresh, isRefreshing } = live;
  const notice = live.response?.notice;
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  // Its spinner pushes the page down, which only the reader's own pull should do.
  const [isPulled, setIsPulled] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerNotice: notice ?? undefined,
      headerRight: () => (
        <>
          {action}
          <BusyIconButton
            icon="refresh"
            label="Refresh"
            isBusy={isRefreshing}
            onPress={() => void refresh()}
          />
        </>
      ),
    });
  }, [navigation, notice, action, isRefreshing, refresh]);

  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={async () => {
        setIsPulled(true);
        await refresh();
        setIsPulled(false);
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
