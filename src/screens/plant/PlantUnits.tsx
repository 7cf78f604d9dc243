import { useState, type ReactElement } from 'react';
import { formatMw } from '../../../domain/format/format';
import { type Plant, type Unit } from '../../../domain/model/plant';
import { STATUS_PROFILES, STATUSES } from '../../../domain/model/status';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { ListRow } from '../shared/ui/ListRow';
import { Section } from '../shared/ui/Section';

const SHOWN_AT_FIRST = 6;

function yearsOf({ startYear, retiredYear, announcedYear, status }: Unit): string {
  return [
    startYear === null ? 'Start unknown' : `Started ${startYear}`,
    retiredYear !== null && `closed ${retiredYear}`,
    announcedYear !== null && !STATUS_PROFILES[status].isClosed && `to close in ${announcedYear}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function PlantUnits({ plant }: { plant: Plant }): ReactElement {
  const [showsAll, setShowsAll] = useState(plant.units.length <= SHOWN_AT_FIRST + 1);
  const units = STATUSES.flatMap((status) => plant.units.filter((unit) => unit.status === status));
  const isMixed = units.some((unit) => unit.status !== plant.status);

  return (
    <Section
      title="Units"
      caption={isMixed ? `Capacity counts the ${plant.status} units only` : undefined}
    >
      <RowsCard>
        {(showsAll ? units : units.slice(0, SHOWN_AT_FIRST)).map((unit, position) => (
          <ListRow
            key={position}
            testID="unit-row"
            title={unit.name ?? (units.length === 1 ? 'Whole plant' : 'Unnamed unit')}
            subtitle={yearsOf(unit)}
            value={formatMw(unit.capacityMw)}
            valueCaption={STATUS_PROFILES[unit.status].label}
          />
        ))}
        {!showsAll && (
          <Button onPress={() => setShowsAll(true)}>Show all {units.length} units</Button>
        )}
      </RowsCard>
    </Section>
  );
}
