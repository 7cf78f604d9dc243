import { unitsIn, type RowResult, type UnitRecord } from '../read/record';
import type { PlantSourceId, SourceData } from '../read/sources';
import { correct, type Correction } from './corrections';
import { placeIn } from './geography';
import { supplement } from './supplement';

/** What became of each source's rows, with what an operator should look over. */
export interface Selection {
  rows: Map<PlantSourceId, RowResult[]>;
  corrections: Set<Correction>;
  misplaced: UnitRecord[];
  unmatched: UnitRecord[];
}

/** Corrects the rows, then drops those that would count a plant twice or draw it in the wrong place. */
export function selectRows({ wri, ...trackers }: SourceData['rows']): Selection {
  const corrections = new Set<Correction>();
  const rows = new Map<PlantSourceId, RowResult[]>();
  for (const [source, results] of Object.entries(trackers) as [PlantSourceId, RowResult[]][]) {
    rows.set(source, correct(source, results, corrections));
  }
  const added = supplement(unitsIn([...rows.values()].flat()), correct('wri', wri, corrections));
  rows.set('wri', added.results);

  const misplaced: UnitRecord[] = [];
  const checkPlace = (result: RowResult): RowResult => {
    if ('reason' in result) return result;
    const countryCode = placeIn(result.countryCode, result);
    if (countryCode) return { ...result, countryCode };
    misplaced.push(result);
    return { reason: 'far outside its country' };
  };
  for (const [source, results] of rows) rows.set(source, results.map(checkPlace));
  return { rows, corrections, misplaced, unmatched: added.unmatched };
}
