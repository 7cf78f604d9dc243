import type { ReactElement } from 'react';
import { formatCount } from '../../../../domain/format/format';
import type { Unreadable } from '../../../../domain/saved/record';
import { useSaved } from '../../../services/saved/useSaved';
import { Note } from '../ui/Note';

const REASONS: Record<Unreadable, string> = {
  newer: 'can only be opened by a newer version of Wattglobe. Update the app.',
  damaged: 'could not be read. Restore a backup if you have one.',
  inaccessible: 'could not be read. Restart the app to try again.',
};

export function UnreadableNotes(): ReactElement[] {
  const unreadable = useSaved((state) => state.unreadable);
  return [...new Set(unreadable)].map((reason) => {
    const count = unreadable.filter((other) => other === reason).length;
    return (
      <Note key={reason} tone="caution">
        {formatCount(count, 'saved item')} {REASONS[reason]} Nothing has been changed or deleted.
      </Note>
    );
  });
}
