import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, useAppTheme } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { Muted } from '../ui/Muted';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, text, confirmLabel, cancelLabel, onConfirm, onClose } = props;
  const { colors } = useAppTheme();

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Muted variant="bodyMedium">{text}</Muted>
        <Button mode="outlined" textColor={colors.error} onPress={confirmAndClose}>
          {confirmLabel}
        </Button>
        {/* Last, so that a double tap on the last row of a menu lands here. */}
        <Button mode="contained" onPress={() => onClose()}>
          {cancelLabel}
        </Button>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.lg, paddingTop: 0 } });
