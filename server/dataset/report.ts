import type { DatasetContent } from '../../domain/dataset/content';
import { formatCount, formatNumber } from '../../domain/format/format';
import { FUELS } from '../../domain/model/fuels';
import type { Plant } from '../../domain/model/plant';
import { STATUS_PROFILES, STATUSES } from '../../domain/model/status';
import { totalCo2T } from './co2/estimate';
import { capacityMwOf } from './plants/assemble';
import { CORRECTIONS, type Correction } from './plants/corrections';
import type { Selection } from './plants/select';
import { unitsIn, type RowResult, type UnitRecord } from './read/record';
import { groupBy } from './util/collections';

/** What the build did, and what an operator should look over before serving it. */
export function formatReport(
  content: DatasetContent,
  selection: Selection,
  linkSections: Record<string, string[]>,
): string[] {
  const operating = content.plants.filter(({ status }) => STATUS_PROFILES[status].isOperating);
  const byFuel = groupBy(operating, (plant) => plant.fuel);
  const unitsByStatus = groupBy(
    content.plants.flatMap(({ units }) => units),
    (unit) => unit.status,
  );
  const unused = CORRECTIONS.filter((correction) => !selection.corrections.has(correction));

  const sections: Record<string, string[]> = {
    'WRI plants over 300 MW with no match in GEM, left out': largestFirst(selection.unmatched),
    'Far outside their country, left out': largestFirst(selection.misplaced),
    Corrections: [...selection.corrections].map(correctionLine),
    'Corrections that match no row': unused.map(correctionLine),
    ...linkSections,
    Rows: [...selection.rows].map(([source, results]) => rowsLine(source, results)),
    'Units by status': STATUSES.flatMap((status) => {
      const units = unitsByStatus.get(status);
      return units ? `${status}: ${formatNumber(capacityMwOf(units) / 1000, 1)} GW` : [];
    }),
    'Operating plants': [
      ...FUELS.map((fuel) => formatFleetLine(fuel, byFuel.get(fuel) ?? [])),
      formatFleetLine('total', operating),
    ],
  };
  return Object.entries(sections).flatMap(([title, lines]) =>
    lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`)] : [],
  );
}

function megatonnes(co2T: number): string {
  return `${formatNumber(co2T / 1e6, 2)} Mt`;
}

function largestFirst(units: readonly UnitRecord[]): string[] {
  return [...units]
    .sort((a, b) => b.capacityMw - a.capacityMw)
    .map(
      ({ plantName, countryCode, fuel, capacityMw, lat, lon }) =>
        `${plantName} (${countryCode}, ${fuel}, ${formatNumber(capacityMw)} MW) at ${lat}, ${lon}`,
    );
}

function correctionLine({ where, reason }: Correction): string {
  return `${where.plantName}: ${reason}`;
}

function rowsLine(source: string, results: readonly RowResult[]): string {
  const reasons = results.flatMap((result) => ('reason' in result ? result.reason : []));
  return [
    `${source}: ${formatNumber(results.length)} read`,
    `${formatNumber(unitsIn(results).length)} kept`,
    ...[...groupBy(reasons, String)].map(
      ([why, { length }]) => `${formatNumber(length)} dropped (${why})`,
    ),
  ].join(', ');
}

function formatFleetLine(label: string, plants: readonly Plant[]): string {
  const cells = [
    formatCount(plants.length, 'plant'),
    `${formatNumber(capacityMwOf(plants) / 1000, 1)} GW`,
    `${megatonnes(totalCo2T(plants))} CO₂`,
  ];
  return label.padEnd(15) + cells.map((cell) => cell.padStart(18)).join('');
}
