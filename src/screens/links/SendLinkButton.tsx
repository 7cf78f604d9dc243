import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_COMPARED } from '../../../domain/saved/items';
import { useCompareStore } from '../../services/compareSet';
import { useDataset } from '../../services/dataset/useDataset';
import { useSavedItems } from '../../services/saved/useSaved';
import { useServices } from '../../services/Services';
import { useSessionStore } from '../../services/session';
import { space } from '../../theme';
import { Sheet } from '../shared/navigation/Sheet';
import { useToast } from '../shared/navigation/Toast';
import { IconButton } from '../shared/ui/Button';
import { Text } from '../shared/ui/Text';
import { isLinkName } from './linkCodec';
import { LINK_TABLE } from './linkTable';
import { getLinkTarget, type ScreenRoute } from './navigationState';
import { createPortablePath, type NoLinkReason } from './portablePath';

const EXPLANATIONS: Record<NoLinkReason, string> = {
  savedList:
    'It shows a list that is saved only on this phone. Open the list in Saved and export it as CSV, which others can import.',
  tooFewPlants: `Add at least ${MIN_COMPARED} plants first.`,
  tooLong: 'Its filter is too long for a link. Choose fewer countries or regions.',
  notInDataset: 'It names something that your plant data does not have.',
};

interface SendLinkButtonProps {
  route: ScreenRoute;
  iconColor?: string;
}

/** Opens the share sheet with the link of `route`. Renders nothing for a screen that is not sent. */
export function SendLinkButton({ route, iconColor }: SendLinkButtonProps): ReactElement | null {
  const { sharing, linkPrefix, logger } = useServices();
  const dataset = useDataset();
  const sessionStore = useSessionStore();
  const compareStore = useCompareStore();
  const comparisons = useSavedItems('comparison');
  const toast = useToast();
  const [noLinkReason, setNoLinkReason] = useState<NoLinkReason | null>(null);

  async function sendLink(): Promise<void> {
    const target = getLinkTarget(route, sessionStore.getState().map);
    if (!target) return;
    const compareSet = compareStore.getState().plants;
    const result = createPortablePath(target, { dataset, compareSet, comparisons });
    if ('reason' in result) return setNoLinkReason(result.reason);
    try {
      await sharing.shareLink(linkPrefix + result.path);
    } catch (error) {
      logger.logError('Sharing a link', error);
      toast('Could not send the link. Try again.');
    }
  }

  if (!isLinkName(route.name) || !LINK_TABLE[route.name].canSend) return null;
  return (
    <>
      <IconButton icon="link-variant" label="Send link" iconColor={iconColor} onPress={sendLink} />
      {noLinkReason && (
        <Sheet title="This view has no link" onClose={() => setNoLinkReason(null)}>
          <Text variant="bodyLarge" style={styles.explanation}>
            {EXPLANATIONS[noLinkReason]}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
