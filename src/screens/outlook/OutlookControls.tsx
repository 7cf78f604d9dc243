import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useAppTheme } from '../../theme';
import type { OutlookParams } from '../shared/navigation/routes';
import { AreaPicker } from '../shared/plant/AreaPicker';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { FuelPicker } from '../shared/plant/FuelPicker';
import { Chip, Chips } from '../shared/ui/Chip';
import { Icon } from '../shared/ui/Icon';
import { Text } from '../shared/ui/Text';
import { LifePicker } from './LifePicker';
import type { OutlookScope } from './useOutlookScope';

interface OutlookControlsProps {
  scope: OutlookScope;
  params: OutlookParams;
  onChange(change: OutlookParams): void;
}

/** One row of chips that choose the plants, and one for the assumptions. */
export function OutlookControls({ scope, params, onChange }: OutlookControlsProps): ReactElement {
  const { colors } = useAppTheme();
  const { areaId = 'world', companyName, listId, filter, fuel } = params;
  const { includesPlanned } = scope.fleet;
  const isArea = (companyName ?? listId ?? filter) === undefined;
  return (
    <View>
      {!isArea && (
        <Text variant="titleLarge" role="heading" aria-level={2} style={styles.name}>
          {scope.name}
        </Text>
      )}
      <Chips>
        {isArea && <AreaPicker areaId={areaId} onChange={(id) => onChange({ areaId: id })} />}
        {!filter && (
          <FuelPicker fuel={fuel} onChange={(choice) => onChange({ fuel: choice.fuel })} />
        )}
      </Chips>
      <Chips>
        <LifePicker
          assumptions={scope.fleet}
          onChange={(lifeChangeYears) => onChange({ lifeChangeYears })}
        />
        <Chip
          label="Planned"
          spokenLabel="Include planned units"
          selected={includesPlanned}
          leading={
            <Icon
              name={includesPlanned ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={18}
              color={includesPlanned ? colors.primary : colors.outline}
            />
          }
          onPress={() => onChange({ includesPlanned: !includesPlanned })}
        />
      </Chips>
      {fuel === 'storage' && <BatteryCoverageNote />}
    </View>
  );
}

const styles = StyleSheet.create({ name: { marginBottom: space.sm } });
