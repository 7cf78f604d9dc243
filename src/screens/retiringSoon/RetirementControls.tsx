import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findCountry } from '../../../domain/dataset/dataset';
import { formatCount } from '../../../domain/format/format';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { HORIZONS_YEARS, type RetirementQuery } from '../../../domain/rankings/retiringSoon';
import { listSearchCountries } from '../../../domain/search/areas';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { FuelChips } from '../shared/plant/FuelChips';
import { MultiPicker } from '../shared/plant/MultiPicker';
import { Button } from '../shared/ui/Button';
import { Chip, Chips } from '../shared/ui/Chip';
import { Segments } from '../shared/ui/Segments';

const BASES = [
  { value: 'estimated', label: 'Estimated' },
  { value: 'announced', label: 'Announced' },
] as const;

const HORIZONS = HORIZONS_YEARS.map((value) => ({ value, label: formatCount(value, 'year') }));

interface RetirementControlsProps {
  query: RetirementQuery;
  onChange(query: RetirementQuery): void;
  children: ReactNode;
}

export function RetirementControls({
  query,
  onChange,
  children,
}: RetirementControlsProps): ReactElement {
  const dataset = useDataset();
  const [sheet, setSheet] = useState<'fuels' | 'countries' | null>(null);
  const change = (part: Partial<RetirementQuery>): void => onChange({ ...query, ...part });
  const close = (): void => setSheet(null);

  const renderChip = (kind: 'fuels' | 'countries', names: string[]): ReactElement => (
    <Chip
      role="button"
      label={names.length === 1 ? names[0] : `${names.length || 'All'} ${kind}`}
      selected={names.length > 0}
      trailingIcon="menu-down"
      onPress={() => setSheet(kind)}
    />
  );

  return (
    <View style={styles.controls}>
      <Segments
        label="Basis"
        options={BASES}
        value={query.basis}
        onChange={(basis) => change({ basis })}
      />
      <Segments
        label="Horizon"
        options={HORIZONS}
        value={query.horizonYears}
        onChange={(horizonYears) => change({ horizonYears })}
      />
      <Chips>
        {renderChip(
          'countries',
          query.countryCodes.map((code) => findCountry(dataset, code)?.name ?? code),
        )}
        {renderChip(
          'fuels',
          query.fuels.map((fuel) => FUEL_PROFILES[fuel].label),
        )}
      </Chips>
      <View style={styles.summary}>{children}</View>
      {sheet === 'fuels' && (
        <Sheet title="Fuels" onClose={close}>
          <ScrollView contentContainerStyle={styles.fuels}>
            <FuelChips chosen={query.fuels} onChange={(fuels) => change({ fuels })} />
          </ScrollView>
          <View style={styles.buttons}>
            <Button disabled={query.fuels.length === 0} onPress={() => change({ fuels: [] })}>
              Clear
            </Button>
            <Button mode="contained" style={styles.done} onPress={close}>
              Done
            </Button>
          </View>
        </Sheet>
      )}
      {sheet === 'countries' && (
        <MultiPicker
          title="Countries"
          options={listSearchCountries(dataset)}
          chosen={query.countryCodes}
          onChange={(countryCodes) => change({ countryCodes })}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  summary: { paddingVertical: space.sm },
  fuels: { paddingHorizontal: space.lg },
  buttons: { flexDirection: 'row', gap: space.md, padding: space.lg },
  done: { flex: 1 },
});
