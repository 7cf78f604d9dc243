import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { listCriteria } from '../../../../domain/query/criteria';
import type { Filter } from '../../../../domain/query/filter';
import { useDataset } from '../../../services/dataset/useDataset';
import { faces, makeStyles } from '../../../theme';
import { FloatingButton } from '../Floating';
import { useMapFilter } from '../useFiltered';
import { FilterSheet } from './FilterSheet';

export function FilterButton({
  onAreaChange,
}: {
  onAreaChange(filter: Filter): void;
}): ReactElement {
  const styles = useStyles();
  const filter = useMapFilter();
  const count = listCriteria(useDataset(), filter).filter(({ group }) => group !== 'year').length;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <FloatingButton icon="tune-variant" label="Filters" onPress={() => setIsOpen(true)} />
      {count > 0 && (
        <Badge aria-hidden allowFontScaling={false} size={18} style={styles.count}>
          {count}
        </Badge>
      )}
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} onAreaChange={onAreaChange} />}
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
