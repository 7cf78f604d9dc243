import type { Dataset } from '../../../domain/dataset/dataset';
import { plantsOf, type Kind, type SavedItem } from '../../../domain/saved/items';
import { locateAll, type Located } from '../../../domain/saved/plantRefs';

export type SavedRow =
  { type: 'heading'; key: string } | { type: Kind; key: string; item: SavedItem; located: Located };

const HEADINGS: Record<Kind, string> = {
  list: 'Lists',
  comparison: 'Comparisons',
  calculation: 'Calculations',
};

/** The items by kind, under a heading for each kind that has any. */
export function savedRows(dataset: Dataset, items: readonly SavedItem[]): SavedRow[] {
  const rows = locateAll(dataset, items.map(plantsOf)).map((located, at) => {
    const item = items[at];
    return { type: item.kind, key: item.id, item, located };
  });
  return Object.entries(HEADINGS).flatMap(([kind, key]): SavedRow[] => {
    const group = rows.filter(({ type }) => type === kind);
    return group.length === 0 ? [] : [{ type: 'heading', key }, ...group];
  });
}
