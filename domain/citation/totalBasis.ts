import type { Dataset } from '../dataset/dataset';
import { annualCo2T } from '../emissions/emissions';
import { formatPct } from '../format/format';
import type { Co2Basis } from '../model/factors';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { selectRows } from '../query/selection';
import { oncePer } from '../util/memo';
import { sharePct, sumOf } from '../util/sum';
import { findSources, type Basis } from './basis';
import { getCo2SourceIds, getStatedCo2Basis } from './plantBasis';

type DescribeTotal = (dataset: Dataset, rows: readonly number[]) => Basis;

const LABEL = 'Listed plants';

const CO2_BASIS_PHRASES: Record<Co2Basis, string> = {
  reported: 'reported figures',
  modelled: 'modelled figures',
  estimated: 'our estimates',
};

/** Caches by the identity of both arguments, since `rows` can hold every plant. */
function memoizeBySelection(describe: DescribeTotal): DescribeTotal {
  const getDescriber = oncePer((dataset: Dataset) =>
    oncePer((rows: readonly number[]) => describe(dataset, rows)),
  );
  return (dataset, rows) => getDescriber(dataset)(rows);
}

/** The basis of a count or capacity total of the plants in `rows`. */
export const describeTotalCapacity = memoizeBySelection((dataset, rows) => ({
  label: LABEL,
  method:
    'The sum of the plants that our sources list one by one. Rooftop solar and most small plants are in no list.',
  sources: findSources(dataset, getPlantSourceIds(dataset, rows)),
}));

/** The basis of the annual CO₂ total of the plants in `rows`. */
export const describeTotalCo2 = memoizeBySelection((dataset, rows) => {
  const co2TByProvenance = sumCo2ByProvenance(dataset, rows);
  const parts = dataset.provenances
    .map((provenance, index) => ({ provenance, co2T: co2TByProvenance[index] }))
    .filter(({ co2T }) => co2T > 0)
    .sort((a, b) => b.co2T - a.co2T);
  const totalT = sumOf(parts, ({ co2T }) => co2T);
  const shares = Object.entries(CO2_BASIS_PHRASES).flatMap(([basis, phrase]) => {
    const basisT = sumOf(parts, ({ provenance, co2T }) =>
      getStatedCo2Basis(provenance) === basis ? co2T : 0,
    );
    return basisT > 0 ? `${phrase} (${formatPct(sharePct(basisT, totalT))})` : [];
  });

  const sentences = ['The sum of each listed plant’s direct fossil CO₂ in one year.'];
  if (shares.length > 0) sentences.push(`It rests on ${shares.join(' and ')}.`);
  const co2SourceIds = parts.flatMap(({ provenance }) => getCo2SourceIds(provenance));
  return {
    label: LABEL,
    method: sentences.join(' '),
    sources: findSources(dataset, [...co2SourceIds, ...getPlantSourceIds(dataset, rows)]),
  };
});

/** The sources that list the plants which `filter` selects. By default, all operating plants. */
export function findPlantSources(dataset: Dataset, filter: Partial<Filter> = {}): Basis['sources'] {
  return describeTotalCapacity(dataset, selectRows(dataset, { ...DEFAULT_FILTER, ...filter }))
    .sources;
}

function getPlantSourceIds({ plants, kinds, sources }: Dataset, rows: readonly number[]): string[] {
  const { kind } = plants;
  const { source } = kinds;
  const isUsed = new Uint8Array(sources.length);
  for (let index = 0, count = rows.length; index < count; index++) {
    isUsed[source[kind[rows[index]]]] = 1;
  }
  return sources.filter((_, index) => isUsed[index]).map(({ id }) => id);
}

function sumCo2ByProvenance(dataset: Dataset, rows: readonly number[]): Float64Array {
  const { factors: factorsIndexByRow, operatingMw } = dataset.plants;
  const { capacityFactor, emissionFactor, provenance } = dataset.factors;
  const co2T = new Float64Array(dataset.provenances.length);
  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    const factorsIndex = factorsIndexByRow[row];
    if (emissionFactor[factorsIndex] === 0) continue;
    co2T[provenance[factorsIndex]] += annualCo2T(operatingMw[row], {
      capacityFactor: capacityFactor[factorsIndex],
      emissionFactor: emissionFactor[factorsIndex],
    });
  }
  return co2T;
}
