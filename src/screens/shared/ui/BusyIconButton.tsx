import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../theme';
import { IconButton } from './Button';

/** An icon button that shows the platform's spinner while the work that it started goes on. */
export function BusyIconButton({
  isBusy,
  ...props
}: ComponentProps<typeof IconButton> & { isBusy: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
      <IconButton {...props} aria-busy={isBusy} iconColor={isBusy ? 'transparent' : undefined} />
    </View>
  );
}
