import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, type ReactNode } from 'react';

/** Shows `actions` in the screen's header while the caller is mounted. */
export function useHeaderActions(actions: ReactNode): void {
  const navigation = useNavigation();
  // New options render the whole navigator, but no screen. A transition keeps that out of the tap.
  useEffect(() => {
    startTransition(() => navigation.setOptions({ headerRight: () => actions }));
    return () => startTransition(() => navigation.setOptions({ headerRight: undefined }));
  }, [navigation, actions]);
}
