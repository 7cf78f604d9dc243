import { formatCount } from '../../../../domain/format/format';
import type { SavedItem } from '../../../../domain/saved/items';
import { messageOf } from '../../../../domain/util/errors';
import { useSavedActions } from '../../../services/saved/useSaved';
import { useToast, useUndoToast } from '../navigation/Toast';

/** Moves an item to Recently deleted and offers Undo, or reports the failure. Never rejects. */
export function useDeleteItem(): (item: SavedItem, onDeleted?: () => void) => Promise<void> {
  const { deleteItem, recoverItem } = useSavedActions();
  const toast = useToast();
  const offerUndo = useUndoToast();

  return async ({ id, name }, onDeleted) => {
    try {
      await deleteItem(id);
    } catch (error) {
      return toast(messageOf(error));
    }
    onDeleted?.();
    offerUndo({
      groupKey: 'deletion',
      formatText: (count) => `Deleted ${count === 1 ? `“${name}”` : formatCount(count, 'item')}`,
      undo: () => recoverItem(id),
    });
  };
}
