import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useAppTheme } from '../../../theme';

interface SpinnerProps extends ActivityIndicatorProps {
  /** What a screen reader says. */
  label: string;
}

export function Spinner({ label, ...props }: SpinnerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator accessible accessibilityLabel={label} color={colors.primary} {...props} />
  );
}
