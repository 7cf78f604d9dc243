import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { fileNameFor } from '../../../../domain/export/fileName';
import type { Table } from '../../../../domain/export/table';
import { useServices } from '../../../services/Services';
import { hairline, makeStyles, radius, space } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { useCsvExport } from './useCsvExport';

interface ShareSheetProps {
  /** What the picture shows. It names the file. */
  subject: string;
  /** Adds a button that exports the picture's figures. */
  getTable?(): Table;
  onClose(): void;
  /** The card. */
  children: ReactNode;
}

/** Shows a card before it is shared, which also means that it is laid out when it is captured. */
export function ShareSheet(props: ShareSheetProps): ReactElement {
  const { subject, getTable, onClose, children } = props;
  const { isExporting, exportCsv } = useCsvExport();
  const styles = useStyles();
  const { sharing, logger } = useServices();
  const card = useRef<View>(null);
  const [state, setState] = useState<'ready' | 'sharing' | 'failed'>('ready');

  function share(): void {
    if (!card.current) return;
    setState('sharing');
    sharing
      .shareImage(card.current, fileNameFor(subject, 'png'))
      .then(onClose, (error: unknown) => {
        logger.logError('Sharing an image', error);
        setState('failed');
      });
  }

  return (
    <Sheet title="Share an image" onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.preview}>
        <View style={styles.frame}>
          {/* Android drops a view that only wraps others, and then there is nothing to capture. */}
          <View ref={card} collapsable={false} testID="summary-card">
            {children}
          </View>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {state === 'failed' && <Note tone="error">The image could not be shared. Try again.</Note>}
        <Button
          mode="contained"
          icon="share-variant-outline"
          disabled={state === 'sharing'}
          onPress={share}
        >
          Share image
        </Button>
        {getTable && (
          <Button
            mode="outlined"
            icon="tray-arrow-down"
            disabled={isExporting}
            onPress={() => exportCsv(subject, getTable()).then(onClose)}
          >
            Export CSV
          </Button>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { alignItems: 'center', paddingHorizontal: space.lg },
  // The frame has the round corners, so that the picture has no see-through ones.
  frame: {
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderColor: colors.outlineVariant,
    borderRadius: radius.md,
    borderWidth: hairline,
  },
  footer: { gap: space.md, padding: space.lg },
}));
