import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../../../../domain/util/range';
import { space } from '../../../theme';
import { TextField } from '../../shared/ui/TextField';
import type { RangeRule } from './rangeRules';

interface RangeProps {
  rule: RangeRule;
  range: Range;
  onChange(range: Range): void;
}

/** Two fields for an inclusive range. One that is empty or cannot be read leaves its end open. */
export function RangeFields(props: RangeProps): ReactElement {
  return (
    <View style={styles.ends}>
      <EndField {...props} end="min" />
      <EndField {...props} end="max" />
    </View>
  );
}

function EndField({ rule, range, end, onChange }: RangeProps & { end: keyof Range }): ReactElement {
  const [text, setText] = useState(String(range[end] ?? ''));
  const [focused, setFocused] = useState(false);
  const isReversed = end === 'max' && (range.min ?? 0) > (range.max ?? Infinity);
  const isUnreadable =
    text.trim() !== '' && rule.read(text) === null && !(focused && rule.unfinished.test(text));

  function type(typed: string): void {
    setText(typed);
    const value = rule.read(typed);
    if (value !== range[end]) onChange({ ...range, [end]: value });
  }

  return (
    <View style={styles.end}>
      <TextField
        label={rule.labels[end]}
        inputMode={rule.inputMode}
        enterKeyHint="done"
        maxLength={12}
        placeholder="Any"
        value={text}
        error={isUnreadable ? rule.unreadable : isReversed ? rule.reversed : null}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', gap: space.md },
  end: { flex: 1 },
});
