import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { useAppTheme } from '../../../theme';

/** An area that is a button, and shows a press, when it has somewhere to lead. */
export function Tappable({
  onPress,
  style,
  ...props
}: ViewProps & { onPress?(): void }): ReactElement {
  const { colors } = useAppTheme();
  if (!onPress) return <View accessible {...props} style={style} />;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfaceVariant }]}
    />
  );
}
