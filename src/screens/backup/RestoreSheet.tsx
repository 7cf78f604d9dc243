import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDate, formatNumber } from '../../../domain/format/format';
import type { Backup } from '../../../domain/saved/backup';
import { isWriteStep, planRestore, type RestoreOutcome } from '../../../domain/saved/restore';
import { messageOf } from '../../../domain/util/errors';
import { useSaved, useSavedActions } from '../../services/saved/useSaved';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { useToast } from '../shared/navigation/Toast';
import { useGoTo } from '../shared/navigation/useGoTo';
import { ItemSummaryRow } from '../shared/saved/ItemSummaryRow';
import { Badge } from '../shared/ui/Badge';
import { BatchedList } from '../shared/ui/BatchedList';
import { Button } from '../shared/ui/Button';
import { Figures } from '../shared/ui/Figures';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';
import type { Tone } from '../shared/ui/tone';

const BADGES: Record<RestoreOutcome, { label: string; tone: Tone }> = {
  added: { label: 'Will be added', tone: 'accent' },
  updated: { label: 'Replaces an older version', tone: 'caution' },
  kept: { label: 'Your newer version stays', tone: 'neutral' },
  identical: { label: 'Already here', tone: 'neutral' },
};

interface RestoreSheetProps {
  backup: Backup;
  onClose(): void;
}

/** Previews what restoring `backup` does to each item, and applies it on request. */
export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
  const { restoreItems } = useSavedActions();
  const stored = useSaved((state) => state.stored);
  const goTo = useGoTo();
  const toast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const steps = useMemo(() => planRestore(stored, backup.items), [stored, backup]);
  const writeSteps = steps.filter(isWriteStep);
  const unchangedSteps = steps.filter((step) => !isWriteStep(step));
  const addedCount = steps.filter(({ outcome }) => outcome === 'added').length;
  const writeCountText = formatCount(writeSteps.length, 'item');

  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    try {
      await restoreItems(backup.items);
      onClose();
      goTo.tab('Saved');
      toast(`Restored ${writeCountText}`);
    } catch (error) {
      setErrorMessage(messageOf(error));
      setIsRestoring(false);
    }
  }

  return (
    <Sheet title={`Backup of ${formatDate(backup.createdAt)}`} tall onClose={onClose}>
      <BatchedList
        data={[...writeSteps, ...unchangedSteps]}
        keyExtractor={({ item }) => item.id}
        ListHeaderComponent={
          <View style={styles.figures}>
            <Figures
              figures={[
                { label: 'To add', value: formatNumber(addedCount) },
                { label: 'To update', value: formatNumber(writeSteps.length - addedCount) },
                { label: 'Unchanged', value: formatNumber(unchangedSteps.length) },
              ]}
            />
          </View>
        }
        renderItem={({ item: step }) => (
          <ItemSummaryRow testID="restore-step" item={step.item}>
            <Badge {...BADGES[step.outcome]} />
          </ItemSummaryRow>
        )}
      />
      <View style={styles.footer}>
        {errorMessage !== null && <Note tone="error">{errorMessage}</Note>}
        {steps.some((step) => step.replacedItem) && (
          <Muted>Replaced versions move to Recently deleted.</Muted>
        )}
        <Button
          mode="contained"
          loading={isRestoring}
          disabled={isRestoring || writeSteps.length === 0}
          onPress={restoreBackup}
        >
          {writeSteps.length === 0 ? 'Nothing to restore' : `Restore ${writeCountText}`}
        </Button>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.lg },
});
