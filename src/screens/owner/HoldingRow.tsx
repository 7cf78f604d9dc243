import type { ReactElement } from 'react';
import { formatPct } from '../../../domain/format/format';
import type { Holding } from '../../../domain/owners/holdings';
import { useDataset } from '../../services/dataset/useDataset';
import { PlantRow } from '../shared/plant/PlantRow';

export function HoldingRow({ holding }: { holding: Holding }): ReactElement {
  const { row, role, sharePct } = holding;
  const part =
    sharePct === null ? `${role}, no share stated` : `${formatPct(sharePct, 1)} as ${role}`;
  return <PlantRow plant={useDataset().plantAt(row)} valueCaption={part} />;
}
