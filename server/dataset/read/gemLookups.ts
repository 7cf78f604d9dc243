import { sumOf } from '../../../domain/util/sum';
import type { SourceFile } from '../table/sourceFile';
import { assertUniqueIds, type Row } from '../table/table';
import { countryIn, wriIdOf, type SourceTotals, type UnitRecord } from './record';

// GEM's coal and oil and gas workbooks supply the fields that its integrated tracker omits.

/** Btu/kWh × kg CO₂/TJ × this = t CO₂/MWh. */
const TJ_PER_BTU = 1.05506e-9;

const COAL_COLUMNS = {
  required: {
    unitId: ['GEM unit/phase ID'],
    country: ['Country/Area'],
    heatRate: ['Heat rate (Btu per kWh)'],
    fuelCo2: ['Emission factor (kg of CO2 per TJ)'],
    phaseOutYear: ['Coal phaseout year'],
  },
};

const OIL_GAS_COLUMNS = {
  required: {
    unitId: ['GEM unit ID', 'GEM unit/phase ID'],
    siteId: ['GEM location ID'],
    otherIds: ['Other IDs (location)'],
  },
};

export interface CoalLookup {
  factsByUnitId: Map<string, Pick<UnitRecord, 'heatRateBtuPerKwh' | 'emissionFactor'>>;
  /** By country code. */
  phaseOutYears: Map<string, number>;
  totals: SourceTotals;
}

export interface OilGasLookup {
  idsBySiteId: Map<string, Pick<UnitRecord, 'wriIds' | 'eiaIds'>>;
  totals: SourceTotals;
}

/** The number in a location or unit id: 600001 for L100000600001. */
export function readGemId<Column extends string>(row: Row<Column>, column: Column): string {
  const text = row.requiredText(column);
  const [, digits] = /^[LG]1(\d{11})$/i.exec(text) ?? row.fail(`"${text}" is not a GEM id`);
  return String(Number(digits));
}

export async function readCoalLookup(file: SourceFile): Promise<CoalLookup> {
  const rows = await file.readTable(COAL_COLUMNS);
  assertUniqueIds(rows, (row) => row.requiredText('unitId'));
  const factsByUnitId: CoalLookup['factsByUnitId'] = new Map();
  const phaseOutYears = new Map<string, number>();
  for (const row of rows) {
    const year = row.year('phaseOutYear');
    if (year !== null) phaseOutYears.set(countryIn(row, 'country'), year);
    const heatRateBtuPerKwh = row.number('heatRate', 0);
    const co2KgPerTj = row.number('fuelCo2', 0);
    if (!heatRateBtuPerKwh || !co2KgPerTj) continue;
    const emissionFactor = heatRateBtuPerKwh * co2KgPerTj * TJ_PER_BTU;
    factsByUnitId.set(readGemId(row, 'unitId'), { heatRateBtuPerKwh, emissionFactor });
  }
  const factorSum = sumOf([...factsByUnitId.values()], (facts) => facts.emissionFactor ?? 0);
  const totals = { rows: rows.length, 'mean kg CO₂ per MWh': (1000 * factorSum) / rows.length };
  return { factsByUnitId, phaseOutYears, totals };
}

export async function readOilGasLookup(file: SourceFile): Promise<OilGasLookup> {
  const rows = await file.readTable(OIL_GAS_COLUMNS);
  assertUniqueIds(rows, (row) => row.requiredText('unitId'));
  const idsBySiteId: OilGasLookup['idsBySiteId'] = new Map();
  for (const row of rows) {
    const text = row.text('otherIds')?.toUpperCase();
    if (!text) continue;
    const eiaIds = [...text.matchAll(/\bEIA: ?(\d+)/g)].map(([, id]) => Number(id));
    const wriIds = [...text.matchAll(/WORLD RESOURCES INSTITUTE: ?(\w+)/g)].map(([, id]) => id);
    idsBySiteId.set(readGemId(row, 'siteId'), {
      eiaIds,
      wriIds: [...eiaIds.map(wriIdOf), ...wriIds],
    });
  }
  return { idsBySiteId, totals: { rows: rows.length } };
}
