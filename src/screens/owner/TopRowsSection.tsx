import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { formatNumber, formatPower } from '../../../domain/format/format';
import { sumOf } from '../../../domain/util/sum';
import { useAppTheme } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { BatchedList } from '../shared/ui/BatchedList';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Section } from '../shared/ui/Section';

const MAX_ROW_COUNT = 6;

interface TopRowsSectionProps<Item> {
  title: string;
  caption?: string;
  /** The largest first. */
  items: readonly Item[];
  getKey(item: Item): string;
  getCapacityMw(item: Item): number;
  renderRow(item: Item): ReactElement;
  /** Further rows at the end of the card. */
  children?: ReactNode;
}

/** The first rows of a long list, and one row for the sum of the rest, which opens them. */
export function TopRowsSection<Item>(props: TopRowsSectionProps<Item>): ReactElement | null {
  const { title, caption, items, getKey, getCapacityMw, renderRow, children } = props;
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (items.length === 0) return null;
  const topCount = items.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT;
  const otherItems = items.slice(topCount);
  return (
    <Section title={title} caption={caption}>
      <RowsCard>
        {items.slice(0, topCount).map((item) => (
          <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
        ))}
        {otherItems.length > 0 && (
          <ListRow
            title={`${formatNumber(otherItems.length)} more`}
            value={formatPower(sumOf(otherItems, getCapacityMw))}
            valueColor={colors.primary}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {children}
      </RowsCard>
      {isSheetOpen && (
        <Sheet title={`More ${title.toLowerCase()}`} tall onClose={() => setIsSheetOpen(false)}>
          <BatchedList
            data={otherItems}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
          />
        </Sheet>
      )}
    </Section>
  );
}
