import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Lets Android's back button close something while it is open. The last to open closes first. */
export function useBackButton(isOpen: boolean, close: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(close);

  useEffect(() => {
    if (!isOpen || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isFocused]);
}
