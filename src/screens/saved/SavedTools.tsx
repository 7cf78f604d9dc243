import type { ReactElement } from 'react';
import { formatNumber } from '../../../domain/format/format';
import { useSaved } from '../../services/saved/useSaved';
import { useGoTo } from '../shared/navigation/useGoTo';
import { RowsCard } from '../shared/ui/Card';
import { Icon } from '../shared/ui/Icon';
import { ListRow } from '../shared/ui/ListRow';

export function SavedTools(): ReactElement {
  const goTo = useGoTo();
  const deletedCount = useSaved((state) => state.deleted.length);
  return (
    <RowsCard>
      <ListRow
        leading={<Icon name="file-import-outline" />}
        title="Import a list"
        onPress={() => goTo.screen('ImportList')}
      />
      <ListRow
        leading={<Icon name="backup-restore" />}
        title="Back up and restore"
        onPress={() => goTo.screen('Backup')}
      />
      {deletedCount > 0 && (
        <ListRow
          leading={<Icon name="trash-can-outline" />}
          title="Recently deleted"
          value={formatNumber(deletedCount)}
          onPress={() => goTo.screen('RecentlyDeleted')}
        />
      )}
    </RowsCard>
  );
}
