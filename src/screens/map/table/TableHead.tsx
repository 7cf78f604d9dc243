import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Sort } from '../../../../domain/query/sort';
import {
  column,
  hairline,
  makeStyles,
  space,
  TOUCH_TARGET,
  useAppTheme,
  useMaxFontScale,
} from '../../../theme';
import { Icon } from '../../shared/ui/Icon';
import { Muted } from '../../shared/ui/Muted';
import { Tappable } from '../../shared/ui/Tappable';
import { FIGURE_COLUMNS, NAME_COLUMN } from './columns';

/** A tap sorts by a column, figures largest first, and another turns the order round. */
export function TableHead({
  sort,
  onSort,
}: {
  sort: Sort;
  onSort(sort: Sort): void;
}): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const { colors } = useAppTheme();
  const order = sort.descending ? 'descending' : 'ascending';

  return (
    <View style={styles.head}>
      {[NAME_COLUMN, ...FIGURE_COLUMNS].map(({ key, title, spokenTitle, flex }) => {
        const isSorted = key === sort.key;
        const isFigure = key !== NAME_COLUMN.key;
        return (
          <Tappable
            key={key}
            aria-label={`Sort by ${spokenTitle}${isSorted ? `, now ${order}` : ''}`}
            style={[styles.title, isFigure && styles.figure, { flex }]}
            onPress={() => onSort({ key, descending: isSorted ? !sort.descending : isFigure })}
          >
            <Muted
              variant="labelMedium"
              maxFontSizeMultiplier={maxFontScale}
              style={isSorted && styles.sorted}
            >
              {title}
            </Muted>
            {isSorted && (
              <Icon
                name={sort.descending ? 'arrow-down' : 'arrow-up'}
                size={14}
                color={colors.primary}
              />
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    ...column,
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    borderBottomColor: colors.outline,
    borderBottomWidth: hairline,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET },
  figure: { flexDirection: 'row-reverse' },
  sorted: { color: colors.primary },
}));
