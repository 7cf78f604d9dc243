import { fold } from '../../../domain/util/fold';
import { sumOf } from '../../../domain/util/sum';
import type { UnitRecord } from '../read/record';

/** The other names of wind and solar farms up to this size would add 0.5 MB to the download. */
const SMALL_FARM_MW = 100;

/** The records' names that have a word which `name` and the names before them lack. */
export function selectOtherNames(name: string, records: readonly UnitRecord[]): string[] {
  const isFarm = records[0].fuel === 'solar' || records[0].fuel === 'wind';
  if (isFarm && sumOf(records, (unit) => unit.capacityMw) <= SMALL_FARM_MW) return [];

  const candidates = new Set(records.flatMap((unit) => [unit.plantName, ...unit.otherNames]));
  candidates.delete(name);
  if (candidates.size === 0) return [];

  const knownWords = new Set(fold(name).split(' '));
  const otherNames: string[] = [];
  for (const candidate of candidates) {
    const newWords = fold(candidate)
      .split(' ')
      .filter((word) => word !== '' && !knownWords.has(word));
    if (newWords.length > 0) otherNames.push(candidate);
    newWords.forEach((word) => knownWords.add(word));
  }
  return otherNames;
}
