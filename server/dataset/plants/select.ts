import { placeIn } from '../geo/geography';
import { unitsIn, type RowResult, type UnitRecord } from '../read/record';
import type { PlantSourceId, SourceData } from '../read/sourceData';
import { applyCorrections, type Correction } from './corrections';
import { selectWriRows } from './supplement';

/** What became of each source's rows, with what an operator should look over. */
export interface Selection {
  rows: Map<PlantSourceId, RowResult[]>;
  corrections: Set<Correction>;
  misplaced: UnitRecord[];
  unmatched: UnitRecord[];
}

/** Corrects the rows, then drops those that would count a plant twice or draw it in the wrong place. */
export function selectRows({ wri, ...lists }: SourceData['rows']): Selection {
  const corrections = new Set<Correction>();
  const rows = new Map<PlantSourceId, RowResult[]>();
  for (const [source, results] of Object.entries(lists) as [PlantSourceId, RowResult[]][]) {
    rows.set(source, applyCorrections(results, corrections));
  }
  const added = selectWriRows(
    unitsIn([...rows.values()].flat()),
    applyCorrections(wri, corrections),
  );
  rows.set('wri', added.results);

  const misplaced: UnitRecord[] = [];
  const checkPosition = (result: RowResult): RowResult => {
    if ('reason' in result) return result;
    const countryCode = placeIn(result.countryCode, result);
    if (countryCode === result.countryCode) return result;
    if (countryCode) return { ...result, countryCode };
    misplaced.push(result);
    return { reason: 'far outside its country' };
  };
  for (const [source, results] of rows) rows.set(source, results.map(checkPosition));
  return { rows, corrections, misplaced, unmatched: added.unmatched };
}
