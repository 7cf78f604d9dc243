import { getStatedCo2Basis } from '../../../domain/citation/plantBasis';
import type { DatasetContent } from '../../../domain/dataset/content';
import { formatCo2, formatMw, formatNumber, formatPct } from '../../../domain/format/format';
import type { Factors } from '../../../domain/model/factors';
import type { Plant } from '../../../domain/model/plant';
import { sharePct, sumOf } from '../../../domain/util/sum';
import type { RegistryData } from '../registries/registry';
import { LABELLED_LINKS } from './labelledLinks';
import type { Link } from './links';
import { getLatestCo2T } from './match';
import { FOSSIL_FUELS } from './national';

const LARGE_FACILITY_T = 2e6;
const LARGE_PLANT_MW = 2000;

/** The build report's sections on CO₂ links, as lines by title. */
export function formatLinkReport(
  content: DatasetContent,
  registries: readonly RegistryData[],
  links: readonly Link[],
): Record<string, string[]> {
  const linked = new Set(links.flatMap(({ facilities }) => facilities));
  const fossilPlants = content.plants.filter(({ fuel }) => FOSSIL_FUELS.includes(fuel));
  return {
    [`Registry entries over ${formatCo2(LARGE_FACILITY_T)} with no plant`]: registries.flatMap(
      ({ registry, facilities }) =>
        facilities
          .filter((facility) => !linked.has(facility) && getLatestCo2T(facility) > LARGE_FACILITY_T)
          .map((facility) => {
            const name = facility.id.startsWith(facility.name) ? '' : ` ${facility.name}`;
            return `${registry.id}: "${facility.id}"${name}, ${formatCo2(getLatestCo2T(facility))}`;
          }),
    ),
    [`Fossil plants over ${formatMw(LARGE_PLANT_MW)} with only our estimate`]: fossilPlants
      .filter(({ operatingMw, factors }) => operatingMw > LARGE_PLANT_MW && !factors.co2SourceId)
      .map(({ id, name, operatingMw }) => `${id} ${name}, ${formatMw(operatingMw)}`),
    'Ids of labelled links that match nothing': listStaleLabelIds(content.plants, registries),
    'CO₂ links': [
      ...registries.map(({ registry, facilities }) => {
        const linkedCount = facilities.filter((facility) => linked.has(facility)).length;
        return `${registry.id}: ${formatNumber(linkedCount)} of ${formatNumber(facilities.length)} entries`;
      }),
      ...formatCoverage(content, fossilPlants),
    ],
  };
}

function listStaleLabelIds(plants: Plant[], registries: readonly RegistryData[]): string[] {
  const knownPlantIds = new Set(plants.map(({ id }) => id));
  return registries.flatMap(({ registry, facilities }) => {
    const knownFacilityIds = new Set(facilities.map(({ id }) => id));
    return LABELLED_LINKS[registry.id]
      .flatMap(([facilityIds, plantIds]) => [
        ...facilityIds.filter((id) => !knownFacilityIds.has(id)),
        ...plantIds.filter((id) => !knownPlantIds.has(id)),
      ])
      .map((id) => `${registry.id}: "${id}"`);
  });
}

function formatCoverage({ countryGroups }: DatasetContent, fossilPlants: Plant[]): string[] {
  const euCodes = countryGroups.find(({ id }) => id === 'eu')?.countryCodes ?? [];
  const countryCodes = [...euCodes, 'GBR', 'AUS'];
  const coalPlants = fossilPlants.filter(
    ({ fuel, countryCode }) => fuel === 'coal' && countryCodes.includes(countryCode),
  );
  return [
    `Fossil MW with a reported or modelled figure: ${formatShare(fossilPlants, (factors) => getStatedCo2Basis(factors) !== 'estimated')}`,
    `EU, UK and Australian coal MW reported: ${formatShare(coalPlants, (factors) => getStatedCo2Basis(factors) === 'reported')}, ` +
      `or ${formatShare(coalPlants, (factors) => factors.co2Basis === 'reported')} with shares of a site's report`,
  ];
}

function formatShare(plants: Plant[], isCounted: (factors: Factors) => boolean): string {
  const sumMw = (selected: Plant[]): number => sumOf(selected, (plant) => plant.operatingMw);
  const counted = plants.filter(({ factors }) => isCounted(factors));
  return formatPct(sharePct(sumMw(counted), sumMw(plants)), 1);
}
