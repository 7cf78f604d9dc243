import type { ReactElement } from 'react';
import { useServices } from '../../services/Services';
import { useToast } from '../shared/navigation/Toast';
import { Icon } from '../shared/ui/Icon';
import { ListRow } from '../shared/ui/ListRow';

export function ShareLogRow(): ReactElement {
  const { logger, sharing } = useServices();
  const toast = useToast();

  async function shareLog(): Promise<void> {
    const lines = await logger.readLog();
    if (lines.length === 0) return toast('No problems have been logged');
    try {
      await sharing.shareText(`${lines.join('\n')}\n`, 'wattglobe-log.txt', 'txt');
    } catch (error) {
      logger.logError('Sharing the log', error);
      toast('The log could not be shared. Try again.');
    }
  }

  return (
    <ListRow
      leading={<Icon name="text-box-outline" size={24} />}
      title="Share the error log"
      subtitle="It stays on this device unless you share it"
      onPress={shareLog}
    />
  );
}
