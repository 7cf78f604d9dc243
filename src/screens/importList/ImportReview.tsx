import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import {
  countByStatus,
  getSelectedRow,
  getSelectedRows,
  type Choices,
} from '../../../domain/saved/import/choices';
import { matchImportEntries, type EntryMatch } from '../../../domain/saved/import/matchEntries';
import type { ImportEntry } from '../../../domain/saved/import/readEntries';
import { refsAt } from '../../../domain/saved/plantRefs';
import { suggestListName } from '../../../domain/saved/suggestedName';
import { useDataset } from '../../services/dataset/useDataset';
import { useSavedActions } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { NameForm } from '../shared/saved/NameForm';
import { UnsavedChangesGuard } from '../shared/saved/UnsavedChangesGuard';
import { Muted } from '../shared/ui/Muted';
import { ListScreen } from '../shared/ui/Screen';
import { Text } from '../shared/ui/Text';
import { ChoiceSheet } from './ChoiceSheet';
import { EntryRow } from './EntryRow';
import { ImportSummary, STATUS_LABELS } from './ImportSummary';

interface ImportReviewProps {
  fileName: string;
  entries: readonly ImportEntry[];
  onChooseFile(): void;
}

/** `matches` by status, each group after its heading. A choice does not move its row. */
function groupMatches(matches: readonly EntryMatch[]): (string | EntryMatch)[] {
  return (['ambiguous', 'unmatched', 'matched'] as const).flatMap((status) => {
    const group = matches.filter((match) => match.status === status);
    return group.length === 0 ? [] : [STATUS_LABELS[status], ...group];
  });
}

/** Shows how each row of a file matched, takes the user's choices, and creates the list. */
export function ImportReview({ fileName, entries, onChooseFile }: ImportReviewProps): ReactElement {
  const dataset = useDataset();
  const navigation = useNavigation();
  const { create } = useSavedActions();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [openEntry, setOpenEntry] = useState<ImportEntry | null>(null);
  const [isNaming, setIsNaming] = useState(false);
  const [listId, setListId] = useState<string | null>(null);

  const matches = useMemo(() => matchImportEntries(dataset, entries), [dataset, entries]);
  const listItems = useMemo(() => groupMatches(matches), [matches]);
  const selectedRows = getSelectedRows(dataset, matches, choices);
  const counts = countByStatus(matches, choices);
  const unresolvedCount = counts.ambiguous + counts.unmatched;
  const openMatch = matches.find(({ entry }) => entry === openEntry);

  // An effect, so that `UnsavedChangesGuard` has unmounted before the screen is replaced.
  useEffect(() => {
    if (listId !== null) navigation.dispatch(StackActions.replace('PlantList', { listId }));
  }, [listId, navigation]);

  async function createList(name: string): Promise<void> {
    const { id } = await create(name, { kind: 'list', plants: refsAt(dataset, selectedRows) });
    setIsNaming(false);
    setListId(id);
  }

  return (
    <>
      <ListScreen
        data={listItems}
        keyExtractor={(item) => (typeof item === 'string' ? item : String(item.entry.rowNumber))}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          <ImportSummary
            fileName={fileName}
            matches={matches}
            counts={counts}
            plantCount={selectedRows.length}
            onCreate={() => setIsNaming(true)}
            onChooseFile={onChooseFile}
          />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="titleLarge" role="heading" aria-level={2} style={styles.heading}>
              {item}
            </Text>
          ) : (
            <EntryRow
              match={item}
              selectedRow={getSelectedRow(dataset, item, choices)}
              hasChoice={choices.has(item.entry)}
              onPress={() => setOpenEntry(item.entry)}
            />
          )
        }
      />
      {openMatch && (
        <ChoiceSheet
          match={openMatch}
          onChoose={(plantId) => {
            setChoices(new Map(choices).set(openMatch.entry, plantId));
            setOpenEntry(null);
          }}
          onClose={() => setOpenEntry(null)}
        />
      )}
      {isNaming && (
        <Sheet title="Name the list" onClose={() => setIsNaming(false)}>
          {unresolvedCount > 0 && (
            <Muted style={styles.omitted}>
              {formatCount(unresolvedCount, 'row')} with no plant will be left out.
            </Muted>
          )}
          <NameForm
            suggestion={suggestListName(fileName)}
            submitLabel="Create list"
            onSubmit={createList}
          />
        </Sheet>
      )}
      {choices.size > 0 && listId === null && (
        <UnsavedChangesGuard text="The plants that you chose are not in a list yet." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  omitted: { paddingHorizontal: space.lg, paddingBottom: space.md },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
