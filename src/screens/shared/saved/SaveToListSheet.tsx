import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../domain/format/format';
import type { SavedItem } from '../../../../domain/saved/items';
import { validateListSize } from '../../../../domain/saved/limits';
import { isAmong, refsAt, withPlants } from '../../../../domain/saved/plantRefs';
import { messageOf } from '../../../../domain/util/errors';
import { useDataset } from '../../../services/dataset/useDataset';
import { useSaved, useSavedActions, useSavedItems } from '../../../services/saved/useSaved';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { useToast } from '../navigation/Toast';
import { useGoTo } from '../navigation/useGoTo';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Note } from '../ui/Note';
import { NameForm } from './NameForm';

interface SaveToListSheetProps {
  rows: readonly number[];
  /** Offered as the name of a new list. */
  suggestedName?: string;
  onClose(): void;
}

/** Adds plants to one of the user's lists, or to a new one. Render it to open it. */
export function SaveToListSheet(props: SaveToListSheetProps): ReactElement {
  const problem = validateListSize(props.rows.length);
  if (problem === null) return <ListChoice {...props} />;
  return (
    <Sheet title="Too many plants for a list" onClose={props.onClose}>
      <View style={styles.note}>
        <Note tone="error">{problem} Narrow the filter, or export a CSV instead.</Note>
      </View>
    </Sheet>
  );
}

function ListChoice({ rows, suggestedName, onClose }: SaveToListSheetProps): ReactElement | null {
  const dataset = useDataset();
  const goTo = useGoTo();
  const toast = useToast();
  const saved = useSavedActions();
  const lists = useSavedItems('list');
  const isOpening = useSaved(({ status }) => status === 'opening');
  const [wantsNew, setWantsNew] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const plants = useMemo(() => refsAt(dataset, rows), [dataset, rows]);

  function finish({ id, name }: SavedItem): void {
    onClose();
    toast(`Saved to “${name}”`, {
      label: 'Open',
      onPress: () => goTo.screen('PlantList', { listId: id }),
    });
  }

  function addTo(listId: string): void {
    saved
      .changePlants(listId, (present) => withPlants(dataset, present, plants))
      .then(finish, (error: unknown) => setFailure(messageOf(error)));
  }

  if (isOpening) return null;
  const subject = plants.length === 1 ? 'Save' : `Save ${formatCount(plants.length, 'plant')}`;

  if (wantsNew || lists.length === 0) {
    return (
      <Sheet title={`${subject} to a new list`} onClose={onClose}>
        <NameForm
          suggestion={suggestedName}
          submitLabel="Create list"
          onSubmit={(name) => saved.create(name, { kind: 'list', plants }).then(finish)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={`${subject} to a list`} onClose={onClose}>
      {failure !== null && (
        <View style={styles.note}>
          <Note tone="error">{failure}</Note>
        </View>
      )}
      <ScrollView contentContainerStyle={styles.lists}>
        <ListRow
          title="New list"
          leading={<IconTile icon="plus" tone="accent" />}
          onPress={() => setWantsNew(true)}
        />
        {lists.map((list) => {
          const isThere = plants.every(isAmong(dataset, list.plants));
          const size = formatCount(list.plants.length, 'plant');
          return (
            <ListRow
              key={list.id}
              title={list.name}
              subtitle={isThere ? `Already in this list · ${size}` : size}
              leading={<IconTile icon={isThere ? 'check' : 'format-list-bulleted'} />}
              onPress={() => addTo(list.id)}
            />
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  lists: { paddingBottom: space.sm },
});
