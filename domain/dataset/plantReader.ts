import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { getRetiredYear, type Plant, type Stake, type Unit } from '../model/plant';
import { STATUSES } from '../model/status';
import { decodeCo2History } from './co2History';
import { findSortedIndexes } from './columns';
import { NO_YEAR, STEPS_PER_DEGREE, type PlantExtras } from './format';
import { impliedUnit, impliedUrl } from './implied';
import type { DatasetTables } from './tables';
import { splitCells, textReader } from './textColumn';

/** Gathers a row's values from every column into a `Plant`. */
export function createPlantReader(file: DatasetTables): (row: number) => Plant {
  const { plants, kinds, units, stakes, countries, factors, technologySets } = file;
  const shares = new Map(file.borderShares.map((share) => [share.row, share]));
  const readId = textReader(file.ids);
  const readName = textReader(file.names);
  const readOtherNames = textReader(file.otherNames);
  const readExtras = textReader(file.extras);
  const readUnitName = textReader(file.unitNames);
  const readCompany = textReader(file.companies);

  const readUnits = (row: number): Unit[] =>
    findSortedIndexes(units.row, row).map((index) => ({
      name: readUnitName(index) || null,
      capacityMw: units.capacityMw[index],
      status: STATUSES[units.status[index]],
      technologies: technologySets[units.technologySet[index]],
      startYear: decodeYear(units.startYear[index]),
      retiredYear: decodeYear(units.retiredYear[index]),
      announcedYear: decodeYear(units.announcedYear[index]),
    }));

  const readStakes = (indexes: number[], isParent: 0 | 1): Stake[] =>
    indexes
      .filter((index) => stakes.isParent[index] === isParent)
      .map((index) => ({
        name: readCompany(stakes.company[index]),
        sharePct: stakes.sharePct[index],
      }));

  return (row) => {
    const name = readName(row);
    const extras = JSON.parse(readExtras(row) || '{}') as PlantExtras;
    const country = countries[plants.country[row]];
    const share = shares.get(row);
    const source = kinds.source[plants.kind[row]];
    const stakeIndexes = findSortedIndexes(stakes.ownership, plants.ownership[row]);
    const capacityMw = plants.capacityMw[row];
    const status = STATUSES[plants.status[row]];
    const commissionYear = decodeYear(plants.commissionYear[row]);
    const technologies = technologySets[plants.technologySet[row]];
    const factorsIndex = plants.factors[row];
    const plantUnits = readUnits(row);
    if (plantUnits.length === 0)
      plantUnits.push(impliedUnit({ capacityMw, status, technologies, commissionYear }));
    const { url = impliedUrl(file.urlPrefixes[source], name) } = extras;

    return {
      id: readId(row),
      name,
      otherNames: splitCells(readOtherNames(row)),
      countryCode: country.code,
      countryName: country.name,
      continent: CONTINENTS[plants.continent[row]],
      region: file.regions[plants.region[row]] ?? null,
      sharedWith: share
        ? { countryCode: countries[share.country].code, capacityMw: share.capacityMw }
        : null,
      lat: plants.latSteps[row] / STEPS_PER_DEGREE,
      lon: plants.lonSteps[row] / STEPS_PER_DEGREE,
      isLocationApproximate: plants.isLocationApproximate[row] === 1,
      capacityMw,
      operatingMw: plants.operatingMw[row],
      storageMwh: extras.storageMwh ?? null,
      fuel: FUELS[plants.fuel[row]],
      technologies,
      status,
      commissionYear,
      retiredYear: getRetiredYear(plantUnits),
      owners: readStakes(stakeIndexes, 0),
      parents: readStakes(stakeIndexes, 1),
      units: plantUnits,
      factors: {
        capacityFactor: factors.capacityFactor[factorsIndex],
        emissionFactor: factors.emissionFactor[factorsIndex],
        ...file.provenances[factors.provenance[factorsIndex]],
      },
      co2History: extras.co2History ? decodeCo2History(extras.co2History) : [],
      siblingIds: extras.siblingIds ?? [],
      sourceId: file.sources[source].id,
      url,
    };
  };
}

export function decodeYear(year: number): number | null {
  return year === NO_YEAR ? null : year;
}
