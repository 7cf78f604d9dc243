import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedItem } from '../../../domain/saved/items';
import { useDataset } from '../../services/dataset/useDataset';
import { useSaved, useSavedActions } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ItemSheet } from '../shared/saved/ItemSheet';
import { NameForm } from '../shared/saved/NameForm';
import { SavedGate } from '../shared/saved/SavedGate';
import { UnreadableNotes } from '../shared/saved/UnreadableNotes';
import { ActionTile, ActionTiles } from '../shared/ui/ActionTiles';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen, Screen } from '../shared/ui/Screen';
import { Text } from '../shared/ui/Text';
import { ItemRow } from './ItemRow';
import { savedRows } from './savedRows';
import { SavedTools } from './SavedTools';

export function SavedScreen(): ReactElement {
  return (
    <SavedGate>
      <SavedItems />
    </SavedGate>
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
          <SavedTools />
        </Screen>
      ) : (
        <ListScreen
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          ListHeaderComponent={<View style={styles.inset}>{head}</View>}
          ListFooterComponent={
            <View style={styles.footer}>
              <SavedTools />
            </View>
          }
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
  head: { gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xl },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
