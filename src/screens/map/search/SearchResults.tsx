import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveRefs } from '../../../../domain/search/recent';
import { searchAll, type SearchResult } from '../../../../domain/search/search';
import { useSearchIndex } from '../../../services/dataset/useSearchIndex';
import { useRecentResults } from '../../../services/recentResults';
import { space } from '../../../theme';
import { MAX_SEARCH_RESULTS, OmittedWordNote, SearchFooter } from '../../shared/plant/SearchNotes';
import { useSubmitWhenIndexed } from '../../shared/plant/useSubmitWhenIndexed';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Muted } from '../../shared/ui/Muted';
import { ListScreen } from '../../shared/ui/Screen';
import { useScrollReset } from '../../shared/ui/useScrollReset';
import { ResultRow } from './ResultRow';
import { useOpenResult } from './useOpenResult';

export interface SearchResultsHandle {
  openFirstResult(): void;
}

interface SearchResultsProps {
  query: string;
  ref: Ref<SearchResultsHandle>;
  onChoosePlant(row: number): void;
}

/** The results for `query` or, while it is empty, the results that were opened last. */
export function SearchResults({ query, ref, onChoosePlant }: SearchResultsProps): ReactElement {
  const index = useSearchIndex();
  const { refs, clearRecent } = useRecentResults();
  const openResult = useOpenResult(onChoosePlant);
  const listRef = useScrollReset<SearchResult>(query);
  const isBlank = query === '';
  const response = useMemo(
    () => index && searchAll(index, query, MAX_SEARCH_RESULTS),
    [index, query],
  );
  const recentResults = useMemo(
    () => (index && isBlank ? resolveRefs(index, refs) : []),
    [index, isBlank, refs],
  );
  const openFirstResult = useSubmitWhenIndexed(index, query, () => {
    if (response?.results[0]) openResult(response.results[0]);
  });
  useImperativeHandle(ref, () => ({ openFirstResult }));

  const hasRecent = index ? recentResults.length > 0 : refs.length > 0;
  return (
    <ListScreen
      ref={listRef}
      testID="search-results"
      data={isBlank ? recentResults : response?.results}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <ResultRow result={item} isRecent={isBlank} onPress={() => openResult(item)} />
      )}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {isBlank && hasRecent && <RecentHeading onClear={clearRecent} />}
          <OmittedWordNote response={response} />
        </View>
      }
      ListFooterComponent={
        <>
          {isBlank && !hasRecent && <Introduction />}
          {!isBlank && <SearchFooter response={response} isComplete={index?.isComplete ?? false} />}
        </>
      }
    />
  );
}

function RecentHeading({ onClear }: { onClear(): void }): ReactElement {
  return (
    <View style={styles.heading}>
      <Muted variant="labelMedium" role="heading" aria-level={2}>
        Recent
      </Muted>
      <Button aria-label="Clear recent results" onPress={() => onClear()}>
        Clear
      </Button>
    </View>
  );
}

function Introduction(): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title="Search the whole world"
      text="Find a plant, company, country or region, or try “coal Poland” or “nuclear under construction”."
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
});
