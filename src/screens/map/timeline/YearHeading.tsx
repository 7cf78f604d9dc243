import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { describeHistoryGaps, computeUndatedMw } from '../../../../domain/query/undated';
import { getPeriod, type Period } from '../../../../domain/timeline/period';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSession } from '../../../services/session';
import { useResolvedFilter } from '../../../services/useResolvedFilter';
import { hairline, makeStyles, space, tabular, useMaxFontScale } from '../../../theme';
import { Badge } from '../../shared/ui/Badge';
import { Button } from '../../shared/ui/Button';
import { Muted } from '../../shared/ui/Muted';
import { Text } from '../../shared/ui/Text';

const BADGES: Record<Period, ComponentProps<typeof Badge>> = {
  history: { label: 'Year’s end' },
  release: { label: 'Latest data', tone: 'accent' },
  outlook: { label: 'Outlook', tone: 'caution' },
};

/** The year on the slider, what its figures rest on, and the way back to today. */
export function YearHeading({ year }: { year: number }): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const changeFilter = useSession((session) => session.changeFilter);
  const badge = BADGES[getPeriod(useDataset(), year)];
  const caption = useYearCaption(year);
  return (
    <View style={styles.row}>
      <View accessible testID="year-heading" style={styles.texts}>
        <View style={styles.title}>
          <Text variant="headlineSmall" maxFontSizeMultiplier={maxFontScale} style={tabular}>
            {year}
          </Text>
          <View>
            <Badge {...badge} />
          </View>
        </View>
        <Muted maxFontSizeMultiplier={maxFontScale}>{caption}</Muted>
      </View>
      <Button
        compact
        maxFontSizeMultiplier={maxFontScale}
        onPress={() => changeFilter({ year: null })}
      >
        Today
      </Button>
    </View>
  );
}

function useYearCaption(year: number): string {
  const dataset = useDataset();
  const period = getPeriod(dataset, year);
  // Without its year the filter keeps its identity, so a step of the slider does not recount.
  const filter = useResolvedFilter(
    useSession(useShallow((session) => ({ ...session.map.filter, year: null }))),
  );
  const undatedMw = useMemo(
    () => (period === 'history' ? computeUndatedMw(dataset, filter) : 0),
    [dataset, filter, period],
  );

  switch (period) {
    case 'history':
      return describeHistoryGaps(filter.fuels, year, undatedMw);
    case 'release':
      return 'As the sources list it';
    case 'outlook':
      return filter.statuses.includes('planned')
        ? 'Not a forecast. Includes planned plants'
        : 'Not a forecast. Omits planned plants';
  }
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginBottom: space.xs,
    paddingBottom: space.sm,
    borderBottomColor: colors.outlineVariant,
    borderBottomWidth: hairline,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
