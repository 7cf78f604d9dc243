import { getShortName } from '../format/shortName';
import {
  MIN_COMPARED,
  type Calculation,
  type Comparison,
  type Content,
  type PlantRef,
} from './items';
import { fitName } from './name';

/** Such as "Drax vs Neurath" or "Drax and 3 others". */
export function suggestComparisonName(plants: readonly PlantRef[]): string {
  const names = plants.map(getShortName);
  return fitName(
    names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(' vs '),
  );
}

/** Replaces the plants of `comparison`. A suggested name follows them, and any other name stays. */
export function setComparedPlants(comparison: Comparison, plants: PlantRef[]): Comparison {
  if (plants.length < MIN_COMPARED) {
    throw new Error('A saved comparison needs two plants. Add another first.');
  }
  const isNameSuggested = comparison.name === suggestComparisonName(comparison.plants);
  const name = isNameSuggested ? suggestComparisonName(plants) : comparison.name;
  return { ...comparison, name, plants };
}

export const suggestCalculationName = (plant: PlantRef): string => fitName(plant.name);

/** Replaces the plant and figures of `calculation`, with the same rule for its name. */
export function setCalculationContent(
  calculation: Calculation,
  content: Content<Calculation>,
): Calculation {
  const isNameSuggested = calculation.name === suggestCalculationName(calculation.plant);
  const name = isNameSuggested ? suggestCalculationName(content.plant) : calculation.name;
  return { ...calculation, ...content, name };
}

/** Such as "Coal eu" for "wattglobe-coal-eu.csv". */
export function suggestListName(fileName: string): string {
  const words = fileName.replace(/^wattglobe-|\.\w+$/g, '').replace(/[-_]+/g, ' ');
  return fitName(words.charAt(0).toUpperCase() + words.slice(1));
}
