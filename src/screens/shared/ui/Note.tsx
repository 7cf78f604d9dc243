import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space } from '../../../theme';
import { Icon } from './Icon';
import { useTone, type Tone } from './tone';

/** A sentence that the reader must not miss beside a figure. */
export function Note({
  tone = 'neutral',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  const { color, backgroundColor, icon } = useTone(tone);
  return (
    <View style={[styles.note, { backgroundColor }]} role={tone === 'error' ? 'alert' : undefined}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, borderRadius: radius.md, padding: space.md },
  text: { flex: 1 },
});
