import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { STATUSES, retiredYearOf, type Plant, type Stake, type Unit } from '../model/plant';
import { positionsOf, rowAt } from './columns';
import { NO_YEAR, STEPS_PER_DEGREE, type DatasetFile, type PlantExtras } from './format';
import { impliedUnit, impliedUrl } from './implied';
import type { PlantColumns } from './plantColumns';
import { splitCells, textReader } from './textColumn';

type OpenFile = Omit<DatasetFile, 'plants'> & { plants: PlantColumns };

/** Gathers a row's values from every column into a `Plant`. */
export function plantReader(file: OpenFile): (row: number) => Plant {
  const { plants, kinds, units, stakes, countries } = file;
  const shares = new Map(file.borderShares.map((share) => [share.row, share]));
  const idAt = textReader(file.ids);
  const nameAt = textReader(file.names);
  const otherNamesAt = textReader(file.otherNames);
  const extrasAt = textReader(file.extras);
  const unitNameAt = textReader(file.unitNames);
  const companyAt = textReader(file.companies);

  const unitsOf = (row: number): Unit[] =>
    positionsOf(units.row, row).map((at) => ({
      name: unitNameAt(at) || null,
      capacityMw: units.capacityMw[at],
      status: STATUSES[units.status[at]],
      startYear: yearOrNull(units.startYear[at]),
      retiredYear: yearOrNull(units.retiredYear[at]),
      announcedYear: yearOrNull(units.announcedYear[at]),
    }));

  const stakesAt = (positions: number[], isParent: 0 | 1): Stake[] =>
    positions
      .filter((at) => stakes.isParent[at] === isParent)
      .map((at) => ({ name: companyAt(stakes.company[at]), sharePct: stakes.sharePct[at] }));

  return (row) => {
    const name = nameAt(row);
    const extras = JSON.parse(extrasAt(row) || '{}') as PlantExtras;
    const country = countries[plants.country[row]];
    const share = shares.get(row);
    const source = kinds.source[plants.kind[row]];
    const stakePositions = positionsOf(stakes.ownership, plants.ownership[row]);
    const capacityMw = plants.capacityMw[row];
    const status = STATUSES[plants.status[row]];
    const commissionYear = yearOrNull(plants.commissionYear[row]);
    const plantUnits = unitsOf(row);
    if (plantUnits.length === 0)
      plantUnits.push(impliedUnit({ capacityMw, status, commissionYear }));
    const { url = impliedUrl(file.urlPrefixes[source], name) } = extras;

    return {
      id: idAt(row),
      name,
      otherNames: splitCells(otherNamesAt(row)),
      countryCode: country.code,
      countryName: country.name,
      continent: CONTINENTS[plants.continent[row]],
      sharedWith: share
        ? { countryCode: countries[share.country].code, capacityMw: share.capacityMw }
        : null,
      lat: plants.latSteps[row] / STEPS_PER_DEGREE,
      lon: plants.lonSteps[row] / STEPS_PER_DEGREE,
      capacityMw,
      fuel: FUELS[plants.fuel[row]],
      technology: extras.technology ?? null,
      status,
      commissionYear,
      retiredYear: retiredYearOf(plantUnits),
      owners: stakesAt(stakePositions, 0),
      parents: stakesAt(stakePositions, 1),
      units: plantUnits,
      factors: rowAt(file.factors, plants.factors[row]),
      siblingIds: extras.siblingIds ?? [],
      sourceId: file.sources[source].id,
      url,
    };
  };
}

function yearOrNull(year: number): number | null {
  return year === NO_YEAR ? null : year;
}
