import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Criterion } from '../../../../domain/query/criteria';
import type { FilterSpec } from '../../../../domain/query/filter';
import { Chip } from '../../shared/ui/Chip';

/** How long a removed chip keeps its space, so that a double tap cannot hit the next one. */
const GAP_DURATION_MS = 500;

/** A long label is truncated, so that its × stays on the screen even beside the Back chip. */
const BACK_CHIP_SPACE = 112;

interface CriterionChipsProps {
  criteria: readonly Criterion[];
  onChange(change: Partial<FilterSpec>): void;
}

/** A chip for each criterion, which a tap removes. */
export function CriterionChips({ criteria, onChange }: CriterionChipsProps): ReactElement[] {
  const maxWidth = useWindowDimensions().width - BACK_CHIP_SPACE;
  const [gap, setGap] = useState<{ index: number; criterion: Criterion } | null>(null);
  useEffect(() => {
    if (!gap) return;
    const timer = setTimeout(() => setGap(null), GAP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [gap]);

  function removeCriterion(criterion: Criterion): void {
    setGap({ index: criteria.indexOf(criterion), criterion: { ...criterion, key: 'gap' } });
    onChange(criterion.removal);
  }

  const slots = [...criteria];
  if (gap) slots.splice(gap.index, 0, gap.criterion);
  return slots.map((criterion) => {
    const isGap = criterion === gap?.criterion;
    return (
      <View key={criterion.key} aria-hidden={isGap} style={[{ maxWidth }, isGap && styles.gap]}>
        <Chip
          role="button"
          selected
          label={criterion.label}
          spokenLabel={`Remove filter: ${criterion.label}`}
          trailingIcon="close"
          onPress={() => removeCriterion(criterion)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  gap: { opacity: 0, pointerEvents: 'box-only' },
});
