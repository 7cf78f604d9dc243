import type { Dataset } from '../../dataset/dataset';
import type { EntryMatch, MatchStatus } from './matchEntries';
import type { ImportEntry } from './readEntries';

/** The plant id that the user chose for an entry, or null to leave the entry out. */
export type Choices = ReadonlyMap<ImportEntry, string | null>;

/** The dataset row that `match` adds to the list, if any. */
export function getSelectedRow(
  dataset: Dataset,
  { entry, status, rows }: EntryMatch,
  choices: Choices,
): number | undefined {
  const plantId = choices.get(entry);
  if (plantId === undefined) return status === 'matched' ? rows[0] : undefined;
  return plantId === null ? undefined : dataset.rowOf(plantId);
}

/** Each selected row once, in the file's order. */
export function getSelectedRows(
  dataset: Dataset,
  matches: readonly EntryMatch[],
  choices: Choices,
): number[] {
  return [...new Set(matches.flatMap((match) => getSelectedRow(dataset, match, choices) ?? []))];
}

/** A chosen plant makes its entry matched. An entry that was left out is not counted. */
export function countByStatus(
  matches: readonly EntryMatch[],
  choices: Choices,
): Record<MatchStatus, number> {
  const counts = { matched: 0, ambiguous: 0, unmatched: 0 };
  for (const { entry, status } of matches) {
    const plantId = choices.get(entry);
    if (plantId !== null) counts[plantId === undefined ? status : 'matched']++;
  }
  return counts;
}
