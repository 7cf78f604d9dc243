import { CONTINENTS } from '../model/continents';
import { FUELS } from '../model/fuels';
import { STATUSES } from '../model/status';
import { messageOf } from '../util/errors';
import { removeFloatNoise } from '../util/sum';
import type { Dataset } from './dataset';
import { NO_REGION, NO_YEAR, STEPS_PER_DEGREE, type Columns, type CompanyLinkRow } from './format';
import { headerSchema } from './headerSchema';
import { unpackText, type TextColumn } from './textColumn';

/** Inclusive. */
type Limits = readonly [min: number, max: number];

const YEAR: Limits = [NO_YEAR, 9999];
const NON_NEGATIVE: Limits = [0, Number.MAX_VALUE];
const FLAG: Limits = [0, 1];
const PERCENT: Limits = [0, 100];

const getIndexLimits = ({ length }: ArrayLike<unknown>): Limits => [0, length - 1];

class InvalidDatasetError extends Error {
  constructor(reason: string) {
    super(`The plant file is invalid: ${reason}`);
  }
}

/**
 * Throws unless every field and reference of `dataset` can be read. This reads every value, so it
 * runs once, before the server or the app switches to a file. A checksum covers later launches.
 */
export function validateDataset(dataset: Dataset): void {
  if (dataset.count === 0) throw new InvalidDatasetError('it has no plants');
  const issue = headerSchema.safeParse(dataset).error?.issues[0];
  if (issue) throw new InvalidDatasetError(`${issue.path.join('.')}: ${issue.message}`);
  validateTables(dataset);
  validateCompanies(dataset);
  validateTexts(dataset);
}

function validateTables(dataset: Dataset): void {
  const { plants, kinds, factors, units, borderShares } = dataset;
  const row = getIndexLimits(plants.kind);
  const country = getIndexLimits(dataset.countries);
  const status = getIndexLimits(STATUSES);
  const technologySet = getIndexLimits(dataset.technologySets);

  validateTable('kinds', kinds, {
    fuel: getIndexLimits(FUELS),
    status,
    country,
    secondCountry: country,
    continent: getIndexLimits(CONTINENTS),
    source: getIndexLimits(dataset.sources),
  });
  validateTable('factors', factors, {
    capacityFactor: [0, 1],
    emissionFactor: NON_NEGATIVE,
    provenance: getIndexLimits(dataset.provenances),
  });
  validateTable('plants', plants, {
    kind: getIndexLimits(kinds.fuel),
    latSteps: [-90 * STEPS_PER_DEGREE, 90 * STEPS_PER_DEGREE],
    lonSteps: [-180 * STEPS_PER_DEGREE, 180 * STEPS_PER_DEGREE],
    capacityMw: [Number.MIN_VALUE, Number.MAX_VALUE],
    commissionYear: YEAR,
    ownership: NON_NEGATIVE,
    factors: getIndexLimits(factors.provenance),
    region: [NO_REGION, dataset.regions.length - 1],
    technologySet,
    isLocationApproximate: FLAG,
  });
  validateTable('units', units, {
    row,
    capacityMw: NON_NEGATIVE,
    status,
    technologySet,
    startYear: YEAR,
    retiredYear: YEAR,
    announcedYear: YEAR,
  });
  validateTable(
    'borderShares',
    {
      row: borderShares.map((share) => share.row),
      country: borderShares.map((share) => share.country),
    },
    { row, country },
  );
}

function validateCompanies(dataset: Dataset): void {
  const { stakes, unitOwnerships, companyLinks, companyAliases } = dataset;
  const names = readLines('companies', dataset.companies);
  const company = getIndexLimits(names);
  const ownership = NON_NEGATIVE;
  validateTable('stakes', stakes, { ownership, company, isParent: FLAG, sharePct: PERCENT });
  if (unitOwnerships) {
    const row = getIndexLimits(dataset.plants.kind);
    validateTable('unitOwnerships', unitOwnerships, { row, unitOffset: NON_NEGATIVE, ownership });
  }
  if (!companyLinks) return;
  validateLength(
    'companyAliases',
    readLines('companyAliases', companyAliases).length,
    names.length,
  );
  validateTable('companyLinks', companyLinks, {
    company,
    holder: company,
    sharePct: PERCENT,
    isAssumed: FLAG,
  });
  validateLinkGraph(companyLinks, names);
}

/** A cycle, or holders with over 100% of a company, would count its MW twice. */
function validateLinkGraph(links: Columns<CompanyLinkRow>, names: readonly string[]): void {
  const heldPctByCompany = new Map<number, number>();
  links.company.forEach((company, index) => {
    const heldPct = (heldPctByCompany.get(company) ?? 0) + links.sharePct[index];
    heldPctByCompany.set(company, heldPct);
    if (heldPctByCompany.has(links.holder[index])) {
      throw new InvalidDatasetError(`companyLinks[${index}] is out of order or closes a cycle`);
    }
    if (removeFloatNoise(heldPct) > 100) {
      throw new InvalidDatasetError(`companyLinks hold ${heldPct}% of "${names[company]}"`);
    }
  });
}

/** Checks that each column in `limitsByColumn` exists, is as long as the first and is in range. */
function validateTable<Column extends string>(
  tableName: string,
  table: Record<NoInfer<Column>, ArrayLike<number | null>> | undefined,
  limitsByColumn: Record<Column, Limits>,
): void {
  let rowCount: number | undefined;
  for (const columnName in limitsByColumn) {
    const name = `${tableName}.${columnName}`;
    const column = table?.[columnName];
    if (column?.length === undefined) throw new InvalidDatasetError(`${name} is missing`);
    rowCount ??= column.length;
    validateLength(name, column.length, rowCount);

    const [min, max] = limitsByColumn[columnName];
    for (let index = 0; index < rowCount; index++) {
      const value = column[index];
      if (value === null || (value >= min && value <= max)) continue;
      throw new InvalidDatasetError(`${name}[${index}] is ${value}, expected ${min} to ${max}`);
    }
  }
}

function validateTexts(dataset: Dataset): void {
  for (const name of ['ids', 'names', 'otherNames', 'extras'] as const) {
    validateLength(name, readLines(name, dataset[name]).length, dataset.count);
  }
  validateLength(
    'unitNames',
    readLines('unitNames', dataset.unitNames).length,
    dataset.units.row.length,
  );
  try {
    JSON.parse(`[${unpackText(dataset.extras).filter(Boolean).join()}]`);
  } catch (error) {
    throw new InvalidDatasetError(`extras: ${messageOf(error)}`);
  }
}

function readLines(name: string, column: TextColumn | undefined): string[] {
  if (!Array.isArray(column)) throw new InvalidDatasetError(`${name} is missing`);
  return unpackText(column);
}

function validateLength(name: string, length: number, expectedLength: number): void {
  if (length === expectedLength) return;
  throw new InvalidDatasetError(`${name} has ${length} values, expected ${expectedLength}`);
}
