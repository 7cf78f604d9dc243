import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../../theme';
import { logoPaths } from '../../../theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {logoPaths(colors.primary, colors.onPrimary).map((path, layer) => (
        <Path key={layer} strokeLinejoin="round" {...path} />
      ))}
    </Svg>
  );
}
