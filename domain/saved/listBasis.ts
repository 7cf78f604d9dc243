import type { Basis } from '../citation/basis';
import { getStatedCo2Basis } from '../citation/plantBasis';
import { describeTotalCo2 } from '../citation/totalBasis';
import type { Dataset } from '../dataset/dataset';
import { formatPct } from '../format/format';
import { CO2_BASES } from '../model/factors';
import { computeTotals } from '../query/totals';
import { sharePct, sumOf } from '../util/sum';

/** The basis of a list's CO₂ total, labelled by its largest part: "Reported" or "67% reported". */
export function describeListCo2(dataset: Dataset, rows: readonly number[]): Basis {
  const { plants, factors, provenances } = dataset;
  const bases = provenances.map(getStatedCo2Basis);
  const parts = Object.entries(CO2_BASES)
    .map(([basis, label]) => {
      const basisRows = rows.filter(
        (row) => bases[factors.provenance[plants.factors[row]]] === basis,
      );
      return { label, co2T: computeTotals(dataset, basisRows).annualCo2T };
    })
    .filter(({ co2T }) => co2T > 0)
    .sort((a, b) => b.co2T - a.co2T);

  const basis = describeTotalCo2(dataset, rows);
  if (parts.length === 0) return basis;
  const [{ label, co2T }] = parts;
  if (parts.length === 1) return { ...basis, label };
  const totalT = sumOf(parts, (part) => part.co2T);
  return { ...basis, label: `${formatPct(sharePct(co2T, totalT))} ${label.toLowerCase()}` };
}
