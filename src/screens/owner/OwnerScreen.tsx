import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/format/format';
import { portfolioOf } from '../../../domain/owners/portfolio';
import { useDataset } from '../../services/dataset/useDataset';
import { space } from '../../theme';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { Segments } from '../shared/ui/Segments';
import { HoldingRow } from './HoldingRow';
import { OwnerActions } from './OwnerActions';
import { OwnerHeadline } from './OwnerHeadline';
import { OwnerOverview } from './OwnerOverview';

export function OwnerScreen({ route }: ScreenProps<'Owner'>): ReactElement {
  const { name } = route.params;
  const dataset = useDataset();
  const goTo = useGoTo();
  const portfolio = useMemo(() => portfolioOf(dataset, name), [dataset, name]);
  const [showsPlants, setShowsPlants] = useState(portfolio.whole.operatingCount === 0);

  if (portfolio.holdings.length === 0) {
    return (
      <EmptyState
        icon="domain-off"
        title="Owner no longer in dataset"
        text={`No plant names ${name} now. Search for it under another spelling.`}
        action={{ label: 'Go to the map', onPress: () => goTo.tab('Map') }}
      />
    );
  }
  return (
    <ListScreen
      testID="owner"
      data={showsPlants ? portfolio.holdings : []}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <HoldingRow holding={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OwnerHeadline portfolio={portfolio} />
          <View style={styles.controls}>
            <OwnerActions portfolio={portfolio} />
            <Segments
              label="Show"
              options={[
                { value: false, label: 'Overview' },
                { value: true, label: `All plants (${formatNumber(portfolio.holdings.length)})` },
              ]}
              value={showsPlants}
              onChange={setShowsPlants}
            />
          </View>
          {!showsPlants && <OwnerOverview portfolio={portfolio} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.sm },
  controls: { gap: space.lg },
});
