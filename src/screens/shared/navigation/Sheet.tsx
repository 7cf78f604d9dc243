import type BottomSheet from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { DeferredMount } from '../ui/DeferredMount';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useMarkTransition } from './DoubleTapGuard';
import { ScreenBoundary } from './ScreenBoundary';
import { CLOSED_INDEX, SheetPanel } from './SheetPanel';
import { useSheetToastPlacement } from './Toast';

interface SheetProps {
  title: string;
  /** Fills the screen, as a list needs. Otherwise the sheet is as high as its content. */
  tall?: boolean;
  /** A control beside the Close button. */
  action?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal panel that stays above the keyboard. Render it to open it. It calls `onClose` for its
 * Close button, its backdrop, a drag on its header, Android's Back, and navigation to another screen.
 */
export function Sheet({
  title,
  tall = false,
  action,
  onClose,
  children,
}: SheetProps): ReactElement {
  // A portal renders outside the screen, but its rows still navigate from there.
  const navigation = useContext(NavigationContext);
  const markTransition = useMarkTransition();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [closeCount, setCloseCount] = useState(0);
  useSheetToastPlacement();
  useAnnouncement(title);

  function dismissSheet(): void {
    // The library reports no close for a sheet that is already off the screen.
    if (animatedIndex.get() === CLOSED_INDEX) onClose();
    else sheetRef.current?.forceClose();
  }

  function handleClosed(): void {
    onClose();
    setCloseCount(closeCount + 1);
  }

  // A parent can decline to close, such as to ask about typed text. The sheet then slides back.
  useEffect(() => {
    if (closeCount > 0) sheetRef.current?.expand();
  }, [closeCount]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    markTransition();
    return markTransition;
  }, [markTransition]);

  const handleBackPress = useEffectEvent(dismissSheet);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const handleBlur = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <DeferredMount>
          <SheetPanel
            sheetRef={sheetRef}
            animatedIndex={animatedIndex}
            title={title}
            tall={tall}
            action={action}
            onDismiss={dismissSheet}
            onClosed={handleClosed}
          >
            <ScreenBoundary>
              {/* Any other sheet needs its content's height before it can slide in. */}
              {tall ? <DeferredMount>{children}</DeferredMount> : children}
            </ScreenBoundary>
          </SheetPanel>
        </DeferredMount>
      </NavigationContext>
    </Portal>
  );
}
