import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { faces, makeStyles, radius, space, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { Muted } from './Muted';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown under the field until there is an error. */
  help?: string;
  error?: string | null;
  /** Sits inside the field, after the text: a unit or a button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  help,
  error,
  trailing,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="labelLarge">{label}</Text>
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? help}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="bodySmall" role="alert" style={styles.error}>
          {error}
        </Text>
      ) : (
        help !== undefined && <Muted>{help}</Muted>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    ...faces.regular,
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    color: colors.onSurface,
    fontSize: 16,
  },
  error: { color: colors.error },
}));
