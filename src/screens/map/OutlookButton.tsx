import type { ReactElement } from 'react';
import { useSession } from '../../services/session';
import { useGoTo } from '../shared/navigation/useGoTo';
import { IconButton } from '../shared/ui/Button';

/** Opens the outlook of the plants that the map's filter selects. */
export function OutlookButton({ iconColor }: { iconColor: string }): ReactElement {
  const goTo = useGoTo();
  const filter = useSession((session) => session.map.filter);
  return (
    <IconButton
      icon="chart-timeline-variant"
      label="Outlook for these plants"
      iconColor={iconColor}
      onPress={() => goTo.screen('Outlook', { filter })}
    />
  );
}
