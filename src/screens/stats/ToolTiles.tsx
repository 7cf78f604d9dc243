import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { hairline, makeStyles, radius, space, type IconName } from '../../theme';
import { useGoTo, type GoTo } from '../shared/navigation/useGoTo';
import { IconTile } from '../shared/ui/IconTile';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

interface Tool {
  title: string;
  text: string;
  icon: IconName;
  open(goTo: GoTo): void;
}

const TOOLS: Tool[] = [
  {
    title: 'Transition',
    text: 'Score and pace',
    icon: 'sprout-outline',
    open: (goTo) => goTo.screen('Transition'),
  },
  {
    title: 'Coal',
    text: 'The phase-out',
    icon: 'factory',
    open: (goTo) => goTo.screen('Transition', { view: 'coal' }),
  },
  {
    title: 'Being built',
    text: 'What opens next',
    icon: 'crane',
    open: (goTo) => goTo.screen('BeingBuilt'),
  },
  {
    title: 'Retiring Soon',
    text: 'What closes next',
    icon: 'timer-sand',
    open: (goTo) => goTo.screen('RetiringSoon'),
  },
  {
    title: 'Outlook',
    text: 'The fleet to 2050',
    icon: 'chart-timeline-variant',
    open: (goTo) => goTo.screen('Outlook'),
  },
  {
    title: 'Calculator',
    text: 'A plant’s CO₂',
    icon: 'calculator-variant-outline',
    open: (goTo) => goTo.screen('Calculator'),
  },
  {
    title: 'Compare',
    text: 'Up to four plants',
    icon: 'scale-balance',
    open: (goTo) => goTo.screen('Compare'),
  },
  {
    title: 'Countries',
    text: 'Side by side',
    icon: 'compare-horizontal',
    open: (goTo) => goTo.screen('CompareAreas'),
  },
];

/** Two to a row, or one when the text is large. */
export function ToolTiles(): ReactElement {
  const styles = useStyles();
  const goTo = useGoTo();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {TOOLS.map(({ title, text, icon, open }) => (
        <Tappable
          key={title}
          aria-label={title}
          accessibilityHint={text}
          style={[styles.tile, { minWidth: 130 * fontScale }]}
          onPress={() => open(goTo)}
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
