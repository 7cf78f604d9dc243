import type { ReactElement } from 'react';
import { STATUS_LABELS, type Status } from '../../../../domain/model/plant';
import { Badge } from '../ui/Badge';

/** Marks a plant or unit that is not operating. */
export function StatusBadge({ status }: { status: Status }): ReactElement | null {
  if (status === 'operating') return null;
  return (
    <Badge label={STATUS_LABELS[status]} tone={status === 'mothballed' ? 'caution' : 'neutral'} />
  );
}
