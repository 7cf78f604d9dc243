import type { ReactElement } from 'react';
import { makeStyles } from '../../../theme';
import { Text, type TextProps } from './Text';

/** Secondary text. */
export function Muted({ style, ...props }: TextProps): ReactElement {
  return <Text variant="bodySmall" {...props} style={[useStyles().muted, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({ muted: { color: colors.onSurfaceVariant } }));
