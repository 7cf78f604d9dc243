import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';

interface KeyboardRoom {
  form: RefObject<BottomSheetScrollViewMethods | null>;
  /** The room to leave at the end of the form. */
  keyboardHeight: number;
  onFieldFocus(y: number): void;
  /** To call once the form has grown by that room. */
  revealField(): void;
}

/** Scrolls the field being typed in to the top of a sheet that is too tall to rise any further. */
export function useKeyboardRoom(): KeyboardRoom {
  const form = useRef<BottomSheetScrollViewMethods>(null);
  const fieldY = useRef<number | null>(null);
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => {
        fieldY.current = null;
        setKeyboardHeight(0);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  function revealField(): void {
    if (keyboardHeight > 0 && fieldY.current !== null)
      form.current?.scrollTo({ y: fieldY.current });
  }

  function onFieldFocus(y: number): void {
    fieldY.current = y;
    revealField();
  }

  return { form, keyboardHeight, onFieldFocus, revealField };
}
