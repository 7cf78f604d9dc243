import { ROWS_PER_PAGE, type TextColumn } from '../../dataset/textColumn';
import { getShortName } from '../../format/shortName';
import { foldLines } from '../../util/fold';

function getFirstWord(name: string): string {
  const spaceIndex = name.indexOf(' ');
  return spaceIndex < 0 ? name : name.slice(0, spaceIndex);
}

/**
 * Maps each of `foldedNames` to the rows of `column` that have it as a whole or short name. It
 * reads the column once, however many names there are. A row's names are separated by tabs.
 */
export function findRowsByName(
  column: TextColumn,
  foldedNames: readonly string[],
): Map<string, Set<number>> {
  const rowsByName = new Map(foldedNames.map((name) => [name, new Set<number>()]));
  if (rowsByName.size === 0) return rowsByName;
  // Rules out most names without the regular expression of `getShortName`.
  const firstWords = new Set(foldedNames.map(getFirstWord));

  column.forEach((page, pageIndex) => {
    // Folding a page at once is several times faster than folding each name. The result starts
    // with an empty line.
    const pageNames = foldLines(page.replaceAll('\t', '\n')).split('\n');
    let nameIndex = 1;
    page.split('\n').forEach((line, lineIndex) => {
      const row = pageIndex * ROWS_PER_PAGE + lineIndex;
      const endIndex = nameIndex + (line.includes('\t') ? line.split('\t').length : 1);
      for (; nameIndex < endIndex; nameIndex++) {
        const name = pageNames[nameIndex].trim();
        if (name === '' || !firstWords.has(getFirstWord(name))) continue;
        rowsByName.get(name)?.add(row);
        rowsByName.get(getShortName({ name }))?.add(row);
      }
    });
  });
  return rowsByName;
}
