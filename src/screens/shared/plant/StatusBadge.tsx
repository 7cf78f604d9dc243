import type { ReactElement } from 'react';
import { STATUS_PROFILES, type Status } from '../../../../domain/model/status';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/tone';

const TONES: Record<Status, Tone | null> = {
  operating: null,
  construction: 'accent',
  planned: 'neutral',
  mothballed: 'caution',
  retired: 'neutral',
  other: 'neutral',
};

/** Marks a plant or unit that is not operating. */
export function StatusBadge({ status }: { status: Status }): ReactElement | null {
  const tone = TONES[status];
  return tone && <Badge label={STATUS_PROFILES[status].label} tone={tone} />;
}
