import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../../domain/format/format';
import { sortRows } from '../../../domain/query/sort';
import type { PlantList } from '../../../domain/saved/items';
import { locate } from '../../../domain/saved/plantRefs';
import { useDataset } from '../../services/dataset/useDataset';
import { useSavedActions, useSavedItem } from '../../services/saved/useSaved';
import type { ScreenProps } from '../shared/navigation/routes';
import { AddPlantsSheet } from '../shared/saved/AddPlantsSheet';
import { ItemGone, ItemHeading } from '../shared/saved/ItemPage';
import { MissingPlantRow, RemovablePlantRow, RemoveButton } from '../shared/saved/RemovableRows';
import { usePlantRemoval, type EditablePlants } from '../shared/saved/usePlantRemoval';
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
  const [isAdding, setIsAdding] = useState(false);
  const located = useMemo(() => {
    const { rows, missing } = locate(dataset, list.plants);
    return { missing, rows: sortRows(dataset, rows, { key: 'capacity', descending: true }) };
  }, [dataset, list.plants]);
  const entries = useMemo(() => [...located.missing, ...located.rows], [located]);

  const editable: EditablePlants = {
    plants: list.plants,
    changePlants: (change) => changePlants(list.id, change),
  };
  const removePlant = usePlantRemoval(editable);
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
              <RemovablePlantRow plant={dataset.plantAt(item)} onRemove={removePlant} />
            ) : (
              <MissingPlantRow
                plant={item}
                trailing={<RemoveButton plant={item} onRemove={removePlant} />}
              />
            )
          }
        />
      )}
      {isAdding && (
        <AddPlantsSheet
          {...editable}
          tally={`${formatCount(entries.length, 'plant')} in the list`}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
