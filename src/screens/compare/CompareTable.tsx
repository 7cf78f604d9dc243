import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Plant } from '../../../domain/model/plant';
import { comparePlants } from '../../../domain/saved/compare';
import type { PlantRef } from '../../../domain/saved/items';
import { useCurrentYear } from '../../services/clock';
import { hairline, makeStyles, radius, space } from '../../theme';
import { StickyHeaderScreen } from '../shared/ui/Screen';
import { ColumnDetails, ColumnHeadings } from './ColumnHeadings';
import { MeasureRow } from './MeasureRow';

/** Four of these fit a 320-point screen. With large text they grow, and the table scrolls sideways. */
const MIN_COLUMN_WIDTH = 68;
/** What "22,500 MW" or a long word needs. */
const ROOMY_COLUMN_WIDTH = 110;

/** The index of the headings among the children of `Screen`. */
const STICKY_INDEXES = [1];

interface CompareTableProps {
  /** Goes above the table and scrolls away. */
  header: ReactNode;
  plants: Plant[];
  onRemove(plant: PlantRef): void;
}

/** A page with a column for each plant, whose headings stay in view. */
export function CompareTable({ header, plants, onRemove }: CompareTableProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const headingsRef = useRef<ScrollView>(null);
  const contentStyle = [styles.content, { minWidth: plants.length * MIN_COLUMN_WIDTH * fontScale }];
  const isNarrow = width - 2 * space.lg < plants.length * ROOMY_COLUMN_WIDTH * fontScale;
  const rows = comparePlants(plants, useCurrentYear());

  return (
    <StickyHeaderScreen stickyHeaderIndices={STICKY_INDEXES}>
      <View style={styles.header}>{header}</View>
      <View style={styles.backdrop}>
        {/* Only a direct child of the page can stick, so the headings mirror the body's offset. */}
        <ScrollView
          ref={headingsRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          style={[styles.card, styles.headings]}
          contentContainerStyle={contentStyle}
        >
          <ColumnHeadings plants={plants} isNarrow={isNarrow} onRemove={onRemove} />
        </ScrollView>
      </View>
      <ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          headingsRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
        }
        style={[styles.card, styles.body]}
        contentContainerStyle={contentStyle}
      >
        <ColumnDetails plants={plants} />
        {rows.map((row) => (
          <MeasureRow key={row.label} row={row} plants={plants} isNarrow={isNarrow} />
        ))}
      </ScrollView>
    </StickyHeaderScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { marginBottom: -space.md },
  backdrop: { backgroundColor: colors.background },
  card: {
    flexGrow: 0,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: hairline,
  },
  headings: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  body: {
    // Cancels the gap of `Screen`, which joins the two halves of the card.
    marginTop: -space.xl,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  content: { width: '100%', flexDirection: 'column' },
}));
