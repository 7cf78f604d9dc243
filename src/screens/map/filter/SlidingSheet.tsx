import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, radius } from '../../../theme';
import { useBackButton } from '../useBackButton';

const SNAP_POINTS = ['92%'];

interface SheetProps {
  label: string;
  open: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that can be dragged away. Its content exists only from opening until it has gone. */
export function SlidingSheet(props: SheetProps): ReactElement | null {
  const { open, onClose } = props;
  const [present, setPresent] = useState(false);
  if (open && !present) setPresent(true);
  useBackButton(open, onClose);

  function onGone(): void {
    if (open) onClose();
    setPresent(false);
  }

  if (!present) return null;
  return (
    <Portal>
      <SlidingPanel {...props} onClose={onGone} />
    </Portal>
  );
}

function SlidingPanel({ open, onClose, label, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (open) return sheet.current?.expand();
    Keyboard.dismiss();
    sheet.current?.close();
  }, [open]);

  return (
    <BottomSheet
      ref={sheet}
      snapPoints={SNAP_POINTS}
      topInset={top}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      // As one accessible element, the sheet would hide its controls from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onClose={onClose}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={!open}
        style={[styles.content, { paddingBottom: bottom }]}
      >
        {children}
      </View>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  content: { ...column, flex: 1 },
}));
