import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type IconName } from '../../../theme';
import { Icon } from './Icon';
import { useTone, type Tone } from './tone';

/** Leads a row that is not a plant, at the size of a `FuelIcon`. */
export function IconTile({
  icon,
  tone = 'neutral',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space.xxl,
    height: space.xxl,
    borderRadius: space.sm,
  },
});
