import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PlantRef } from '../../../../domain/saved/items';
import { isAmong } from '../../../../domain/saved/plantRefs';
import { messageOf } from '../../../../domain/util/errors';
import { useDataset } from '../../../services/dataset/useDataset';
import { hairline, makeStyles, space } from '../../../theme';
import { PlantPicker } from '../plant/PlantPicker';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';
import { RemoveButton } from './RemovableRows';

/** If it throws, the reason is shown in the sheet. */
type Change = (plant: PlantRef) => unknown;

interface AddPlantsSheetProps {
  chosen: readonly PlantRef[];
  /** How many are chosen, in words. */
  tally: string;
  onAdd: Change;
  onRemove: Change;
  onClose(): void;
}

/** Stays open, so that several plants can be added in a row. */
export function AddPlantsSheet(props: AddPlantsSheetProps): ReactElement {
  const { chosen, tally, onAdd, onRemove, onClose } = props;
  const styles = useStyles();
  const isChosen = isAmong(useDataset(), chosen);
  const [failure, setFailure] = useState<string | null>(null);

  async function apply(change: Change, plant: PlantRef): Promise<void> {
    setFailure(null);
    try {
      await change(plant);
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <PlantPicker
      title="Add plants"
      onClose={onClose}
      rowFor={(plant) => ({
        onPress: () => (isChosen(plant) ? undefined : apply(onAdd, plant)),
        ...(isChosen(plant) && {
          leading: <IconTile icon="check" tone="accent" />,
          valueCaption: 'Added',
          trailing: <RemoveButton plant={plant} onRemove={() => apply(onRemove, plant)} />,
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
