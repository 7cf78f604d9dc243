import type { ReactElement } from 'react';
import type { Criterion } from '../../../../domain/query/criteria';
import type { FilterSpec } from '../../../../domain/query/filter';
import { Chip } from '../../shared/ui/Chip';

interface CriterionChipsProps {
  criteria: readonly Criterion[];
  onChange(change: Partial<FilterSpec>): void;
}

/** A chip for each criterion, which a tap removes. */
export function CriterionChips({ criteria, onChange }: CriterionChipsProps): ReactElement[] {
  return criteria.map(({ key, label, removal }) => (
    <Chip
      key={key}
      role="button"
      selected
      label={label}
      spokenLabel={`Remove filter: ${label}`}
      trailingIcon="close"
      onPress={() => onChange(removal)}
    />
  ));
}
