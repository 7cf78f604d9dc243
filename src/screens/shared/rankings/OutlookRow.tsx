import type { ReactElement } from 'react';
import { LAST_YEAR } from '../../../../domain/timeline/serviceYears';
import type { OutlookParams } from '../navigation/routes';
import { useGoTo } from '../navigation/useGoTo';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** A row of a `RowsCard` that opens the outlook of an area, a company or a list. */
export function OutlookRow(params: OutlookParams): ReactElement {
  const goTo = useGoTo();
  return (
    <ListRow
      leading={<IconTile icon="chart-timeline-variant" tone="accent" />}
      title="Outlook"
      subtitle={`Capacity to ${LAST_YEAR} and committed CO₂`}
      onPress={() => goTo.screen('Outlook', params)}
    />
  );
}
