import { z } from 'zod';
import type { Fuel } from '../../../domain/model/fuels';
import type { SourceFile } from '../table/sourceFile';
import { listFigures, type AnnualFigure, type Facility } from './registry';

const POWER_SECTOR = 1;
const REQUIRED_FIELDS = ['lon', 'lat', 's', 't', 'iso3', 'cap', 'tw', 'twn', 'twy'];
const YEAR_FIELD = /^e\d{4}$/;

const FUELS_BY_TERM: Partial<Record<string, Fuel[]>> = {
  coal: ['coal'],
  gas: ['gas'],
  oil: ['oil'],
  other_fossil: ['other', 'petcoke'],
  waste: ['waste'],
  biomass: ['biomass'],
};

const valuesSchema = z
  .object({
    fields: z.array(z.string()),
    scale: z.record(z.string(), z.number()),
    delta: z.array(z.string()).max(0, 'delta-encoded fields are not supported'),
    columns: z.array(z.array(z.number().nullable())),
    strings: z.object({ table: z.array(z.string()) }),
  })
  .refine(
    ({ fields }) => REQUIRED_FIELDS.every((field) => fields.includes(field)),
    `"fields" must include ${REQUIRED_FIELDS.join(', ')}`,
  );
const namesSchema = z.object({ columns: z.tuple([z.array(z.string())]) });

/** A power plant in Climate TRACE's files, which also carry Taiwan's reports. */
export interface TraceRow {
  facility: Facility;
  taiwanReport: { reporterName: string; figures: AnnualFigure[] };
}

/** `files` are pairs of a file of values and the file that names its rows. */
export async function readTraceRows(files: SourceFile[]): Promise<TraceRow[]> {
  const rows: TraceRow[] = [];
  for (let index = 0; index < files.length; index += 2) {
    const values = await files[index].readJson(valuesSchema);
    const [names] = (await files[index + 1].readJson(namesSchema)).columns;
    rows.push(...decodeRows(values, names));
  }
  return rows;
}

function decodeRows(values: z.infer<typeof valuesSchema>, names: string[]): TraceRow[] {
  const { fields, scale, columns, strings } = values;
  const unevenField = fields.find((_, index) => columns[index]?.length !== names.length);
  if (unevenField) {
    throw new Error(`Climate TRACE: "${unevenField}" must have ${names.length} values, one a name`);
  }
  const yearFields = fields.filter((field) => YEAR_FIELD.test(field)).sort();
  const years = yearFields.map((field) => Number(field.slice(1)));

  return names.flatMap((name, rowIndex) => {
    const getNumber = (field: string): number =>
      (columns[fields.indexOf(field)][rowIndex] ?? 0) * (scale[field] ?? 1);
    const getText = (field: string): string => strings.table[getNumber(field)];
    if (getNumber('s') !== POWER_SECTOR) return [];

    const position = { lat: getNumber('lat'), lon: getNumber('lon'), isGeocoded: false };
    const facility = {
      // The files have no ids.
      id: `${name} (${getText('t')}) at ${position.lat.toFixed(3)}, ${position.lon.toFixed(3)}`,
      name,
      countryCode: getText('iso3'),
      figures: listFigures(years, yearFields.map(getNumber)),
      isPowerSector: true,
      position,
      fuels: getText('t').split(', ').flatMap(parseFuels),
      capacityMw: getNumber('cap') || undefined,
    };
    const figures = listFigures([getNumber('twy')], [getNumber('tw')]);
    return { facility, taiwanReport: { reporterName: getText('twn'), figures } };
  });
}

function parseFuels(term: string): Fuel[] {
  const fuels = FUELS_BY_TERM[term];
  if (!fuels) throw new Error(`Climate TRACE: unknown fuel "${term}"`);
  return fuels;
}
