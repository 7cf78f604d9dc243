import type { ReactElement, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { faces, makeStyles, radius, space, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    ...faces.regular,
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    color: colors.onSurface,
    fontSize: 16,
  },
}));
