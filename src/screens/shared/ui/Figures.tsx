import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../../theme';
import { Muted } from './Muted';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

/** The two or three large figures that lead a screen. They wrap when the text is large. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} style={styles.figure} accessible testID={`figure:${label}`}>
          <Text variant="headlineMedium">
            {value}
            {unit ? <Muted variant="labelLarge"> {unit}</Muted> : null}
          </Text>
          <Muted>{label}</Muted>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
