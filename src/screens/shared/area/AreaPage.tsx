import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement } from 'react';
import { findArea, type AreaId, type NamedArea } from '../../../../domain/query/area';
import { useDataset } from '../../../services/dataset/useDataset';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export interface AreaProps {
  area: NamedArea;
}

interface AreaPageProps {
  areaId: AreaId;
  Sections: ComponentType<AreaProps>;
}

/** An area's page, or an empty state if the dataset does not have the area. */
export function AreaPage({ areaId, Sections }: AreaPageProps): ReactElement {
  const navigation = useNavigation();
  const area = findArea(useDataset(), areaId);

  if (!area) {
    return (
      <EmptyState
        icon="earth-off"
        title="No plants listed"
        text="This dataset has no plant in that area."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <Screen>
      <Sections area={area} />
    </Screen>
  );
}
