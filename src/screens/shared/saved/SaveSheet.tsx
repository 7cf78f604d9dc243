import type { ReactElement } from 'react';
import type { Content, SavedItem } from '../../../../domain/saved/items';
import { useSavedActions } from '../../../services/saved/useSaved';
import { Sheet } from '../navigation/Sheet';
import { useToast } from '../navigation/Toast';
import { useGoTo } from '../navigation/useGoTo';
import { NameForm } from './NameForm';

interface SaveSheetProps {
  content: Content;
  suggestedName: string;
  onSaved?(item: SavedItem): void;
  onClose(): void;
}

/** Names what is on screen and saves it as a new item. */
export function SaveSheet(props: SaveSheetProps): ReactElement {
  const { content, suggestedName, onSaved, onClose } = props;
  const { create } = useSavedActions();
  const goTo = useGoTo();
  const toast = useToast();

  async function save(name: string): Promise<void> {
    const item = await create(name, content);
    onClose();
    onSaved?.(item);
    toast(`Saved “${item.name}”`, { label: 'View', onPress: () => goTo.tab('Saved') });
  }

  return (
    <Sheet title={`Save this ${content.kind}`} onClose={onClose}>
      <NameForm suggestion={suggestedName} submitLabel={`Save ${content.kind}`} onSubmit={save} />
    </Sheet>
  );
}
