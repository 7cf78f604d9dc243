import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMw } from '../../../domain/format/format';
import { formatYearRange } from '../../../domain/format/yearRange';
import type { Plant } from '../../../domain/model/plant';
import { STATUS_PROFILES } from '../../../domain/model/status';
import { describeAnnouncement, type Retirement } from '../../../domain/rankings/retirementRows';
import type { RetirementBasis } from '../../../domain/rankings/retiringSoon';
import { formatYearsRemaining } from '../../../domain/timeline/retirement';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { PlantRow } from '../shared/plant/PlantRow';
import { Badge } from '../shared/ui/Badge';
import { Muted } from '../shared/ui/Muted';

interface RetirementRowProps {
  retirement: Retirement;
  basis: RetirementBasis;
  currentYear: number;
}

type DatesProps = RetirementRowProps & { plant: Plant };

export function RetirementRow(props: RetirementRowProps): ReactElement {
  const { retirement, basis } = props;
  const plant = useDataset().plantAt(retirement.row);
  const retiringText = formatMw(retirement.retiringMw);
  const plantText = formatMw(plant.capacityMw);
  const Dates = basis === 'estimated' ? EstimatedDates : AnnouncedDates;
  return (
    <PlantRow
      plant={plant}
      value={retiringText}
      valueCaption={retiringText === plantText ? undefined : `of ${plantText}`}
    >
      <View style={styles.dates}>
        <Dates {...props} plant={plant} />
      </View>
    </PlantRow>
  );
}

/** An announced date comes first. The estimate then has no countdown, which would contradict it. */
function EstimatedDates({ plant, retirement, currentYear }: DatesProps): ReactElement {
  const { year, lastYear } = retirement;
  const announcement = describeAnnouncement(plant, currentYear);
  const estimate = `est. ${formatYearRange(year, lastYear)}`;
  if (announcement !== null) {
    return (
      <>
        <Badge tone="accent" label={announcement} />
        <Muted>{`${estimate} by age`}</Muted>
      </>
    );
  }
  const countdown = formatYearsRemaining(year - currentYear);
  return (
    <>
      <Badge label={estimate} />
      <Muted>{year === lastYear ? countdown : `first unit ${countdown}`}</Muted>
    </>
  );
}

function AnnouncedDates({ plant, retirement: { year }, currentYear }: DatesProps): ReactElement {
  const operating = plant.units.filter(({ status }) => STATUS_PROFILES[status].isOperating);
  const closing = operating.filter(({ announcedYear }) => announcedYear === year);
  const unitNames =
    closing.length < operating.length ? closing.flatMap(({ name }) => name ?? []) : [];
  const countdown = formatYearsRemaining(year - currentYear);
  return (
    <>
      <Badge tone={year < currentYear ? 'caution' : 'accent'} label={`Announced ${year}`} />
      <Muted style={styles.text}>
        {unitNames.length > 0 ? `${countdown} · ${unitNames.join(', ')}` : countdown}
      </Muted>
    </>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  text: { flexShrink: 1 },
});
