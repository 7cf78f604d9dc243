import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dataset } from '../../../domain/dataset/dataset';
import type { AreaId } from '../../../domain/query/area';
import { listComparableAreas, MAX_COMPARED_AREAS } from '../../../domain/rankings/comparison';
import { oncePer } from '../../../domain/util/memo';
import { toggled } from '../../../domain/util/toggled';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { createAreaOption } from '../shared/plant/AreaPicker';
import { OptionList } from '../shared/plant/OptionList';
import { usePinnedOptions } from '../shared/plant/usePinnedOptions';
import { Button } from '../shared/ui/Button';
import { Note } from '../shared/ui/Note';

interface ComparedAreaPickerProps {
  areaIds: readonly AreaId[];
  onChange(areaIds: AreaId[]): void;
  onClose(): void;
}

const listOptions = oncePer((dataset: Dataset) =>
  listComparableAreas(dataset).map(createAreaOption),
);

export function ComparedAreaPicker(props: ComparedAreaPickerProps): ReactElement {
  const { areaIds, onChange, onClose } = props;
  const options = usePinnedOptions(listOptions(useDataset()), ({ id }) => areaIds.includes(id));
  const [isOverLimit, setIsOverLimit] = useState(false);

  function toggleArea(areaId: AreaId): void {
    const nextAreaIds = toggled(areaIds, areaId);
    const exceedsLimit = nextAreaIds.length > MAX_COMPARED_AREAS;
    setIsOverLimit(exceedsLimit);
    if (!exceedsLimit) onChange(nextAreaIds);
  }

  return (
    <Sheet title="Countries and groups" tall onClose={onClose}>
      <OptionList
        noun="countries"
        role="checkbox"
        options={options}
        isChosen={({ id }) => areaIds.includes(id)}
        onPress={({ id }) => toggleArea(id)}
      />
      <View style={styles.footer}>
        {isOverLimit && <Note tone="error">The chart holds four. Remove one first.</Note>}
        <Button mode="contained" onPress={() => onClose()}>
          Done
        </Button>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md, padding: space.lg } });
