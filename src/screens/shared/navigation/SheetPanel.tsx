import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, HEADER_HEIGHT, makeStyles, radius, space, TOUCH_TARGET } from '../../../theme';
import { IconButton } from '../ui/Button';
import { useKeyboardHeight } from '../ui/FormScrollView';
import { Text } from '../ui/Text';
import { useSheetLayer } from './SheetHost';

/** The library's `animatedIndex` runs from this value to 0, where the sheet is fully open. */
export const CLOSED_INDEX = -1;

/** The default spring runs longer when frames are dropped, and reports its end late. */
const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

const MIN_HEADER_HEIGHT = TOUCH_TARGET + space.lg;

interface SheetPanelProps {
  sheetRef: Ref<BottomSheet>;
  animatedIndex: SharedValue<number>;
  title: string;
  tall: boolean;
  action: ReactNode;
  /** The user has asked to close the sheet. */
  onDismiss(): void;
  /** The sheet has left the screen. */
  onClosed(): void;
  children: ReactNode;
}

/** The library takes its drag handle as a component type, which remounts unless it is constant. */
const HeaderContext = createContext<ReactNode>(null);

function Handle(): ReactNode {
  return useContext(HeaderContext);
}

/** The part of a `Sheet` that renders in the portal. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { sheetRef, animatedIndex, title, tall, action, onDismiss, onClosed, children } = props;
  const styles = useStyles();
  const { isCovered } = useSheetLayer();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(MIN_HEADER_HEIGHT);
  // The gap leaves room for a toast.
  const topInset = insets.top + HEADER_HEIGHT;
  const maxHeight = useSafeAreaFrame().height - topInset - headerHeight;
  // The library reacts only to the keyboard of its own text input, so this padding is the only offset.
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  const header = (
    <View
      style={styles.header}
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      <View style={styles.grabber} />
      <Text
        variant="titleLarge"
        role="heading"
        aria-level={2}
        numberOfLines={3}
        style={styles.fill}
      >
        {title}
      </Text>
      {action}
      <IconButton icon="close" label="Close" onPress={onDismiss} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      style={styles.fill}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable tabIndex={-1} style={styles.backdrop} onPress={onDismiss} />
      </Animated.View>
      <HeaderContext value={header}>
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          topInset={topInset}
          animationConfigs={ANIMATION}
          enablePanDownToClose
          // Only the header drags, so the content can use plain scroll views and lists.
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          // As one accessible element, the sheet would hide its controls from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
          onClose={onClosed}
        >
          <BottomSheetView>
            <View
              style={[styles.content, { maxHeight, paddingBottom }, tall && { height: maxHeight }]}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_HEADER_HEIGHT,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  content: { ...column },
}));
