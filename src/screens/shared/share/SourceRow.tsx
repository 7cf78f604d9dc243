import type { ReactElement } from 'react';
import type { CitedSource } from '../../../../domain/citation/basis';
import { useAppTheme } from '../../../theme';
import { useOpenLink } from '../navigation/useOpenLink';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface SourceRowProps {
  source: CitedSource;
  showsLicence?: boolean;
}

/** Credits a source by name, release and licence, and opens its page if it has one. */
export function SourceRow({ source, showsLicence = true }: SourceRowProps): ReactElement {
  const { title, publisher, release, licence, url } = source;
  const openLink = useOpenLink();
  const { colors } = useAppTheme();
  return (
    <ListRow
      leading={url !== undefined && <Icon name="open-in-new" color={colors.primary} />}
      title={title}
      subtitle={`${publisher}, ${release}`}
      onPress={url === undefined ? undefined : () => openLink(url)}
    >
      {showsLicence && <Badge label={licence} />}
    </ListRow>
  );
}
