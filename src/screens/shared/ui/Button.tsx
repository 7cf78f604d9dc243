import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useAppTheme,
  type IconName,
} from '../../../theme';
import type { ColorRoles } from '../../../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

// Paper's buttons are 40 points high, and each mounts an animated surface that a flat theme never uses.

type ButtonMode = 'text' | 'outlined' | 'contained' | 'contained-tonal';

const LABEL_COLOR_ROLES: Record<ButtonMode, keyof ColorRoles> = {
  text: 'primary',
  outlined: 'primary',
  contained: 'onPrimary',
  'contained-tonal': 'onPrimaryContainer',
};

interface ControlProps extends Omit<PressableProps, 'children' | 'style'> {
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ControlProps {
  mode?: ButtonMode;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  /** Reduces the horizontal padding. */
  compact?: boolean;
  textColor?: string;
  maxFontSizeMultiplier?: number;
  children: ReactNode;
}

export function Button({
  mode = 'text',
  icon,
  loading = false,
  compact = false,
  textColor,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const enabledColor = textColor ?? colors[LABEL_COLOR_ROLES[mode]];
  const color = props.disabled ? colors.onSurfaceDisabled : enabledColor;
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      {...props}
      style={({ pressed }) => [
        styles.button,
        styles[mode],
        compact && styles.compact,
        props.disabled && mode !== 'text' && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, { color }]}
      >
        {children}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  size?: number;
  iconColor?: string;
}

export function IconButton({
  icon,
  label,
  size = 22,
  iconColor,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.iconButton, style, pressed && styles.pressedIconButton]}
    >
      <Icon name={icon} size={size} color={props.disabled ? colors.onSurfaceDisabled : iconColor} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  text: { paddingHorizontal: space.md },
  outlined: { borderColor: colors.outline, borderWidth: 1 },
  contained: { backgroundColor: colors.primary },
  'contained-tonal': { backgroundColor: colors.primaryContainer },
  compact: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
  },
  pressedIconButton: { backgroundColor: colors.outlineVariant },
}));
