import { findText, ROWS_PER_PAGE, type TextColumn } from './textColumn';

/** Up to this many ids, searching the pages for each is quicker than reading every id. */
const FEW_IDS = 12;

/** Finds rows by id. It remembers those asked for, since a table of all ids would double the heap. */
export function idFinder(column: TextColumn): (ids: readonly string[]) => (number | undefined)[] {
  const rows = new Map<string, number | undefined>();
  return (ids) => {
    const unknown = ids.filter((id) => !rows.has(id));
    if (unknown.length <= FEW_IDS) {
      for (const id of unknown) rows.set(id, findText(column, id));
    } else {
      for (const id of unknown) rows.set(id, undefined);
      column.forEach((text, page) =>
        text.split('\n').forEach((id, line) => {
          if (rows.has(id)) rows.set(id, page * ROWS_PER_PAGE + line);
        }),
      );
    }
    return ids.map((id) => rows.get(id));
  };
}
