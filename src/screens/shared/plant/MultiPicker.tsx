import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggled } from '../../../../domain/util/toggled';
import { listRow } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { OptionList, type PickerOption } from './OptionList';
import { usePinnedOptions } from './usePinnedOptions';

export interface MultiPickerProps {
  /** A plural noun, such as "Countries". */
  title: string;
  options: readonly PickerOption[];
  chosen: readonly string[];
  onChange(codes: string[]): void;
  onClose(): void;
}

/** A sheet for choosing any number of options. */
export function MultiPicker(props: MultiPickerProps): ReactElement {
  const { title, options, chosen, onChange, onClose } = props;
  const orderedOptions = usePinnedOptions(options, ({ code }) => chosen.includes(code));

  return (
    <Sheet title={title} tall onClose={onClose}>
      <OptionList
        noun={title.toLowerCase()}
        role="checkbox"
        options={orderedOptions}
        isChosen={({ code }) => chosen.includes(code)}
        onPress={({ code }) => onChange(toggled(chosen, code))}
      />
      <View style={styles.buttons}>
        <Button disabled={chosen.length === 0} onPress={() => onChange([])}>
          Clear
        </Button>
        <Button mode="contained" style={styles.done} onPress={() => onClose()}>
          Done
        </Button>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: listRow, done: { flex: 1 } });
