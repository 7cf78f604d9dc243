import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement, type RefAttributes } from 'react';
import { DeferredMount } from './DeferredMount';
import { ListCell } from './ListCell';

const ROWS_PER_BATCH = 3;
/** About as many rows as stay mounted on a phone, so later rows add little to a render. */
const MAX_BATCHED_ROWS = 15;
/** FlashList keeps a layout for each item, so it gets more than these only as scrolling nears them. */
const FIRST_PAGE_ROWS = 500;
/** How far beyond the viewport rows stay mounted, in points. A new sort renders them all again. */
const DRAW_DISTANCE = 200;

export type BatchedListProps<Item> = Omit<FlashListProps<Item>, 'onEndReached'> &
  RefAttributes<FlashListRef<Item>>;

/** A FlashList that gets its first rows a few per task. It would mount and measure all in one. */
export function BatchedList<Item>({ data, ...props }: BatchedListProps<Item>): ReactElement {
  const [rowLimit, setRowLimit] = useState(0);
  const rows = useMemo(() => data?.slice(0, rowLimit) ?? [], [data, rowLimit]);
  const isComplete = rows.length === (data?.length ?? 0);
  const nextLimit =
    rows.length < MAX_BATCHED_ROWS
      ? rows.length + ROWS_PER_BATCH
      : Math.max(rowLimit, FIRST_PAGE_ROWS);

  return (
    <>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // A new order or filter must not scroll to wherever the top row went.
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={ListCell}
        {...props}
        data={rows}
        ListEmptyComponent={isComplete ? props.ListEmptyComponent : null}
        ListFooterComponent={isComplete ? props.ListFooterComponent : null}
        onEndReachedThreshold={8}
        onEndReached={() => rows.length >= FIRST_PAGE_ROWS && setRowLimit(2 * rows.length)}
      />
      {/* React would merge an effect's update into the synchronous renders of FlashList's layout. */}
      {nextLimit !== rowLimit && (
        <DeferredMount key={nextLimit}>
          <Effect callback={() => setRowLimit(nextLimit)} />
        </DeferredMount>
      )}
    </>
  );
}

function Effect({ callback }: { callback(): void }): null {
  useEffect(() => callback(), [callback]);
  return null;
}
