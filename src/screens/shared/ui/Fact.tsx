import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space, TOUCH_TARGET } from '../../../theme';
import { LinkText } from './LinkText';
import { Muted } from './Muted';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface FactProps {
  label: string;
  value: string;
  /** What the value rests on. */
  basis?: string;
  /** Names what `onPress` opens. Without it, the value is styled as the link. */
  linkText?: string;
  onPress?(): void;
}

/** A labelled value, as a row of a `RowsCard`. A long value moves to a line of its own. */
export function Fact({ label, value, basis, linkText, onPress }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable style={styles.fact} onPress={onPress} testID={`fact:${label}`}>
      <View style={styles.line}>
        <Text variant="bodyMedium">{label}</Text>
        <Text
          variant="labelLarge"
          style={[styles.value, onPress && linkText === undefined && styles.link]}
          selectable={!onPress}
        >
          {value}
        </Text>
      </View>
      {basis ? <Muted>{basis}</Muted> : null}
      {linkText !== undefined && <LinkText>{linkText}</LinkText>}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fact: { gap: 2, minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { flexShrink: 1 },
  link: { color: colors.primary },
}));
