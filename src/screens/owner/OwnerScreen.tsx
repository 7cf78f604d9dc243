import { useMemo, type ReactElement } from 'react';
import { computePortfolio } from '../../../domain/owners/portfolio';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { useGoTo } from '../shared/navigation/useGoTo';
import { BelowFold } from '../shared/ui/BelowFold';
import { EmptyState } from '../shared/ui/EmptyState';
import { Muted } from '../shared/ui/Muted';
import { Screen } from '../shared/ui/Screen';
import { OwnerActions } from './OwnerActions';
import { OwnerCountries } from './OwnerCountries';
import { OwnerFuelMix } from './OwnerFuelMix';
import { OwnerHeadline } from './OwnerHeadline';
import { SubsetSection } from './SubsetRow';
import { Subsidiaries } from './Subsidiaries';

export function OwnerScreen({ route }: ScreenProps<'Owner'>): ReactElement {
  const { name } = route.params;
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const goTo = useGoTo();
  const portfolio = useMemo(
    () => computePortfolio(dataset, name, currentYear),
    [dataset, name, currentYear],
  );

  if (!portfolio) {
    return (
      <EmptyState
        icon="domain-off"
        title="Company not in dataset"
        text={`No plant names ${name} now. Search for it under another spelling.`}
        action={{ label: 'Go to the map', onPress: () => goTo.tab('Map') }}
      />
    );
  }
  return (
    <Screen testID="owner">
      <OwnerHeadline portfolio={portfolio} />
      <OwnerActions portfolio={portfolio} />
      <BelowFold>
        <OwnerFuelMix portfolio={portfolio} />
        <Subsidiaries portfolio={portfolio} />
        <OwnerCountries portfolio={portfolio} />
        <SubsetSection
          title="Being built"
          portfolio={portfolio}
          subsets={['construction', 'planned']}
        />
        <SubsetSection
          title="Closures"
          portfolio={portfolio}
          subsets={['announced', 'overdue', 'aging', 'mothballed', 'retired']}
        />
        <Muted>
          Many wind, solar and hydro plants name only a project company whose parent is unknown, so
          a group may hold more.
        </Muted>
      </BelowFold>
    </Screen>
  );
}
