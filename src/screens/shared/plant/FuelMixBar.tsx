import type { ReactElement } from 'react';
import { FUELS, type MwByFuel } from '../../../../domain/model/fuels';
import { useAppTheme } from '../../../theme';
import { MixBar } from '../ui/Bars';

export function FuelMixBar({
  mwByFuel,
  height,
}: {
  mwByFuel: MwByFuel;
  height?: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const parts = FUELS.map((fuel) => ({
    key: fuel,
    value: mwByFuel[fuel],
    color: colors.fuel[fuel],
  }));
  return <MixBar parts={parts} height={height} />;
}
