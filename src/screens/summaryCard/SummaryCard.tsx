import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { citationOf, sourceOf } from '../../../domain/dataset/dataset';
import { formatDate } from '../../../domain/format';
import type { Plant } from '../../../domain/plant';
import { useNowMs } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import { makeStyles, space } from '../../theme';
import { Logo } from '../shared/Logo';
import { Muted } from '../shared/Muted';
import { Note } from '../shared/Note';

/** What every shared picture carries, since it travels without the app: maker, date, method, source. */
export function SummaryCard({
  plants,
  children,
}: {
  plants: readonly Plant[];
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const dataset = useDataset();
  const today = formatDate(new Date(useNowMs()).toISOString());
  const sources = [...new Set(plants.map((plant) => sourceOf(dataset, plant)))];
  return (
    <View style={styles.card}>
      <View style={styles.body}>
        <View style={styles.brand}>
          <Logo size={22} />
          <Text variant="labelLarge" style={styles.name}>
            Wattglobe
          </Text>
          <Muted>{today}</Muted>
        </View>
        {dataset.notice !== null && <Note tone="caution">{dataset.notice}</Note>}
        {children}
      </View>
      <View style={styles.foot}>
        <Muted style={styles.small}>
          CO₂ is estimated from capacity, capacity factor and emission factor. Lifetime is to date,
          at today’s size.
        </Muted>
        <Muted style={styles.small}>
          Source: {sources.map((source) => `${citationOf(source)} (${source.licence})`).join('; ')}
        </Muted>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface },
  body: { gap: space.lg, padding: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1, color: colors.primary },
  foot: {
    gap: space.xs,
    padding: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.background,
  },
  small: { fontSize: 10, lineHeight: 14 },
}));
