import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { ListRow } from '../shared/ui/ListRow';
import { ListScreen } from '../shared/ui/Screen';
import { Text } from '../shared/ui/Text';
import { loadLicences, type PackageLicence } from './loadLicences';

export function LicencesScreen(): ReactElement {
  const [openLicence, setOpenLicence] = useState<PackageLicence | null>(null);
  return (
    <>
      <ListScreen
        data={loadLicences()}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.licence} onPress={() => setOpenLicence(item)} />
        )}
      />
      {openLicence && (
        <Sheet title={openLicence.name} tall onClose={() => setOpenLicence(null)}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            <Text variant="bodyMedium" selectable>
              {openLicence.text}
            </Text>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
