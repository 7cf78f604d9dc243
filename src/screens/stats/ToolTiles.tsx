import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { hairline, makeStyles, radius, space } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { IconTile } from '../shared/ui/IconTile';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

const TOOLS = [
  {
    route: 'Transition',
    title: 'Transition',
    text: 'Score, pace and coal',
    icon: 'sprout-outline',
  },
  { route: 'CompareAreas', title: 'Countries', text: 'Compare up to four', icon: 'chart-multiple' },
  { route: 'Outlook', title: 'Outlook', text: 'The fleet to 2050', icon: 'chart-timeline-variant' },
  { route: 'BeingBuilt', title: 'Being built', text: 'What opens next', icon: 'crane' },
  { route: 'RetiringSoon', title: 'Retiring Soon', text: 'What closes next', icon: 'timer-sand' },
  {
    route: 'Calculator',
    title: 'Calculator',
    text: 'A plant’s CO₂',
    icon: 'calculator-variant-outline',
  },
  { route: 'Compare', title: 'Compare', text: 'Up to four plants', icon: 'compare-horizontal' },
] as const;

/** Two to a row, or one when the text is large. */
export function ToolTiles(): ReactElement {
  const styles = useStyles();
  const goTo = useGoTo();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {TOOLS.map(({ route, title, text, icon }) => (
        <Tappable
          key={route}
          aria-label={title}
          accessibilityHint={text}
          style={[styles.tile, { minWidth: 130 * fontScale }]}
          onPress={() => goTo.screen(route)}
        >
          <IconTile icon={icon} tone="accent" />
          <View>
            <Text variant="titleSmall">{title}</Text>
            <Muted>{text}</Muted>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
  },
}));
