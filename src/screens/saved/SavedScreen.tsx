import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import type { SavedItem } from '../../../domain/saved/items';
import { useDataset } from '../../services/dataset/useDataset';
import { useSaved, useSavedActions } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ItemSheet } from '../shared/saved/ItemSheet';
import { NameForm } from '../shared/saved/NameForm';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen, Screen } from '../shared/ui/Screen';
import { ItemRow } from './ItemRow';
import { savedRows } from './savedRows';
import { UnreadableNotes } from './UnreadableNotes';

export function SavedScreen(): ReactElement {
  const status = useSaved((state) => state.status);
  const { open } = useSavedActions();

  if (status === 'open') return <SavedItems />;
  if (status === 'opening') {
    return <ActivityIndicator aria-label="Opening saved items" style={styles.fill} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Saved items could not be read"
        text="Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: open }}
      />
    </Screen>
  );
}

function SavedItems(): ReactElement {
  const dataset = useDataset();
  const goTo = useGoTo();
  const { create } = useSavedActions();
  const items = useSaved((state) => state.items);
  const rows = useMemo(() => savedRows(dataset, items), [dataset, items]);
  const [chosen, setChosen] = useState<SavedItem | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  async function createList(name: string): Promise<void> {
    const { id } = await create(name, { kind: 'list', plants: [] });
    setIsCreating(false);
    goTo.screen('PlantList', { listId: id });
  }

  const head = (
    <View style={styles.head}>
      <ActionTiles>
        <ActionTile icon="playlist-plus" label="New list" onPress={() => setIsCreating(true)} />
        <ActionTile icon="scale-balance" label="Compare" onPress={() => goTo.screen('Compare')} />
        <ActionTile
          icon="calculator-variant-outline"
          label="Calculator"
          onPress={() => goTo.screen('Calculator')}
        />
      </ActionTiles>
      <UnreadableNotes />
    </View>
  );

  return (
    <>
      {rows.length === 0 ? (
        <Screen>
          {head}
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            text="Lists, comparisons and calculations that you save appear here, and stay on this device."
            action={{ label: 'Explore the map', onPress: () => goTo.tab('Map') }}
          />
        </Screen>
      ) : (
        <ListScreen
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          ListHeaderComponent={<View style={styles.inset}>{head}</View>}
          renderItem={({ item: row }) =>
            row.type === 'heading' ? (
              <Text variant="titleLarge" role="heading" aria-level={2} style={styles.heading}>
                {row.key}
              </Text>
            ) : (
              <ItemRow item={row.item} located={row.located} onMore={() => setChosen(row.item)} />
            )
          }
        />
      )}
      {chosen && <ItemSheet item={chosen} onClose={() => setChosen(null)} />}
      {isCreating && (
        <Sheet title="New list" onClose={() => setIsCreating(false)}>
          <NameForm submitLabel="Create list" onSubmit={createList} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
