import type { ReactElement } from 'react';
import type { Source } from '../../../../domain/dataset/content';
import { useAppTheme } from '../../../theme';
import { useOpenLink } from '../navigation/useOpenLink';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Credits a source by name and release, and opens its page. */
export function SourceRow({ source }: { source: Source }): ReactElement {
  const openLink = useOpenLink();
  const { colors } = useAppTheme();
  return (
    <ListRow
      leading={<Icon name="open-in-new" color={colors.primary} />}
      title={source.title}
      subtitle={`${source.publisher}, ${source.release}`}
      onPress={() => openLink(source.url)}
    />
  );
}
