import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { getCo2TPerMw } from '../emissions/rates';
import type { Selection } from '../query/selection';

export const BOARD_SIZE = 50;

export type PlantBoardId = 'largest' | 'oldest' | 'emitters';

/** Returns a row's sort key, which ranks the highest first, or null for a row that does not qualify. */
type KeyReader = (row: number) => number | null;

const KEY_READER_FACTORIES: Record<PlantBoardId, (dataset: Dataset) => KeyReader> = {
  largest({ plants: { capacityMw } }) {
    return (row) => capacityMw[row];
  },
  oldest({ plants: { commissionYear } }) {
    return (row) => (commissionYear[row] === NO_YEAR ? null : -commissionYear[row]);
  },
  emitters(dataset) {
    const { operatingMw, factors } = dataset.plants;
    const co2TPerMw = getCo2TPerMw(dataset);
    return (row) => operatingMw[row] * co2TPerMw[factors[row]] || null;
  },
};

/** The first `limit` rows of a board, found in one pass. Of equal plants, the largest comes first. */
export function rankPlants(
  { dataset, rows }: Selection,
  boardId: PlantBoardId,
  limit = BOARD_SIZE,
): number[] {
  const { capacityMw } = dataset.plants;
  const readKey = KEY_READER_FACTORIES[boardId](dataset);
  const leaders: { row: number; key: number }[] = [];
  let minKey = -Infinity;

  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    const key = readKey(row);
    if (key === null || key < minKey) continue;
    let position = leaders.length;
    for (; position > 0; position--) {
      const above = leaders[position - 1];
      if ((above.key - key || capacityMw[above.row] - capacityMw[row]) >= 0) break;
    }
    leaders.splice(position, 0, { row, key });
    if (leaders.length > limit) {
      leaders.pop();
      minKey = leaders[limit - 1].key;
    }
  }
  return leaders.map(({ row }) => row);
}
