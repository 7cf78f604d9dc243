import type { ReactElement } from 'react';
import { formatDate, formatNumber } from '../../../domain/format/format';
import type { DatasetActivity } from '../../services/dataset/datasetStore';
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

function describeActivity(activity: DatasetActivity, checkedAt: string): string {
  const upToDate = `Up to date on ${formatDate(checkedAt)}`;
  switch (activity.kind) {
    case 'opening':
      return 'Opening…';
    case 'checking':
      return 'Checking…';
    case 'downloading':
      return 'Downloading…';
    case 'preparing':
      return 'Checking the new data…';
    case 'failed':
      return 'The last check failed';
    case 'checked':
      return `${activity.hasNewData ? 'New data downloaded' : 'No new data'}. ${upToDate}`;
    case 'idle':
      return upToDate;
  }
}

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
          basis="Includes plants that are not operating"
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
          subtitle={describeActivity(activity, pointer.checkedAt)}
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
