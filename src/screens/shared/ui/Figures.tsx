import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme';
import { LinkText } from './LinkText';
import { Muted } from './Muted';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  /** A line under the label that names what `onPress` opens. */
  linkText?: string;
  onPress?(): void;
}

/** The two or three large figures that lead a screen. They wrap when the text is large. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit, linkText, onPress }) => (
        <Tappable key={label} style={styles.figure} testID={`figure:${label}`} onPress={onPress}>
          <Text variant="headlineMedium">
            {value}
            {unit ? <Muted variant="labelLarge"> {unit}</Muted> : null}
          </Text>
          <Muted>{label}</Muted>
          {linkText !== undefined && <LinkText>{linkText}</LinkText>}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%', borderRadius: radius.sm },
});
