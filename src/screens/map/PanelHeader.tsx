import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { hairline, makeStyles, space } from '../../theme';
import { Text } from '../shared/ui/Text';

/** The title of a sheet or list, with its buttons at the right. */
export function PanelHeader({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.xs,
    borderBottomColor: colors.outlineVariant,
    borderBottomWidth: hairline,
  },
  title: { flex: 1 },
}));
