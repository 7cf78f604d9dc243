import type { ReactElement } from 'react';
import type { Filter } from '../../../../domain/query/filter';
import { FuelIcon } from '../../shared/plant/FuelIcon';
import { Chip } from '../../shared/ui/Chip';
import type { Criterion } from './criteria';

interface CriterionChipsProps {
  criteria: readonly Criterion[];
  onChange(change: Partial<Filter>): void;
}

/** A chip for each criterion, which a tap removes. */
export function CriterionChips({ criteria, onChange }: CriterionChipsProps): ReactElement[] {
  return criteria.map(({ group, label, fuel, removal }) => (
    <Chip
      key={`${group}:${label}`}
      role="button"
      selected
      label={label}
      spokenLabel={`Remove filter: ${label}`}
      leading={fuel && <FuelIcon fuel={fuel} size={22} />}
      trailingIcon="close"
      onPress={() => onChange(removal)}
    />
  ));
}
