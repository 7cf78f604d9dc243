import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../../domain/format/format';
import { sortRows } from '../../../domain/query/sort';
import type { PlantList, PlantRef } from '../../../domain/saved/items';
import { locate, withoutPlant, withPlants } from '../../../domain/saved/plantRefs';
import { useDataset } from '../../services/dataset/useDataset';
import { useSavedActions, useSavedItem } from '../../services/saved/useSaved';
import type { ScreenProps } from '../shared/navigation/routes';
import { AddPlantsSheet } from '../shared/saved/AddPlantsSheet';
import { ItemGone, ItemHeading } from '../shared/saved/ItemPage';
import { MissingPlantRow, RemovablePlantRow } from '../shared/saved/RemovableRows';
import { useUndoable } from '../shared/saved/useUndoable';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen, Screen } from '../shared/ui/Screen';
import { ListSummary } from './ListSummary';

export function PlantListScreen({ route }: ScreenProps<'PlantList'>): ReactElement {
  const list = useSavedItem('list', route.params.listId);
  return list ? <ListPage list={list} /> : <ItemGone kind="list" />;
}

function ListPage({ list }: { list: PlantList }): ReactElement {
  const dataset = useDataset();
  const { changePlants } = useSavedActions();
  const undoable = useUndoable();
  const [isAdding, setIsAdding] = useState(false);
  const located = useMemo(() => {
    const { rows, missing } = locate(dataset, list.plants);
    return { missing, rows: sortRows(dataset, rows, { key: 'capacity', descending: true }) };
  }, [dataset, list.plants]);
  const entries = useMemo(() => [...located.missing, ...located.rows], [located]);

  const add = (plant: PlantRef): Promise<unknown> =>
    changePlants(list.id, (plants) => withPlants(dataset, plants, [plant]));
  const remove = (plant: PlantRef): Promise<unknown> =>
    changePlants(list.id, (plants) => withoutPlant(dataset, plants, plant));
  const removeWithUndo = (plant: PlantRef): void =>
    undoable(remove(plant), `Removed ${plant.name}`, () => add(plant));
  const startAdding = (): void => setIsAdding(true);

  return (
    <>
      {entries.length === 0 ? (
        <Screen>
          <ItemHeading item={list} />
          <EmptyState
            icon="playlist-plus"
            title="No plants in this list"
            text="Search for plants here, or save them from a plant’s profile or the map’s table."
            action={{ label: 'Add plants', onPress: startAdding }}
          />
        </Screen>
      ) : (
        <ListScreen
          data={entries}
          keyExtractor={(entry) => (typeof entry === 'number' ? `row ${entry}` : entry.id)}
          getItemType={(entry) => typeof entry}
          ListHeaderComponent={<ListSummary list={list} located={located} onAdd={startAdding} />}
          renderItem={({ item }) =>
            typeof item === 'number' ? (
              <RemovablePlantRow plant={dataset.plantAt(item)} onRemove={removeWithUndo} />
            ) : (
              <MissingPlantRow plant={item} onRemove={removeWithUndo} />
            )
          }
        />
      )}
      {isAdding && (
        <AddPlantsSheet
          chosen={list.plants}
          tally={`${formatCount(entries.length, 'plant')} in the list`}
          onAdd={add}
          onRemove={remove}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
