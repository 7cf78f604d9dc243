import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

/** One scrolling line of chips. It is no wider than they are, so the map beside it takes touches. */
export function ChipRow(props: { ref?: Ref<ScrollView>; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: 6, paddingHorizontal: space.md },
});
