import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Live } from '../../services/grid/useGrid';
import { useAppTheme } from '../../theme';
import { IconButton } from '../shared/Button';

/** Puts a refresh button in the screen's header, and returns the control for pulling to refresh. */
export function useRefreshControls({
  refresh,
  isRefreshing,
}: Live<unknown>): ReactElement<RefreshControlProps> {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  // Its spinner pushes the page down, which only the reader's own pull should do.
  const [isPulled, setIsPulled] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon="refresh" label="Refresh" loading={isRefreshing} onPress={refresh} />
      ),
    });
  }, [navigation, isRefreshing, refresh]);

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
