import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { Sheet } from '../../shared/navigation/Sheet';

interface DocumentSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A full-height sheet of scrolling text. */
export function DocumentSheet({ title, onClose, children }: DocumentSheetProps): ReactElement {
  return (
    <Sheet title={title} tall onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
