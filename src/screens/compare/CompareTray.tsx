import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatCount } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import { MIN_COMPARED } from '../../../domain/saved/items';
import { locate } from '../../../domain/saved/plantRefs';
import { useCompareSet } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { column, makeStyles, space, useAppTheme } from '../../theme';
import { useToast } from '../shared/navigation/Toast';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { IconButton } from '../shared/ui/Button';
import { Tappable } from '../shared/ui/Tappable';

/** Keeps the Compare set in sight above the tab bar. */
export function CompareTray(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const goTo = useGoTo();
  const toast = useToast();
  const { plants, setPlants } = useCompareSet();
  const shown = useMemo(() => locate(dataset, plants).rows.map(dataset.plantAt), [dataset, plants]);
  if (shown.length === 0) return null;

  function clear(): void {
    setPlants([]);
    toast('Compare was cleared', { label: 'Undo', onPress: () => setPlants(plants) });
  }

  return (
    <View style={styles.tray}>
      <View style={styles.bar}>
        <Tappable testID="compare-tray" style={styles.open} onPress={() => goTo.screen('Compare')}>
          <View style={styles.fuels}>
            {shown.map(({ id, fuel }) => (
              <FuelIcon key={id} fuel={fuel} size={22} />
            ))}
          </View>
          <View style={styles.words}>
            <Text variant="labelLarge" numberOfLines={1} style={styles.text}>
              {shown.length < MIN_COMPARED
                ? 'Add a plant to compare with'
                : `Compare ${formatCount(shown.length, 'plant')}`}
            </Text>
            <Text variant="bodySmall" numberOfLines={1} style={styles.text}>
              {shown.map(getShortName).join(' · ')}
            </Text>
          </View>
        </Tappable>
        <IconButton
          icon="close"
          label="Clear Compare"
          iconColor={colors.onPrimaryContainer}
          onPress={clear}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tray: { backgroundColor: colors.primaryContainer },
  bar: { ...column, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 6,
  },
  fuels: { flexDirection: 'row', gap: 2 },
  words: { flex: 1 },
  text: { color: colors.onPrimaryContainer },
}));
