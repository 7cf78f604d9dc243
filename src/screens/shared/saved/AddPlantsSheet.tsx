import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PlantRef } from '../../../../domain/saved/items';
import { isAmong, withoutPlant, withPlants } from '../../../../domain/saved/plantRefs';
import { messageOf } from '../../../../domain/util/errors';
import { useDataset } from '../../../services/dataset/useDataset';
import { hairline, makeStyles, space } from '../../../theme';
import { useMarkTransition } from '../navigation/DoubleTapGuard';
import { PlantPicker } from '../plant/PlantPicker';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';
import { RemoveButton } from './RemovableRows';
import type { EditablePlants } from './usePlantRemoval';

interface AddPlantsSheetProps extends EditablePlants {
  /** How many are chosen, in words. */
  tally: string;
  onClose(): void;
}

/** Stays open, so that several plants can be added in a row. */
export function AddPlantsSheet(props: AddPlantsSheetProps): ReactElement {
  const { plants, changePlants, tally, onClose } = props;
  const styles = useStyles();
  const dataset = useDataset();
  const markTransition = useMarkTransition();
  const isChosen = isAmong(dataset, plants);
  const [failure, setFailure] = useState<string | null>(null);

  async function togglePlant(plant: PlantRef): Promise<void> {
    // Adding puts a remove button in the row, which a double tap would press.
    markTransition();
    setFailure(null);
    try {
      await changePlants((current) =>
        isChosen(plant)
          ? withoutPlant(dataset, current, plant)
          : withPlants(dataset, current, [plant]),
      );
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <PlantPicker
      title="Add plants"
      onClose={onClose}
      rowFor={(plant) => ({
        onPress: () => (isChosen(plant) ? undefined : togglePlant(plant)),
        ...(isChosen(plant) && {
          leading: <IconTile icon="check" tone="accent" />,
          valueCaption: 'Added',
          trailing: <RemoveButton plant={plant} onRemove={togglePlant} />,
        }),
      })}
      footer={
        <View style={styles.footer}>
          {failure !== null && <Note tone="error">{failure}</Note>}
          <View style={styles.line}>
            <Muted variant="labelLarge" aria-live="polite" style={styles.tally}>
              {tally}
            </Muted>
            <Button mode="contained" onPress={() => onClose()}>
              Done
            </Button>
          </View>
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopColor: colors.outlineVariant,
    borderTopWidth: hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  tally: { flex: 1 },
}));
