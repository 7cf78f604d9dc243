import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { listCriteria } from '../../../../domain/query/criteria';
import { useDataset } from '../../../services/dataset/useDataset';
import { faces, makeStyles } from '../../../theme';
import { FloatingButton } from '../Floating';
import { useMapFilter } from '../useFiltered';

export function FilterButton({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const filter = useMapFilter();
  const count = listCriteria(useDataset(), filter).length;
  return (
    <View>
      <FloatingButton icon="tune-variant" label="Filters" onPress={onPress} />
      {count > 0 && (
        <Badge aria-hidden allowFontScaling={false} size={18} style={styles.count}>
          {count}
        </Badge>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  count: {
    ...faces.bold,
    position: 'absolute',
    top: -2,
    right: -2,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontSize: 11,
    pointerEvents: 'none',
  },
}));
