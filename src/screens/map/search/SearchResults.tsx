import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSearchIndexing } from '../../../services/dataset/useSearchIndexing';
import { space } from '../../../theme';
import { useGoTo } from '../../shared/navigation/useGoTo';
import { PlantRow } from '../../shared/plant/PlantRow';
import { IconButton } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { Muted } from '../../shared/ui/Muted';
import { ListScreen } from '../../shared/ui/Screen';
import { useScrollReset } from '../../shared/ui/useScrollReset';
import { resultsFor, type Result } from './results';

interface SearchResultsProps {
  query: string;
  onChoosePlant(row: number): void;
}

export function SearchResults({ query, onChoosePlant }: SearchResultsProps): ReactElement {
  const dataset = useDataset();
  const goTo = useGoTo();
  const results = useMemo(() => resultsFor(dataset, query), [dataset, query]);
  const listRef = useScrollReset<Result>(results);
  useSearchIndexing();

  function renderResult({ item }: { item: Result }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <Muted variant="labelMedium" role="heading" aria-level={2} style={styles.heading}>
            {item.title}
          </Muted>
        );
      case 'plant':
        return (
          <PlantRow
            plant={dataset.plantAt(item.row)}
            onPress={choosing(() => onChoosePlant(item.row))}
          >
            {item.otherName !== null && (
              <Muted numberOfLines={1}>Also called {item.otherName}</Muted>
            )}
          </PlantRow>
        );
      case 'owner':
        return (
          <ListRow
            testID="owner-result"
            leading={<IconTile icon="domain" />}
            title={item.name}
            onPress={choosing(() => goTo.owner(item.name))}
          />
        );
      case 'country': {
        const { code, name, continent } = item.country;
        return (
          <ListRow
            testID="country-result"
            leading={<IconTile icon="flag-outline" />}
            title={name}
            subtitle={continent}
            onPress={choosing(() => goTo.country(code))}
            trailing={
              <IconButton
                icon="map-outline"
                label={`Show ${name} on the map`}
                style={styles.trailing}
                onPress={choosing(() => goTo.filterOnMap({ countryCodes: [code] }))}
              />
            }
          />
        );
      }
    }
  }

  return (
    <ListScreen
      ref={listRef}
      testID="search-results"
      data={results}
      getItemType={({ kind }) => kind}
      renderItem={renderResult}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<NoResults query={query} />}
    />
  );
}

const choosing = (go: () => void) => (): void => {
  Keyboard.dismiss();
  go();
};

function NoResults({ query }: { query: string }): ReactElement {
  return query === '' ? (
    <EmptyState
      icon="magnify"
      title="Search the whole world"
      text="Find a plant by its English or local name, a company that owns plants, or a country."
    />
  ) : (
    <EmptyState
      icon="magnify-close"
      title="Nothing found"
      text="Check the spelling, or try fewer words."
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
  trailing: { marginRight: space.sm },
});
