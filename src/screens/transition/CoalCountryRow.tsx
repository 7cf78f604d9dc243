import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COAL_HORIZON_YEARS,
  type CoalFleet,
  type CountryCoal,
} from '../../../domain/rankings/coal';
import { radius, space, tabular, TOUCH_TARGET, useAppTheme } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CoalClosures } from '../shared/rankings/CoalClosures';
import { CoalFacts } from '../shared/rankings/CoalFacts';
import { ProportionBar } from '../shared/ui/Bars';
import { Icon } from '../shared/ui/Icon';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

export type CoalSort = 'operatingMw' | 'announcedMw' | 'constructionMw';

/** Gives every row's bar the same scale. */
const FIGURE_WIDTH = 84;

const SPOKEN_LABELS: Record<CoalSort, string> = {
  operatingMw: 'Operating coal',
  announcedMw: 'Announced closures',
  constructionMw: 'Coal under construction',
};

interface CoalCountryRowProps {
  coal: CountryCoal;
  rank: number;
  sort: CoalSort;
  /** The MW at which the bar is full. */
  largestMw: number;
  format(mw: number): string;
  isOpen: boolean;
  onToggle(): void;
}

/** The lines under a country's name: the figures that the row's own figure does not give. */
function listDetails(fleet: CoalFleet, { sort, format }: CoalCountryRowProps): string[] {
  const operating = `${format(fleet.operatingMw)} operating`;
  const planned = `${format(fleet.plannedMw)} planned`;
  if (sort === 'constructionMw') return [planned, operating];
  if (fleet.operatingMw > 0) {
    const announced = `${format(fleet.announcedMw)} announced to close`;
    const estimated = `Est. ${format(fleet.retiringMw)} retiring in ${COAL_HORIZON_YEARS} years`;
    return [sort === 'announcedMw' ? operating : announced, estimated];
  }
  if (fleet.mothballedMw > 0) return [`${format(fleet.mothballedMw)} mothballed`];
  return [fleet.constructionMw > 0 ? `${format(fleet.constructionMw)} being built` : planned];
}

/** The country's name leads to its page, and its figure expands into all its coal figures. */
export function CoalCountryRow(props: CoalCountryRowProps): ReactElement {
  const { coal, rank, sort, largestMw, format, isOpen, onToggle } = props;
  const { country, fleet } = coal;
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  const figure = format(fleet[sort]);
  const toggle = (
    <Tappable
      aria-label={`${SPOKEN_LABELS[sort]} of ${country.name}: ${figure}`}
      aria-expanded={isOpen}
      style={styles.toggle}
      onPress={onToggle}
    >
      <Text variant="titleSmall" style={[styles.figure, { color: colors.primary }]}>
        {figure}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
    </Tappable>
  );

  return (
    <View testID="country-row">
      <ListRow
        rank={rank}
        title={country.name}
        trailing={toggle}
        onPress={() => goTo.country(country.code)}
      >
        <Muted style={styles.lines}>{listDetails(fleet, props).join('\n')}</Muted>
        <ProportionBar fraction={fleet[sort] / largestMw} color={colors.fuel.coal} />
      </ListRow>
      {isOpen && (
        <View key={country.code} style={styles.details}>
          <CoalFacts coal={coal} />
          <CoalClosures coal={coal} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.md,
  },
  figure: { ...tabular, minWidth: FIGURE_WIDTH, textAlign: 'right' },
  lines: { marginTop: -space.sm },
  details: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
