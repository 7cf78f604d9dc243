import { findCountry, type Dataset } from '../dataset/dataset';
import { FUEL_PROFILES } from '../model/fuels';
import type { Plant } from '../model/plant';

/** "Poland", or "Brazil and Paraguay" for a binational dam. */
export function placeOf(dataset: Dataset, { countryName, sharedWith }: Plant): string {
  const other = sharedWith && findCountry(dataset, sharedWith.countryCode);
  return other ? `${countryName} and ${other.name}` : countryName;
}

/** The line under a plant's name, such as "Coal · Poland". */
export function fuelAndPlaceOf(dataset: Dataset, plant: Plant): string {
  return `${FUEL_PROFILES[plant.fuel].label} · ${placeOf(dataset, plant)}`;
}

/** Such as "Combined cycle, gas turbine". Null if `technologies` is empty. */
export function formatTechnologies(technologies: readonly string[]): string | null {
  return (
    technologies.join(', ').replace(/, [A-Z](?![A-Z])/g, (start) => start.toLowerCase()) || null
  );
}
