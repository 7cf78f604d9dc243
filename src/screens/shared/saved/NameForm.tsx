import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { fitName, validateName } from '../../../../domain/saved/name';
import { messageOf } from '../../../../domain/util/errors';
import { space } from '../../../theme';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface NameFormProps {
  suggestion?: string;
  submitLabel: string;
  /** If it rejects, the reason is shown and the typed name stays. */
  onSubmit(name: string): Promise<void>;
}

/** Asks for the name of a saved item, inside a `Sheet`. */
export function NameForm({ suggestion = '', submitLabel, onSubmit }: NameFormProps): ReactElement {
  const [name, setName] = useState(() => fitName(suggestion));
  const [failure, setFailure] = useState<string | null>(null);
  // A double tap must not save twice.
  const isSaving = useRef(false);

  async function submit(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await onSubmit(name);
    } catch (error) {
      isSaving.current = false;
      setFailure(messageOf(error));
    }
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <TextField
        label="Name"
        value={name}
        error={failure ?? (name.trim() === '' ? null : validateName(name))}
        autoFocus
        selectTextOnFocus={suggestion !== ''}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setFailure(null);
        }}
        onSubmitEditing={submit}
      />
      <Button mode="contained" onPress={submit}>
        {submitLabel}
      </Button>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg, paddingTop: 0 },
});
