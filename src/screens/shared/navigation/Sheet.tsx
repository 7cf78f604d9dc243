import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, radius, space } from '../../../theme';
import { IconButton } from '../ui/Button';
import { ScreenBoundary } from './ScreenBoundary';
import { useClearToastOnMount } from './Toast';

interface SheetProps {
  title: string;
  /** Fills the screen, as a list needs. Otherwise the sheet is as high as its content. */
  tall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal panel that stays above the keyboard. Render it to open it. Android's back button closes it. */
export function Sheet({ title, tall = false, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // A portal renders outside the screen, but its rows still lead on from there.
  const navigation = useContext(NavigationContext);
  useClearToastOnMount();
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Modal
              visible
              onDismiss={onClose}
              overlayAccessibilityLabel="Dismiss"
              style={styles.wrapper}
              contentContainerStyle={[styles.sheet, tall && styles.fill, { paddingBottom: bottom }]}
            >
              <View role="dialog" aria-label={title} style={tall ? styles.fill : styles.shrink}>
                <View style={styles.head}>
                  <Text variant="titleLarge" role="heading" aria-level={2} style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" onPress={() => onClose()} />
                </View>
                <ScreenBoundary>{children}</ScreenBoundary>
              </View>
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xl },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
}));
