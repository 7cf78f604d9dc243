import { z } from 'zod';
import { fold } from '../../../domain/util/fold';
import { countryCodeOf } from '../geo/countries';
import type { SourceFile } from '../table/sourceFile';
import { listFigures, type Facility, type Registry } from './registry';

const COMBUSTION_GROUP = 0;
/** The UK publishes no activity. */
const UNPUBLISHED_GROUP = 9;
const NORTHERN_IRELAND_REGISTRY = 'XI';

const emissionsSchema = z
  .object({
    years: z.array(z.int()),
    rows: z.array(
      z.tuple([
        z.string().regex(/^[A-Z]{2}$/, 'a registry code must be two capital letters'),
        z.string().regex(/^\d+$/, 'an installation id must be digits'),
        z.string().describe('name'),
        z.int().describe('activity group'),
        z.array(z.number().nonnegative().nullable()).describe('tonnes by year'),
        z.number().min(-180).max(180).nullable().describe('longitude'),
        z.number().min(-90).max(90).nullable().describe('latitude'),
      ]),
    ),
  })
  .refine(
    ({ years, rows }) => rows.every(([, , , , co2Values]) => co2Values.length === years.length),
    'every row must have one value for each of "years"',
  );

const POSITION_COLUMNS = {
  required: { id: ['installation_id'], lat: ['latitude'], lon: ['longitude'] },
};
const SECTOR_COLUMNS = { required: { id: ['id'], nace: ['nace'] } };

/** Electricity and steam supply. 35.2 is gas distribution. */
const POWER_NACE_CODE = /^35($|\.[13])/;
/** Matches folded names. */
const POWER_PLANT_NAME =
  /power|ccgt|\bchp\b|cogen|generat|kraftwerk|\b(hkw|gud)\b|ele[ck]tr[aio](c|rn|wn)|termoele|ciclo combina/;
const REFINERY_NAME = /r[ae]ff?iner/;
/** Boiler houses and pipeline compressors, which also have the sector code 35. */
const NO_GENERATOR_NAME =
  /kompresor|heizwerk|\bfhw\b|hilfs|\bcieplownia|kotlownia|vytopna|chaufferie/;

/** Verified emissions of the EU and UK Emissions Trading Systems. */
export const ets: Registry = {
  id: 'ets',
  basis: 'reported',
  async readFacilities(emissionsFile, positionsFile, sectorsFile) {
    const { years, rows } = await emissionsFile.readJson(emissionsSchema);
    const geocodedPositions = await readGeocodedPositions(positionsFile);
    const naceCodes = await readNaceCodes(sectorsFile);

    return rows.flatMap(([registryCode, installationId, name, group, co2Values, lon, lat]) => {
      const id = `${registryCode}_${installationId}`;
      const naceCode = naceCodes.get(id) ?? '';
      const foldedName = fold(name);
      const isPowerSector =
        POWER_PLANT_NAME.test(foldedName) ||
        (POWER_NACE_CODE.test(naceCode) && !REFINERY_NAME.test(foldedName));
      const isCombustion = group === COMBUSTION_GROUP || group === UNPUBLISHED_GROUP;
      const isFactory = !isCombustion || (naceCode !== '' && !isPowerSector);
      if (isFactory || NO_GENERATOR_NAME.test(foldedName)) return [];
      return {
        id,
        name,
        countryCode: getCountryCode(registryCode),
        figures: listFigures(years, co2Values),
        isPowerSector,
        position:
          lat === null || lon === null
            ? geocodedPositions.get(id)
            : { lat, lon, isGeocoded: false },
      };
    });
  },
};

function getCountryCode(registryCode: string): string {
  const code = registryCode === NORTHERN_IRELAND_REGISTRY ? 'GBR' : countryCodeOf(registryCode);
  if (!code) throw new Error(`The ETS registry code "${registryCode}" is not a country code`);
  return code;
}

async function readGeocodedPositions(file: SourceFile): Promise<Map<string, Facility['position']>> {
  const rows = await file.readTable(POSITION_COLUMNS);
  return new Map(
    rows.map((row) => {
      const lat = row.requiredNumber('lat', -90, 90);
      const lon = row.requiredNumber('lon', -180, 180);
      return [row.requiredText('id'), { lat, lon, isGeocoded: true }];
    }),
  );
}

async function readNaceCodes(file: SourceFile): Promise<Map<string, string | null>> {
  const rows = await file.readTable(SECTOR_COLUMNS);
  return new Map(rows.map((row) => [row.requiredText('id'), row.text('nace')]));
}
