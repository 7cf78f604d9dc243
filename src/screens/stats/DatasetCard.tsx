import type { ReactElement } from 'react';
import { formatDate, formatNumber } from '../../../domain/format/format';
import { UPDATE_MESSAGES } from '../../services/dataset/updateMessages';
import { useDatasetState } from '../../services/dataset/useDataset';
import { useGoTo } from '../shared/navigation/useGoTo';
import { RowsCard } from '../shared/ui/Card';
import { DownloadProgress } from '../shared/ui/DownloadProgress';
import { Fact } from '../shared/ui/Fact';
import { Icon } from '../shared/ui/Icon';
import { ListRow } from '../shared/ui/ListRow';
import { Note } from '../shared/ui/Note';
import { Section } from '../shared/ui/Section';

const ACTIVITY_LABELS = {
  opening: 'Opening…',
  checking: 'Checking…',
  downloading: 'Downloading…',
  failed: 'The last check failed',
} as const;

/** Which dataset the figures come from, and how its updates stand. */
export function DatasetCard(): ReactElement | null {
  const goTo = useGoTo();
  const { local, activity, checkNow } = useDatasetState((state) => state);
  if (!local) return null;
  const { dataset, pointer } = local;

  return (
    <Section title="Dataset">
      <RowsCard>
        <Fact
          label="Plants listed"
          value={formatNumber(dataset.count)}
          basis="Includes mothballed and retired plants"
        />
        <Fact label="Version" value={dataset.version} />
        <Fact label="Published" value={formatDate(dataset.publishedDate)} />
        <Fact label="Downloaded" value={formatDate(pointer.downloadedAt)} />
      </RowsCard>
      {activity.kind === 'failed' && (
        <Note tone="caution">
          {UPDATE_MESSAGES[activity.failure].text} Your current data is unchanged.
        </Note>
      )}
      <RowsCard>
        <ListRow
          leading={<Icon name="refresh" size={24} />}
          title="Check for new data"
          subtitle={
            activity.kind === 'idle'
              ? `Up to date on ${formatDate(pointer.checkedAt)}`
              : ACTIVITY_LABELS[activity.kind]
          }
          onPress={checkNow}
        >
          {activity.kind === 'downloading' && <DownloadProgress fraction={activity.fraction} />}
        </ListRow>
        <ListRow
          leading={<Icon name="book-open-outline" size={24} />}
          title="Sources and method"
          subtitle="Credits, licences and formulas"
          onPress={() => goTo.screen('Sources')}
        />
      </RowsCard>
    </Section>
  );
}
