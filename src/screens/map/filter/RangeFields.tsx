import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Range } from '../../../../domain/filter';
import { faces, makeStyles, radius, space, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { Muted } from '../../shared/Muted';
import { Group } from '../Group';
import type { RangeRule } from './rangeRules';

interface RangeProps {
  rule: RangeRule;
  range: Range;
  onChange(range: Range): void;
}

/** Two fields for an inclusive range. One that is empty or cannot be read leaves its end open. */
export function RangeFields({
  onFocus,
  ...props
}: RangeProps & { onFocus(y: number): void }): ReactElement {
  const styles = useStyles();
  const y = useRef(0);
  const { min, max } = props.range;
  return (
    <Group
      title={props.rule.title}
      onLayout={({ nativeEvent }) => (y.current = nativeEvent.layout.y)}
    >
      <View style={styles.ends}>
        <EndField {...props} end="min" onFocus={() => onFocus(y.current)} />
        <EndField {...props} end="max" onFocus={() => onFocus(y.current)} />
      </View>
      {min !== null && max !== null && min > max && <Problem text={props.rule.reversed} />}
    </Group>
  );
}

function EndField(props: RangeProps & { end: keyof Range; onFocus(): void }): ReactElement {
  const { rule, range, end, onChange, onFocus } = props;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [text, setText] = useState(String(range[end] ?? ''));
  const [focused, setFocused] = useState(false);
  const isWrong =
    text.trim() !== '' && rule.read(text) === null && !(focused && rule.unfinished.test(text));

  function type(typed: string): void {
    setText(typed);
    const value = rule.read(typed);
    if (value !== range[end]) onChange({ ...range, [end]: value });
  }

  return (
    <View style={styles.end}>
      <Muted aria-hidden>{rule.labels[end]}</Muted>
      <TextInput
        aria-label={rule.labels[end]}
        inputMode={rule.inputMode}
        enterKeyHint="done"
        maxLength={12}
        placeholder="Any"
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={text}
        onChangeText={type}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused && styles.focused, isWrong && styles.wrong]}
      />
      {isWrong && <Problem text={rule.unreadable} />}
    </View>
  );
}

function Problem({ text }: { text: string }): ReactElement {
  return (
    <Text role="alert" variant="bodySmall" style={useStyles().problem}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ends: { flexDirection: 'row', gap: space.md },
  end: { flex: 1, gap: space.xs },
  input: {
    ...faces.regular,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderWidth: 1,
    color: colors.onSurface,
    fontSize: 16,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.error, outlineColor: colors.error },
  problem: { color: colors.error },
}));
