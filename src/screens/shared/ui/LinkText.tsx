import type { ReactElement } from 'react';
import { makeStyles } from '../../../theme';
import { Text } from './Text';

/** Small text that marks the enclosing control as one that opens an explanation. */
export function LinkText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="labelMedium" style={useStyles().link}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({ link: { color: colors.primary, lineHeight: 18 } }));
