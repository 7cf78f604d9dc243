import { StyleSheet } from 'react-native';
import { space } from '../../theme';

/** Shared by every row of the Compare table, so that its columns line up. */
export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  caption: { alignSelf: 'stretch', textAlign: 'center', fontSize: 11, lineHeight: 14 },
});
