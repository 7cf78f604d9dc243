import { memo, type ReactElement } from 'react';
import { formatIntensity } from '../../../domain/format/energy';
import { formatCount } from '../../../domain/format/format';
import { findBestHours } from '../../../domain/grid/bestHours';
import type { WallClock } from '../../../domain/grid/wallClock';
import type { UsualHours } from '../../../domain/grid/wire';
import { useNowMs } from '../../services/clock';
import { Card } from '../shared/ui/Card';
import { Figures } from '../shared/ui/Figures';
import { Section } from '../shared/ui/Section';
import { ForecastSection } from './ForecastSection';
import type { SnapshotProps } from './SnapshotProps';

/** The publisher's forecast if it has a window ahead, else the usually cleanest hours. */
export const BestHoursSection = memo(function BestHoursSection({ snapshot, clock }: SnapshotProps) {
  const nowMs = useNowMs();
  const bestHours = findBestHours(snapshot, nowMs);
  if (!bestHours) return null;
  if (bestHours.basis === 'history') {
    return (
      <UsualHoursSection
        usualHours={bestHours.usualHours}
        isFlat={bestHours.isFlat}
        clock={clock}
      />
    );
  }
  return (
    <ForecastSection
      snapshot={snapshot}
      clock={clock}
      forecast={bestHours.forecast}
      bestWindow={bestHours.window}
      nowMs={nowMs}
    />
  );
});

interface UsualHoursSectionProps {
  usualHours: UsualHours;
  isFlat: boolean;
  clock: WallClock;
}

function UsualHoursSection({ usualHours, isFlat, clock }: UsualHoursSectionProps): ReactElement {
  const { startTime, endTime, carbonIntensityGPerKwh, dayMeanGPerKwh, dayCount } = usualHours;
  const dayMean = formatIntensity(dayMeanGPerKwh);
  const figure = isFlat
    ? {
        value: 'Similar all day',
        label: `No time of day was clearly below the mean of ${dayMean}.`,
      }
    : {
        value: `${startTime}–${endTime}`,
        label: `${formatIntensity(carbonIntensityGPerKwh)} on average, against ${dayMean} all day. ${clock.name}.`,
      };
  return (
    <Section
      title="Usually cleanest hours"
      caption={`From ${formatCount(dayCount, 'day')} of history. Not a forecast.`}
    >
      <Card testID="usual-hours">
        <Figures figures={[figure]} />
      </Card>
    </Section>
  );
}
