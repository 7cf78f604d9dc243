import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
  type ButtonProps,
  type IconButtonProps,
} from 'react-native-paper';
import { radius, TOUCH_TARGET, type IconName } from '../../../theme';

// Paper's buttons are 40 points high, which is less than a thumb needs.

export function Button({ style, ...props }: ButtonProps & { icon?: IconName }): ReactElement {
  return <PaperButton contentStyle={styles.content} {...props} style={[styles.button, style]} />;
}

export function IconButton({
  label,
  style,
  ...props
}: IconButtonProps & { icon: IconName; label: string }): ReactElement {
  return (
    <PaperIconButton accessibilityLabel={label} size={22} {...props} style={[styles.icon, style]} />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  content: { minHeight: TOUCH_TARGET },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.pill },
});
