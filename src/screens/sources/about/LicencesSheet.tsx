import { useState, type ReactElement } from 'react';
import { Sheet } from '../../shared/navigation/Sheet';
import { BatchedList } from '../../shared/ui/BatchedList';
import { ListRow } from '../../shared/ui/ListRow';
import { Text } from '../../shared/ui/Text';
import { DocumentSheet } from './DocumentSheet';
import { loadLicences, type PackageLicence } from './loadLicences';

export function LicencesSheet({ onClose }: { onClose(): void }): ReactElement {
  const [openLicence, setOpenLicence] = useState<PackageLicence | null>(null);
  return (
    <>
      <Sheet title="Open-source licences" tall onClose={onClose}>
        <BatchedList
          data={loadLicences()}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenLicence(item)}
            />
          )}
        />
      </Sheet>
      {openLicence && (
        <DocumentSheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Text variant="bodyMedium" selectable>
            {openLicence.text}
          </Text>
        </DocumentSheet>
      )}
    </>
  );
}
