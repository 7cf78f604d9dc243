import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COAL_HORIZON_YEARS,
  type CoalFleet,
  type CountryCoal,
} from '../../../domain/rankings/coal';
import { space, useAppTheme } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { CoalClosures } from '../shared/rankings/CoalClosures';
import { CoalFacts } from '../shared/rankings/CoalFacts';
import { ProportionBar } from '../shared/ui/Bars';
import { IconButton } from '../shared/ui/Button';
import { ListRow } from '../shared/ui/ListRow';
import { Muted } from '../shared/ui/Muted';

export type CoalSort = 'operatingMw' | 'announcedMw' | 'constructionMw';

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
    const announced =
      fleet.announcedMw > 0
        ? `${format(fleet.announcedMw)} announced to close`
        : `None announced in ${COAL_HORIZON_YEARS} years`;
    const estimated = `Est. ${format(fleet.retiringMw)} retiring in ${COAL_HORIZON_YEARS} years`;
    return [sort === 'announcedMw' ? operating : announced, estimated];
  }
  if (fleet.mothballedMw > 0) return [`${format(fleet.mothballedMw)} mothballed`];
  return [fleet.constructionMw > 0 ? `${format(fleet.constructionMw)} being built` : planned];
}

/** The row leads to the country's page, and its button expands into all its coal figures. */
export function CoalCountryRow(props: CoalCountryRowProps): ReactElement {
  const { coal, rank, sort, largestMw, format, isOpen, onToggle } = props;
  const { country, fleet } = coal;
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  const figure = format(fleet[sort]);
  const toggle = (
    <IconButton
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      label={`${SPOKEN_LABELS[sort]} of ${country.name}: ${figure}`}
      aria-expanded={isOpen}
      onPress={onToggle}
    />
  );

  return (
    <View testID="country-row">
      <ListRow
        rank={rank}
        title={country.name}
        value={figure}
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
  lines: { marginTop: -space.sm },
  details: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
