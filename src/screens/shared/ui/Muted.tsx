import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../../theme';

/** Secondary text. */
export function Muted({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodySmall" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />
  );
}
