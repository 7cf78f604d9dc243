import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fuel } from '../../../../domain/model/fuels';
import { fuelIcons, inkOn, radius, useAppTheme } from '../../../theme';
import { Icon } from '../ui/Icon';

interface FuelIconProps {
  fuel: Fuel;
  size?: number;
  /** For a series that borrows the fuel's icon but has a colour of its own. */
  color?: string;
}

/** The fuel's icon on a disc of its colour. */
export function FuelIcon({ fuel, size = 32, ...props }: FuelIconProps): ReactElement {
  const { colors } = useAppTheme();
  const color = props.color ?? colors.fuel[fuel];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={fuelIcons[fuel]} size={Math.round(size * 0.58)} color={inkOn(color)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
