import type { ReactElement } from 'react';
import { useGridPins } from '../../services/grid/useGridPins';
import { useAppTheme } from '../../theme';
import { useToast } from '../shared/navigation/Toast';
import { IconButton } from '../shared/ui/Button';

export function PinButton({ gridId }: { gridId: string }): ReactElement {
  const { pinnedIds, setPinned } = useGridPins();
  const { colors } = useAppTheme();
  const showToast = useToast();
  const isPinned = pinnedIds.includes(gridId);

  async function togglePin(): Promise<void> {
    const isStored = await setPinned(gridId, !isPinned);
    if (isStored) showToast(isPinned ? 'Unpinned' : 'Pinned to the top of Live Grid');
    else showToast('Not saved. Check that this device has free space, then try again.');
  }

  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={isPinned ? 'Unpin this grid' : 'Pin this grid'}
      iconColor={isPinned ? colors.primary : undefined}
      onPress={togglePin}
    />
  );
}
