import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_IMPORT_BYTES, readImportEntries } from '../../../domain/saved/import/readEntries';
import { useDocument } from '../../services/documents/useDocument';
import { EmptyState } from '../shared/ui/EmptyState';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Spinner } from '../shared/ui/Spinner';
import { ImportReview } from './ImportReview';

export function ImportListScreen(): ReactElement {
  const { document, errorMessage, isReading, chooseDocument } = useDocument(
    readImportEntries,
    MAX_IMPORT_BYTES,
  );

  if (isReading) {
    return <Spinner label="Reading the file" style={styles.fill} />;
  }
  if (document) {
    return (
      <ImportReview
        fileName={document.fileName}
        entries={document.content}
        onChooseFile={chooseDocument}
      />
    );
  }
  return (
    <Screen>
      {errorMessage !== null && <Note tone="error">{errorMessage}</Note>}
      <EmptyState
        icon="file-import-outline"
        title="Make a list from a CSV"
        text="Use a Wattglobe export, or any file with a “name” or “id” column. Columns for country, fuel and capacity tell plants of the same name apart."
        action={{ label: 'Choose a file', onPress: chooseDocument }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
