import type { Plant, Unit } from '../model/plant';

// What the file leaves out because it follows from the rest. The encoder and the reader share these.

/** The unit of a plant for which the file lists none. */
export function impliedUnit(
  plant: Pick<Plant, 'capacityMw' | 'status' | 'technologies' | 'commissionYear'>,
): Unit {
  return {
    name: null,
    capacityMw: plant.capacityMw,
    status: plant.status,
    technologies: plant.technologies,
    startYear: plant.commissionYear,
    retiredYear: null,
    announcedYear: null,
  };
}

export function impliedUrl(prefix: string | null, plantName: string): string | null {
  return prefix === null ? null : prefix + plantName.replace(/ /g, '_');
}
