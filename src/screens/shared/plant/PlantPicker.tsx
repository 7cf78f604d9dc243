import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Plant } from '../../../../domain/model/plant';
import { plantsOf } from '../../../../domain/saved/items';
import { searchIndexedPlants, type PlantMatch } from '../../../../domain/search/search';
import { useCompareSet } from '../../../services/compareSet';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSearchIndex } from '../../../services/dataset/useSearchIndex';
import { useRecentResults } from '../../../services/recentResults';
import { useSaved } from '../../../services/saved/useSaved';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { BatchedList } from '../ui/BatchedList';
import { EmptyState } from '../ui/EmptyState';
import type { ListRowProps } from '../ui/ListRow';
import { Muted } from '../ui/Muted';
import { SearchField } from '../ui/SearchField';
import { useScrollReset } from '../ui/useScrollReset';
import { PlantRow } from './PlantRow';
import { MAX_SEARCH_RESULTS, OmittedWordNote, OtherName, SearchFooter } from './SearchNotes';
import { useSubmitWhenIndexed } from './useSubmitWhenIndexed';

const MAX_SAVED_SUGGESTIONS = 8;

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
  const index = useSearchIndex();
  const { addRecent } = useRecentResults();
  const [text, setText] = useState('');
  const query = text.trim();
  const isBlank = query === '';
  const suggestions = useSuggestions();
  const listRef = useScrollReset<PlantMatch>(query);
  const response = useMemo(
    () => index && searchIndexedPlants(index, query, MAX_SEARCH_RESULTS),
    [index, query],
  );

  function choosePlant(plant: Plant): void {
    // Recording a suggestion would move its row under the finger.
    if (!isBlank) addRecent({ kind: 'plant', key: plant.id });
    rowFor(plant).onPress?.();
  }

  const chooseFirstResult = useSubmitWhenIndexed(index, query, () => {
    const firstResult = response?.results[0];
    if (firstResult) choosePlant(dataset.plantAt(firstResult.row));
  });

  return (
    <>
      <SearchField
        placeholder="Search plants by name"
        value={text}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={chooseFirstResult}
        style={styles.search}
      />
      {isBlank && suggestions.length > 0 && (
        <Muted variant="labelMedium" style={styles.heading}>
          Recent and saved plants
        </Muted>
      )}
      <OmittedWordNote response={response} />
      <BatchedList
        ref={listRef}
        data={isBlank ? suggestions : response?.results}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          isBlank ? (
            <EmptyState
              icon="magnify"
              title="Find a plant"
              text="Type its English or local name."
            />
          ) : null
        }
        ListFooterComponent={
          isBlank ? null : (
            <SearchFooter response={response} isComplete={index?.isComplete ?? false} />
          )
        }
        renderItem={({ item: { row, otherName } }) => {
          const plant = dataset.plantAt(row);
          return (
            <PlantRow
              plant={plant}
              testID="plant-choice"
              {...rowFor(plant)}
              onPress={() => choosePlant(plant)}
            >
              <OtherName name={otherName} />
            </PlantRow>
          );
        }}
      />
    </>
  );
}

function useSuggestions(): PlantMatch[] {
  const dataset = useDataset();
  const { refs } = useRecentResults();
  const compared = useCompareSet().plants;
  const items = useSaved((state) => state.items);
  // Taken once, since a row must not move when it is pressed.
  const [savedIds] = useState(() =>
    [...compared, ...items.flatMap(plantsOf)].slice(0, MAX_SAVED_SUGGESTIONS).map(({ id }) => id),
  );
  return useMemo(() => {
    const recentIds = refs.filter(({ kind }) => kind === 'plant').map(({ key }) => key);
    const rows = new Set(dataset.rowsOf([...recentIds, ...savedIds]));
    return [...rows].filter((row) => row !== undefined).map((row) => ({ row, otherName: null }));
  }, [dataset, refs, savedIds]);
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
