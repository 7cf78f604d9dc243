import type { RowResult, UnitRecord } from '../read/record';
import type { PlantSourceId } from '../read/sources';

export interface Correction {
  source: PlantSourceId;
  /** Includes the wrong value, so that a release which has fixed it is left alone. */
  where: Partial<UnitRecord> & Pick<UnitRecord, 'plantName'>;
  /** Null leaves the row out. */
  set: Partial<UnitRecord> | null;
  reason: string;
}

const pumped = (plantName: string): Correction => ({
  source: 'gem-hydro',
  where: { plantName, fuel: 'hydro' },
  set: { fuel: 'pumped_storage', technology: 'Pumped storage' },
  reason: 'a pumped storage scheme that the source lists as run-of-river',
});

const oilShale = (plantName: string, name: string): Correction => ({
  source: 'wri',
  where: { plantName },
  set: { plantName: name, technology: 'Oil shale', isUntracked: true },
  reason: 'burns oil shale, which none of the GEM trackers covers',
});

export const CORRECTIONS: Correction[] = [
  pumped('Dinorwig hydroelectric plant'),
  pumped('Ffestiniog hydroelectric plant'),
  pumped('Foyers hydroelectric plant'),
  oilShale('Eesti Elektrijaam', 'Eesti Elektrijaam'),
  oilShale('Balti Eleketrijaam', 'Balti Elektrijaam'),
  {
    source: 'gem-bioenergy',
    where: { plantName: 'PT Musim Mas power station', capacityMw: 2134 },
    set: { capacityMw: 2.13 },
    reason: 'a biogas plant at a palm oil mill, so the 2,134 are taken to be kW',
  },
  {
    source: 'wri',
    where: { plantName: 'EFDA JJET Fusion Flywheel' },
    set: null,
    reason: 'laboratory equipment, not a power plant',
  },
];

/** Corrects one source's rows, and adds the corrections that found a row to `applied`. */
export function correct(
  source: PlantSourceId,
  results: readonly RowResult[],
  applied: Set<Correction>,
): RowResult[] {
  const corrections = CORRECTIONS.filter((correction) => correction.source === source);
  return results.map((result) => {
    if ('reason' in result) return result;
    const correction = corrections.find(
      ({ where }) =>
        where.plantName === result.plantName &&
        Object.entries(where).every(
          ([field, value]) => result[field as keyof UnitRecord] === value,
        ),
    );
    if (!correction) return result;
    applied.add(correction);
    return correction.set ? { ...result, ...correction.set } : { reason: 'by a correction' };
  });
}
