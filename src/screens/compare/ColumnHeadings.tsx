import type { ReactElement } from 'react';
import { View } from 'react-native';
import { placeOf } from '../../../domain/format/plantWords';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { abbreviateNames, formatDistinctNames } from '../../../domain/saved/columnHeadings';
import type { PlantRef } from '../../../domain/saved/items';
import { useDataset } from '../../services/dataset/useDataset';
import { makeStyles, space, TOUCH_TARGET } from '../../theme';
import { useGoTo } from '../shared/navigation/useGoTo';
import { FuelIcon } from '../shared/plant/FuelIcon';
import { RemoveButton } from '../shared/saved/RemovableRows';
import { Muted } from '../shared/ui/Muted';
import { Tappable } from '../shared/ui/Tappable';
import { Text } from '../shared/ui/Text';
import { tableStyles } from './tableStyles';

interface ColumnHeadingsProps {
  plants: Plant[];
  isNarrow: boolean;
  onRemove(plant: PlantRef): void;
}

export function ColumnHeadings({ plants, isNarrow, onRemove }: ColumnHeadingsProps): ReactElement {
  const styles = useStyles();
  const goTo = useGoTo();
  const names = formatDistinctNames(plants);
  const linesByColumn = isNarrow ? abbreviateNames(names) : names.map((name) => [name]);
  return (
    <View style={tableStyles.row}>
      {plants.map((plant, index) => (
        <View key={plant.id} style={tableStyles.cell}>
          <RemoveButton plant={plant} onRemove={onRemove} />
          <Tappable
            testID="compare-column"
            aria-label={names[index]}
            style={styles.heading}
            onPress={() => goTo.plant(plant.id)}
          >
            {linesByColumn[index].map((line, lineIndex) => (
              <Text
                key={lineIndex}
                variant="labelMedium"
                // Similar words tend to differ at their ends.
                ellipsizeMode="middle"
                numberOfLines={isNarrow ? 1 : undefined}
                style={styles.name}
              >
                {line}
              </Text>
            ))}
          </Tappable>
        </View>
      ))}
    </View>
  );
}

/** Each plant's fuel, country and status. */
export function ColumnDetails({ plants }: { plants: Plant[] }): ReactElement {
  const styles = useStyles();
  const dataset = useDataset();
  return (
    <View style={[tableStyles.row, styles.details]}>
      {plants.map((plant) => {
        const { isOperating, label } = STATUS_PROFILES[plant.status];
        return (
          <View key={plant.id} accessible style={tableStyles.cell}>
            <FuelIcon fuel={plant.fuel} size={28} />
            <Muted style={[tableStyles.caption, styles.fuel]}>
              {FUEL_PROFILES[plant.fuel].label}
            </Muted>
            <Muted numberOfLines={2} style={tableStyles.caption}>
              {placeOf(dataset, plant)}
            </Muted>
            {!isOperating && <Muted style={[tableStyles.caption, styles.status]}>{label}</Muted>}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: { flexGrow: 1, alignSelf: 'stretch', minHeight: TOUCH_TARGET, paddingBottom: space.sm },
  name: { textAlign: 'center', color: colors.primary },
  details: { paddingVertical: space.md },
  fuel: { marginTop: space.xs },
  status: { marginHorizontal: -space.xs, color: colors.caution },
}));
