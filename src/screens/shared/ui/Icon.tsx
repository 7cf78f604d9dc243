import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { useAppTheme, type IconName } from '../../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip it, so the text or control beside it must carry the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
});
