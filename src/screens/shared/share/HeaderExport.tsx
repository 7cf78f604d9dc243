import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ComponentProps } from 'react';
import { ExportButton } from './ExportButton';

/** Puts an export button in the screen's header for as long as it is rendered. */
export function HeaderExport(props: ComponentProps<typeof ExportButton>): null {
  const navigation = useNavigation();
  const { title, table, disabled } = props;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <ExportButton title={title} table={table} disabled={disabled} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, table, disabled]);
  return null;
}
