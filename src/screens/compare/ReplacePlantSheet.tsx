import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getShortName } from '../../../domain/format/shortName';
import type { PlantRef } from '../../../domain/saved/items';
import { isAmong, replacePlant } from '../../../domain/saved/plantRefs';
import { messageOf } from '../../../domain/util/errors';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { useUndoToast } from '../shared/navigation/Toast';
import { PlantPicker } from '../shared/plant/PlantPicker';
import type { EditablePlants } from '../shared/saved/usePlantRemoval';
import { Note } from '../shared/ui/Note';

interface ReplacePlantSheetProps extends EditablePlants {
  replaced: PlantRef;
  onClose(): void;
}

export function ReplacePlantSheet(props: ReplacePlantSheetProps): ReactElement {
  const { plants, changePlants, replaced, onClose } = props;
  const dataset = useDataset();
  const offerUndo = useUndoToast();
  const isCompared = isAmong(dataset, plants);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectReplacement(replacement: PlantRef): Promise<void> {
    try {
      await changePlants((current) => replacePlant(dataset, current, replaced, replacement));
    } catch (error) {
      return setErrorMessage(messageOf(error));
    }
    onClose();
    offerUndo({
      groupKey: `replace ${replaced.id} ${replacement.id}`,
      formatText: () => `Replaced ${replaced.name}`,
      undo: () => changePlants((current) => replacePlant(dataset, current, replacement, replaced)),
    });
  }

  return (
    <PlantPicker
      title={`Replace ${getShortName(replaced)}`}
      rowFor={(plant) =>
        isCompared(plant)
          ? { valueCaption: 'Compared', onPress: undefined }
          : { onPress: () => selectReplacement(plant) }
      }
      footer={
        <View style={styles.footer}>
          <Note tone={errorMessage === null ? 'neutral' : 'error'}>
            {errorMessage ?? 'A saved comparison needs two plants.'}
          </Note>
        </View>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
