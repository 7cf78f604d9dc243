import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedItem } from '../../../../domain/saved/items';
import { useSavedActions } from '../../../services/saved/useSaved';
import { space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NameForm } from './NameForm';
import { useDeleteItem } from './useDeleteItem';

/** Opens an `ItemSheet`. */
export function ItemButton({ item, onPress }: { item: SavedItem; onPress(): void }): ReactElement {
  return (
    <IconButton
      icon="dots-horizontal"
      label={`Rename or delete ${item.name}`}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

interface ItemSheetProps {
  item: SavedItem;
  onDeleted?(): void;
  onClose(): void;
}

/** Renames or deletes a saved item. */
export function ItemSheet({ item, onDeleted, onClose }: ItemSheetProps): ReactElement {
  const { rename } = useSavedActions();
  const deleteItem = useDeleteItem();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Sheet title={isRenaming ? `Rename ${item.kind}` : item.name} onClose={onClose}>
      {isRenaming ? (
        <NameForm
          suggestion={item.name}
          submitLabel="Save name"
          onSubmit={(name) => rename(item.id, name).then(onClose)}
        />
      ) : (
        <View style={styles.choices}>
          <ListRow
            title="Rename"
            leading={<IconTile icon="pencil-outline" />}
            onPress={() => setIsRenaming(true)}
          />
          <ListRow
            title="Delete"
            leading={<IconTile icon="trash-can-outline" tone="error" />}
            onPress={() => {
              onClose();
              void deleteItem(item, onDeleted);
            }}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.xs },
  choices: { paddingBottom: space.sm },
});
