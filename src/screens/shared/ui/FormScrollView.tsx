import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

/** The space kept under the focused field, for its error message and a sheet's footer. */
const FIELD_CLEARANCE = 128;

/** A scroll view that keeps its focused text field above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Measured from the bottom of the window. 0 while the keyboard is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
