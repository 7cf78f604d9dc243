import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/format/format';
import { FUEL_PROFILES, type Fuel } from '../../../domain/model/fuels';
import {
  getAssumedLifeYears,
  LIFE_CHANGES_YEARS,
  type Assumptions,
} from '../../../domain/outlook/fleet';
import { formatAssumedLife, formatLifeChange } from '../../../domain/outlook/outlookBasis';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { Button } from '../shared/ui/Button';
import { RowsCard } from '../shared/ui/Card';
import { Chip } from '../shared/ui/Chip';
import { Fact } from '../shared/ui/Fact';
import { Muted } from '../shared/ui/Muted';
import { Segments } from '../shared/ui/Segments';

const OPTIONS = LIFE_CHANGES_YEARS.map((value) => ({
  value,
  label: value === 0 ? 'Typical' : formatLifeChange(value),
}));

const EXAMPLE_FUELS: Fuel[] = ['coal', 'gas', 'nuclear', 'wind'];

interface LifePickerProps {
  assumptions: Assumptions;
  onChange(lifeChangeYears: number): void;
}

/** A chip that names the assumed life, and opens a sheet that lengthens or shortens it. */
export function LifePicker({ assumptions, onChange }: LifePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { lifeChangeYears } = assumptions;
  return (
    <>
      <Chip
        role="button"
        label={formatAssumedLife(lifeChangeYears)}
        selected={lifeChangeYears !== 0}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Assumed life" onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.content}>
            <Muted>Years added to every fuel’s typical life. Announced dates do not change.</Muted>
            <Segments
              label="Years added"
              options={OPTIONS}
              value={lifeChangeYears}
              onChange={onChange}
            />
            <RowsCard>
              {EXAMPLE_FUELS.map((fuel) => (
                <Fact
                  key={fuel}
                  label={FUEL_PROFILES[fuel].label}
                  value={formatCount(getAssumedLifeYears(fuel, assumptions), 'year')}
                />
              ))}
            </RowsCard>
            <Button mode="contained" onPress={() => setIsOpen(false)}>
              Done
            </Button>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
