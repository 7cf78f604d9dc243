import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../domain/format/format';
import {
  decodeBackup,
  encodeBackup,
  formatBackupFileName,
  MAX_BACKUP_BYTES,
} from '../../../domain/saved/backup';
import { useDocument } from '../../services/documents/useDocument';
import { useSaved } from '../../services/saved/useSaved';
import { useServices } from '../../services/Services';
import { useToast } from '../shared/navigation/Toast';
import { SavedGate } from '../shared/saved/SavedGate';
import { UnreadableNotes } from '../shared/saved/UnreadableNotes';
import { Button } from '../shared/ui/Button';
import { Card } from '../shared/ui/Card';
import { Note } from '../shared/ui/Note';
import { Screen } from '../shared/ui/Screen';
import { Section } from '../shared/ui/Section';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen(): ReactElement {
  return (
    <SavedGate>
      <Screen>
        <BackupCard />
        <RestoreCard />
      </Screen>
    </SavedGate>
  );
}

function BackupCard(): ReactElement {
  const { sharing, logger, now } = useServices();
  const items = useSaved((state) => state.items);
  const toast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareBackup(): Promise<void> {
    setIsSharing(true);
    try {
      await sharing.shareText(encodeBackup(items, now()), formatBackupFileName(now()), 'json');
    } catch (error) {
      logger.logError('Sharing a backup', error);
      toast('The backup could not be made. Check that the device has free space, and try again.');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Card>
      <Section
        title="Back up"
        caption="One file with all your lists, comparisons and calculations. Keep it, or send it to another phone."
      >
        <UnreadableNotes />
        <Button
          mode="contained"
          icon="share-variant-outline"
          disabled={items.length === 0 || isSharing}
          onPress={shareBackup}
        >
          {items.length === 0
            ? 'Nothing to back up'
            : `Back up ${formatCount(items.length, 'item')}`}
        </Button>
      </Section>
    </Card>
  );
}

function RestoreCard(): ReactElement {
  const { document, errorMessage, isReading, chooseDocument, clearDocument } = useDocument(
    decodeBackup,
    MAX_BACKUP_BYTES,
  );
  return (
    <Card>
      <Section
        title="Restore"
        caption="Adds a backup’s items to yours. You see what will change first, and newer work is kept."
      >
        <Button
          mode="outlined"
          icon="folder-open-outline"
          loading={isReading}
          onPress={chooseDocument}
        >
          Choose a backup
        </Button>
        {errorMessage !== null && (
          <Note tone="error">{`${errorMessage} Nothing was changed.`}</Note>
        )}
      </Section>
      {document && <RestoreSheet backup={document.content} onClose={clearDocument} />}
    </Card>
  );
}
