import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { FUEL_PROFILES, FUELS, type Fuel } from '../../../../domain/model/fuels';
import { toggled } from '../../../../domain/util/toggled';
import { useSession } from '../../../services/session';
import { space } from '../../../theme';
import { FuelChip } from '../../shared/plant/FuelChips';
import { ChipRow } from './ChipRow';

const MAIN_FUELS: Fuel[] = ['coal', 'gas', 'hydro', 'wind', 'solar', 'nuclear', 'oil', 'biomass'];

/** The colours that fill most of the map come first, so that the bar also serves as its key. */
const OFFERED_FUELS = [...new Set([...MAIN_FUELS, ...FUELS])];

/** A chip for each fuel. The chips keep their order and width, so that none moves under a finger. */
export const FuelBar = memo(function FuelBar(): ReactElement {
  const fuels = useSession((session) => session.map.filter.fuels);
  const changeFilter = useSession((session) => session.changeFilter);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<Partial<Record<Fuel, number>>>({});
  const fuelsSetByBar = useRef<Fuel[] | null>(null);

  // A fuel that was chosen anywhere else may be out of view.
  useEffect(() => {
    if (fuels === fuelsSetByBar.current) return;
    const firstFuel = OFFERED_FUELS.find((fuel) => fuels.includes(fuel)) ?? OFFERED_FUELS[0];
    const offset = chipOffsets.current[firstFuel];
    if (offset !== undefined) scrollRef.current?.scrollTo({ x: Math.max(0, offset - space.xxl) });
  }, [fuels]);

  function toggleFuel(fuel: Fuel): void {
    fuelsSetByBar.current = toggled(fuels, fuel);
    changeFilter({ fuels: fuelsSetByBar.current });
  }

  return (
    <ChipRow ref={scrollRef}>
      {OFFERED_FUELS.map((fuel) => {
        const { label } = FUEL_PROFILES[fuel];
        const isSelected = fuels.includes(fuel);
        return (
          <View
            key={fuel}
            onLayout={({ nativeEvent }) => (chipOffsets.current[fuel] ??= nativeEvent.layout.x)}
          >
            <FuelChip
              role="button"
              fuel={fuel}
              spokenLabel={`${isSelected ? 'Remove' : 'Add'} filter: ${label}`}
              selected={isSelected}
              onPress={() => toggleFuel(fuel)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
});
