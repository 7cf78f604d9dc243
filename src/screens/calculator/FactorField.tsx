import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseDecimal } from '../../../domain/format/typedNumber';
import {
  CAPACITY_FACTOR_BASES,
  EMISSION_FACTOR_BASES,
  type Factors,
} from '../../../domain/model/factors';
import type { FactorName } from '../../../domain/saved/calculator';
import { space, useAppTheme } from '../../theme';
import { IconButton } from '../shared/ui/Button';
import { Muted } from '../shared/ui/Muted';
import { TextField } from '../shared/ui/TextField';

const FIELDS: Record<
  FactorName,
  { label: string; unit: string; basisOf(factors: Factors): string }
> = {
  capacityFactor: {
    label: 'Capacity factor',
    unit: '0 to 1',
    basisOf: (factors) => CAPACITY_FACTOR_BASES[factors.capacityFactorBasis],
  },
  emissionFactor: {
    label: 'Emission factor',
    unit: 't/MWh',
    basisOf: (factors) => EMISSION_FACTOR_BASES[factors.emissionFactorBasis],
  },
};

interface FactorFieldProps {
  name: FactorName;
  /** The plant's own factors, to which the field resets. */
  factors: Factors;
  text: string;
  error?: string;
  onChange(text: string): void;
  onReset(): void;
}

export function FactorField({
  name,
  factors,
  text,
  error,
  onChange,
  onReset,
}: FactorFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const { label, unit, basisOf } = FIELDS[name];
  const isOverridden = parseDecimal(text) !== factors[name];
  return (
    <TextField
      label={label}
      value={text}
      error={error}
      help={isOverridden ? `Your value. ${basisOf(factors)}: ${factors[name]}` : basisOf(factors)}
      inputMode="decimal"
      enterKeyHint="done"
      onChangeText={onChange}
      trailing={
        <>
          <Muted style={!isOverridden && styles.unit}>{unit}</Muted>
          {isOverridden && (
            <IconButton
              icon="restore"
              label={`Reset ${label.toLowerCase()}`}
              iconColor={colors.primary}
              onPress={() => onReset()}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ unit: { marginRight: space.md } });
