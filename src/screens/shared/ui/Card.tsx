import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { hairline, makeStyles, radius, space } from '../../../theme';

/** A flat, padded surface. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with hairlines between them. */
export function RowsCard({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
    overflow: 'hidden',
  },
  divider: { height: hairline, backgroundColor: colors.outlineVariant },
  padded: { gap: space.md, padding: space.lg },
}));
