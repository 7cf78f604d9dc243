import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../domain/rankings/countries';
import { radius, space, tabular, TOUCH_TARGET, useAppTheme } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { Icon } from '../shared/ui/Icon';
import { ListRow, type ListRowProps } from '../shared/ui/ListRow';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

interface OpeningRowProps extends Pick<ListRowProps, 'rank' | 'subtitle' | 'children'> {
  country: Country;
  /** What the figure measures, for screen readers. */
  label: string;
  figure: string;
  /** The least width of the figure, so that every row's bar has the same scale. */
  figureWidth: number;
  isOpen: boolean;
  onToggle(): void;
  details: ReactNode;
}

/** A country's row. Its name leads to its page, and its figure opens into details. */
export function OpeningRow(props: OpeningRowProps): ReactElement {
  const { country, label, figure, figureWidth, isOpen, onToggle, details, ...row } = props;
  const { colors } = useAppTheme();
  const goTo = useGoTo();
  return (
    <View testID="country-row">
      <ListRow
        {...row}
        title={country.name}
        onPress={() => goTo.country(country.code)}
        trailing={
          <Tappable
            aria-label={`${label} of ${country.name}: ${figure}`}
            aria-expanded={isOpen}
            style={styles.toggle}
            onPress={onToggle}
          >
            <Text
              variant="titleSmall"
              style={[styles.figure, { color: colors.primary, minWidth: figureWidth }]}
            >
              {figure}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
          </Tappable>
        }
      />
      {isOpen && <View style={styles.details}>{details}</View>}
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
  figure: { ...tabular, textAlign: 'right' },
  details: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
