import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Plant } from '../../../../domain/model/plant';
import { plantsOf } from '../../../../domain/saved/items';
import { locate } from '../../../../domain/saved/plantRefs';
import { searchPlants, type PlantMatch } from '../../../../domain/search/search';
import { useCompareSet } from '../../../services/compareSet';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSearchIndexing } from '../../../services/dataset/useSearchIndexing';
import { useSaved } from '../../../services/saved/useSaved';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { EmptyState } from '../ui/EmptyState';
import type { ListRowProps } from '../ui/ListRow';
import { Muted } from '../ui/Muted';
import { SearchField } from '../ui/SearchField';
import { useScrollReset } from '../ui/useScrollReset';
import { PlantRow } from './PlantRow';

const MAX_MATCHES = 50;
const MAX_SUGGESTIONS = 8;

interface PlantPickerProps {
  title: string;
  /** What pressing a plant does, and anything else that its row shows. */
  rowFor(plant: Plant): Partial<ListRowProps>;
  footer?: ReactNode;
  onClose(): void;
}

/** A sheet for finding plants by name. */
export function PlantPicker({ title, rowFor, footer, onClose }: PlantPickerProps): ReactElement {
  return (
    <Sheet title={title} tall onClose={onClose}>
      <PlantSearch rowFor={rowFor} />
      {footer}
    </Sheet>
  );
}

// The query is held inside the sheet: text that passes through a portal arrives late and moves the caret.
function PlantSearch({ rowFor }: Pick<PlantPickerProps, 'rowFor'>): ReactElement {
  const dataset = useDataset();
  const [text, setText] = useState('');
  const query = text.trim();
  const suggestions = useSuggestions();
  const listRef = useScrollReset<PlantMatch>(query);
  useSearchIndexing();
  const matches = useMemo(
    () => (query === '' ? suggestions : searchPlants(dataset, query, MAX_MATCHES)),
    [dataset, query, suggestions],
  );

  return (
    <>
      <SearchField
        placeholder="Search plants by name"
        value={text}
        autoFocus
        onChangeText={setText}
        style={styles.search}
      />
      {query === '' && matches.length > 0 && (
        <Muted variant="labelMedium" style={styles.heading}>
          Plants you compared or saved
        </Muted>
      )}
      <FlashList
        ref={listRef}
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          query === '' ? (
            <EmptyState
              icon="magnify"
              title="Find a plant"
              text="Type its English or local name."
            />
          ) : (
            <EmptyState
              icon="magnify-close"
              title="No such plant"
              text="Check the spelling, or try fewer words."
            />
          )
        }
        renderItem={({ item: { row, otherName } }) => {
          const plant = dataset.plantAt(row);
          return (
            <PlantRow plant={plant} testID="plant-choice" {...rowFor(plant)}>
              {otherName !== null && <Muted numberOfLines={1}>Also called {otherName}</Muted>}
            </PlantRow>
          );
        }}
      />
    </>
  );
}

function useSuggestions(): PlantMatch[] {
  const dataset = useDataset();
  const compared = useCompareSet().plants;
  const items = useSaved((state) => state.items);
  // Taken once, since a row must not move when it is pressed.
  const [plants] = useState(() =>
    [...compared, ...items.flatMap(plantsOf)].slice(0, MAX_SUGGESTIONS),
  );
  return useMemo(
    () => locate(dataset, plants).rows.map((row) => ({ row, otherName: null })),
    [dataset, plants],
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
