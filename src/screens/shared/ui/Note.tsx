import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTone, type Tone } from './tone';
import { useAnnouncement } from './useAnnouncement';

/** A sentence that the reader must not miss beside a figure. */
export function Note({
  tone = 'neutral',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  const { color, backgroundColor, icon } = useTone(tone);
  useAnnouncement(tone === 'error' ? joinText(children) : null);
  return (
    <View style={[styles.note, { backgroundColor }]} role={tone === 'error' ? 'alert' : undefined}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {children}
      </Text>
    </View>
  );
}

function joinText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child !== 'object')
    .join('');
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, borderRadius: radius.md, padding: space.md },
  text: { flex: 1 },
});
