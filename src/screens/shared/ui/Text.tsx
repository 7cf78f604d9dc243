import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from '../../../theme';
import { typeScale } from '../../../theme/type';

export interface TextProps extends NativeTextProps {
  variant?: `${keyof typeof typeScale}`;
}

/** Text in the theme's type scale. Unlike Paper's, it allocates no ref or style object of its own. */
export function Text({ variant, style, ...props }: TextProps): ReactElement {
  const styles = useStyles();
  return <NativeText {...props} style={[styles.text, typeScale[variant ?? 'default'], style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  text: { color: colors.onSurface, textAlign: 'left', writingDirection: 'ltr' },
}));
