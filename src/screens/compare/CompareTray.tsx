import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import { getShortName } from '../../../domain/format/shortName';
import { checkCompareLimit } from '../../../domain/saved/compare';
import { MIN_COMPARED } from '../../../domain/saved/items';
import { locate, withPlants } from '../../../domain/saved/plantRefs';
import { useCompareSet } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { column, makeStyles, space, useAppTheme } from '../../theme';
import { useToastBottomInset, useUndoToast } from '../shared/navigation/Toast';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { IconButton } from '../shared/ui/Button';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';

/** Keeps the Compare set in sight above the tab bar. */
export function CompareTray(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const dataset = useDataset();
  const goTo = useGoTo();
  const offerUndo = useUndoToast();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const { plants, setPlants, changePlants } = useCompareSet();
  const shown = useMemo(() => locate(dataset, plants).rows.map(dataset.plantAt), [dataset, plants]);
  useToastBottomInset(isFocused && shown.length > 0 ? height : 0);
  if (shown.length === 0) return null;

  function clearPlants(): void {
    setPlants([]);
    offerUndo({
      groupKey: `clear ${plants.map(({ id }) => id).join()}`,
      formatText: () => 'Compare was cleared',
      undo: () => changePlants((added) => checkCompareLimit(withPlants(dataset, plants, added))),
    });
  }

  return (
    <View style={styles.tray} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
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
          onPress={clearPlants}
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
