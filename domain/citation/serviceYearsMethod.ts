import type { Dataset } from '../dataset/dataset';
import {
  CONSTRUCTION_LEAD_YEARS,
  getReleaseYear,
  OVERDUE_EXTENSION_YEARS,
  PLANNED_LEAD_YEARS,
} from '../timeline/serviceYears';

interface ProjectedFleet {
  dataset: Dataset;
  includesPlanned: boolean;
}

/** When undated units are assumed to start, such as "2029, or 2032 if planned". */
export function formatAssumedStart({ dataset, includesPlanned }: ProjectedFleet): string {
  const releaseYear = getReleaseYear(dataset);
  const plannedText = includesPlanned ? `, or ${releaseYear + PLANNED_LEAD_YEARS} if planned` : '';
  return `${releaseYear + CONSTRUCTION_LEAD_YEARS}${plannedText}`;
}

export function describeServiceYears(fleet: ProjectedFleet): string {
  return [
    'A unit closes in its announced year, or else at the end of its assumed life.',
    `One that is already past that year runs ${OVERDUE_EXTENSION_YEARS} more years.`,
    `An unbuilt unit with no date starts in ${formatAssumedStart(fleet)}.`,
    'This is what existing plans imply, not a forecast.',
  ].join(' ');
}
