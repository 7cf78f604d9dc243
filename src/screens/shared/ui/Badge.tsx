import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme';
import { Text } from './Text';
import { useTone, type Tone } from './tone';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="labelSmall" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
