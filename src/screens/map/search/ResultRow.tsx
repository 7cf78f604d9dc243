import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { findCountry } from '../../../../domain/dataset/dataset';
import { textReader } from '../../../../domain/dataset/textColumn';
import { formatPower } from '../../../../domain/format/format';
import { findGroupName, getCompanyList } from '../../../../domain/owners/companyList';
import type { NamedArea } from '../../../../domain/query/area';
import type { SearchResult } from '../../../../domain/search/search';
import { useDataset } from '../../../services/dataset/useDataset';
import { space } from '../../../theme';
import { useGoTo } from '../../shared/navigation/useGoTo';
import { PlantRow } from '../../shared/plant/PlantRow';
import { OtherName } from '../../shared/plant/SearchNotes';
import { IconButton } from '../../shared/ui/Button';
import { IconTile } from '../../shared/ui/IconTile';
import { ListRow } from '../../shared/ui/ListRow';
import { SetRow } from './SetRow';

interface ResultRowProps {
  result: SearchResult;
  isRecent: boolean;
  onPress(): void;
}

export function ResultRow({ result, isRecent, onPress }: ResultRowProps): ReactElement {
  const dataset = useDataset();
  switch (result.kind) {
    case 'set':
      return <SetRow filter={result.filter} hasTotals={!isRecent} onPress={onPress} />;
    case 'plant':
      return (
        <PlantRow plant={dataset.plantAt(result.row)} onPress={onPress}>
          <OtherName name={result.otherName} />
        </PlantRow>
      );
    case 'company': {
      const { names, capacityMw } = getCompanyList(dataset);
      const groupName = findGroupName(dataset, result.company);
      return (
        <ListRow
          testID="owner-result"
          leading={<IconTile icon="domain" />}
          title={textReader(names)(result.company)}
          subtitle={groupName === null ? 'Company' : `Part of ${groupName}`}
          value={formatPower(capacityMw[result.company])}
          onPress={onPress}
        >
          <OtherName name={result.otherName} />
        </ListRow>
      );
    }
    case 'area':
      return <AreaRow {...result.area} onPress={onPress} />;
  }
}

function AreaRow({ name, caption, area, onPress }: NamedArea & { onPress(): void }): ReactElement {
  const goTo = useGoTo();
  const country = findCountry(useDataset(), area.countryCodes[0]);
  const otherIcon = area.regionIds.length > 0 ? 'map-marker-radius-outline' : 'earth';
  return (
    <ListRow
      testID="area-result"
      leading={<IconTile icon={country ? 'flag-outline' : otherIcon} />}
      title={name}
      subtitle={country?.continent ?? caption}
      onPress={onPress}
      trailing={
        <IconButton
          icon="map-outline"
          label={`Show ${name} on the map`}
          style={styles.trailing}
          onPress={() => {
            Keyboard.dismiss();
            goTo.filterOnMap(area);
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ trailing: { marginRight: space.sm } });
