import type { SavedItem } from '../../../../domain/saved/items';
import { messageOf } from '../../../../domain/util/errors';
import { useSavedActions } from '../../../services/saved/useSaved';
import { useToast } from '../navigation/Toast';

type Undoable = <Result>(
  edit: Promise<Result>,
  doneText: string,
  undo: (result: Result) => Promise<unknown>,
) => void;

/** Says how an edit went, and offers to undo it if it was stored. */
export function useUndoable(): Undoable {
  const toast = useToast();
  return (edit, doneText, undo) => {
    edit.then(
      (result) => {
        // The toast holds the only copy of what was removed, so a failed undo is offered again.
        const offer = (text: string): void =>
          toast(text, {
            label: 'Undo',
            onPress: () => undo(result).catch((error: unknown) => offer(messageOf(error))),
          });
        offer(doneText);
      },
      (error: unknown) => toast(messageOf(error)),
    );
  };
}

export function useDeleteItem(): (item: SavedItem, onDeleted?: () => void) => void {
  const { remove, restore } = useSavedActions();
  const undoable = useUndoable();
  return ({ id, name }, onDeleted) => {
    const deletion = remove(id).then((item) => {
      onDeleted?.();
      return item;
    });
    undoable(deletion, `Deleted “${name}”`, restore);
  };
}
