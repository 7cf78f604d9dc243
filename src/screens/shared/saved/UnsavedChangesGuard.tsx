import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** While it is mounted, leaving the screen needs confirmation. `text` says what would be lost. */
export function UnsavedChangesGuard({ text }: { text: string }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  // A screen further up the stack can remove this one, and a frozen screen could not ask.
  useEffect(() => navigation.setOptions({ freezeOnBlur: false }), [navigation]);

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        text={text}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
