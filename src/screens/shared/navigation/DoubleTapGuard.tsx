import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

/** The longest time and distance between the starts of the two touches of a double tap. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_SLOP = 32;

interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

const MarkTransitionContext = createContext(() => {});

/** Returns a function to call when other controls have replaced those under the user's finger. */
export function useMarkTransition(): () => void {
  return useContext(MarkTransitionContext);
}

/** Discards the second touch of a double tap whose first one caused a transition. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const lastTouchRef = useRef<Touch | null>(null);
  const hasTransitionedRef = useRef(false);
  const [shieldPosition, setShieldPosition] = useState<ViewStyle | null>(null);

  const markTransition = useCallback(() => {
    const touch = lastTouchRef.current;
    if (!touch || hasTransitionedRef.current) return;
    hasTransitionedRef.current = true;
    setShieldPosition({ top: touch.pageY - DOUBLE_TAP_SLOP });
  }, []);

  useEffect(() => {
    if (!shieldPosition) return;
    const timer = setTimeout(() => setShieldPosition(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shieldPosition]);

  // A touch that is queued while the next screen renders is hit-tested before the shield mounts.
  function shouldCaptureTouch({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, timestamp } = nativeEvent;
    const touch = { pageX, pageY, timestamp };
    const lastTouch = lastTouchRef.current;
    if (hasTransitionedRef.current && lastTouch && isDoubleTap(lastTouch, touch)) return true;
    lastTouchRef.current = touch;
    hasTransitionedRef.current = false;
    return false;
  }

  return (
    <View
      style={styles.root}
      testID="app-root"
      onStartShouldSetResponderCapture={shouldCaptureTouch}
    >
      <MarkTransitionContext value={markTransition}>{children}</MarkTransitionContext>
      {/* Text fields, gestures and the map handle touches natively, outside the responder system. */}
      {shieldPosition && <View collapsable={false} style={[styles.shield, shieldPosition]} />}
    </View>
  );
}

function isDoubleTap(first: Touch, second: Touch): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.timestamp - first.timestamp <= DOUBLE_TAP_MS && distance <= DOUBLE_TAP_SLOP;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  shield: { position: 'absolute', left: 0, right: 0, height: 2 * DOUBLE_TAP_SLOP },
});
