import { useMemo, type ReactElement } from 'react';
import { describeTotalCapacity, describeTotalCo2 } from '../../../domain/citation/totalBasis';
import { co2, formatNumber, power } from '../../../domain/format/format';
import { describeEquityTotal } from '../../../domain/owners/equityBasis';
import { sumHoldings, type Holding } from '../../../domain/owners/holdings';
import { useDataset } from '../../services/dataset/useDataset';
import { CitedFigures } from '../shared/share/CitedFigures';

interface HoldingsFiguresProps {
  subject: string;
  holdings: Holding[];
}

/** The totals of `holdings`, each with its citation. */
export function HoldingsFigures({ subject, holdings }: HoldingsFiguresProps): ReactElement {
  const dataset = useDataset();
  const rows = useMemo(() => holdings.map(({ row }) => row), [holdings]);
  const { plantCount, capacityMw, annualCo2T } = sumHoldings(dataset, holdings);
  const capacityBasis = describeEquityTotal(dataset, describeTotalCapacity(dataset, rows));
  const co2Basis = describeEquityTotal(dataset, describeTotalCo2(dataset, rows));
  const figures = [
    { label: 'Capacity', ...power(capacityMw), basis: capacityBasis },
    ...(annualCo2T > 0 ? [{ label: 'CO₂ a year', ...co2(annualCo2T), basis: co2Basis }] : []),
    { label: plantCount === 1 ? 'Plant' : 'Plants', value: formatNumber(plantCount) },
  ];
  return <CitedFigures subject={subject} figures={figures} />;
}
