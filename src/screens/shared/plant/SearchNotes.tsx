import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SearchResponse } from '../../../../domain/search/search';
import { space, useAppTheme } from '../../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Muted } from '../ui/Muted';

export const MAX_SEARCH_RESULTS = 50;

interface SearchNoteProps {
  /** Null while nothing is indexed. */
  response: SearchResponse<unknown> | null;
}

/** Stands above results that match only part of the query. */
export function OmittedWordNote({ response }: SearchNoteProps): ReactElement | null {
  if (!response?.omittedWord) return null;
  return <Muted style={styles.omission}>Results without “{response.omittedWord}”</Muted>;
}

/** Ends a list of results: it says that more are coming, that more exist, or that none do. */
export function SearchFooter({
  response,
  isComplete,
}: SearchNoteProps & { isComplete: boolean }): ReactElement | null {
  if (!response || !isComplete) return <SearchProgress />;
  if (response.results.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title="Nothing found"
        text="Check the spelling, or try fewer words."
      />
    );
  }
  if (!response.hasMore) return null;
  return (
    <View style={styles.footer}>
      <Muted style={styles.centered}>There are more matches. Add a country or a fuel.</Muted>
    </View>
  );
}

export function SearchProgress(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.footer}>
      <ActivityIndicator color={colors.primary} />
      <Muted>Searching…</Muted>
    </View>
  );
}

export function OtherName({ name }: { name: string | null }): ReactElement | null {
  return name === null ? null : <Muted numberOfLines={1}>Also called {name}</Muted>;
}

const styles = StyleSheet.create({
  omission: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  centered: { flexShrink: 1, textAlign: 'center' },
});
