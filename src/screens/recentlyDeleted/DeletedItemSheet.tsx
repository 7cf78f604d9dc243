import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedItem } from '../../../domain/saved/items';
import { messageOf } from '../../../domain/util/errors';
import { useSavedActions } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { useToast } from '../shared/navigation/Toast';
import { ConfirmSheet } from '../shared/saved/ConfirmSheet';
import { IconTile } from '../shared/ui/IconTile';
import { ListRow } from '../shared/ui/ListRow';

interface DeletedItemSheetProps {
  item: SavedItem;
  onClose(): void;
}

/** Recovers a deleted item, or purges it after confirmation. */
export function DeletedItemSheet({ item, onClose }: DeletedItemSheetProps): ReactElement {
  const { recoverItem, purgeItem } = useSavedActions();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function reportEdit(edit: Promise<void>, successText: string): void {
    edit.then(
      () => toast(successText),
      (error: unknown) => toast(messageOf(error)),
    );
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title="Delete permanently?"
        text={`“${item.name}” cannot be recovered afterwards.`}
        confirmLabel="Delete"
        cancelLabel="Keep"
        onConfirm={() => reportEdit(purgeItem(item.id), `Permanently deleted “${item.name}”`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={item.name} onClose={onClose}>
      <View style={styles.choices}>
        <ListRow
          title="Recover"
          leading={<IconTile icon="restore" tone="accent" />}
          onPress={() => {
            onClose();
            reportEdit(recoverItem(item.id), `Recovered “${item.name}”`);
          }}
        />
        <ListRow
          title="Delete permanently"
          leading={<IconTile icon="delete-forever-outline" tone="error" />}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: space.sm } });
