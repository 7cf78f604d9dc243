import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useAppTheme, type IconName } from '../../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Muted } from './Muted';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: { label: string; onPress(): void };
}

/** Stands in place of content that is missing or could not be loaded. */
export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={colors.primary} />
      </View>
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Muted variant="bodyMedium" style={styles.text}>
        {text}
      </Muted>
      {action && (
        <Button mode="contained" style={styles.action} onPress={() => action.onPress()}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: space.md },
}));
