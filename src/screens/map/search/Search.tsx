import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type TextInput, type ViewProps } from 'react-native';
import { column, makeStyles, space } from '../../../theme';
import { Button } from '../../shared/ui/Button';
import { SearchField } from '../../shared/ui/SearchField';
import { Floating } from '../Floating';
import { useBackButton } from '../useBackButton';
import { SearchResults, type SearchResultsHandle } from './SearchResults';

/** In a narrower window, the buttons beside the field would cut the full placeholder short. */
const FULL_PLACEHOLDER_MIN_WIDTH = 360;

interface SearchProps {
  open: boolean;
  paddingTop: number;
  /** Controls around the field, which make way while it is in use. */
  beside: ReactNode;
  below: ReactNode;
  onLayout: ViewProps['onLayout'];
  onOpenChange(open: boolean): void;
  onChoosePlant(row: number): void;
}

/** The field that floats over the map, and opens into a page of results. */
export function Search(props: SearchProps): ReactElement {
  const { open, paddingTop, onOpenChange } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= FULL_PLACEHOLDER_MIN_WIDTH;
  const field = useRef<TextInput>(null);
  const results = useRef<SearchResultsHandle>(null);
  const [query, setQuery] = useState('');
  if (!open && query !== '') setQuery('');

  function close(): void {
    field.current?.blur();
    onOpenChange(false);
  }
  useBackButton(open, close);

  return (
    <View style={[styles.overlay, open && styles.page]}>
      <View style={[styles.controls, { paddingTop }]} onLayout={open ? undefined : props.onLayout}>
        <View style={styles.row}>
          <Floating round style={[styles.pill, open && styles.flat]}>
            <SearchField
              ref={field}
              aria-label="Search plants, owners and countries"
              placeholder={open || isWide ? 'Plant, owner or area' : 'Search'}
              value={query}
              onChangeText={(text) => {
                onOpenChange(true);
                setQuery(text);
              }}
              onFocus={() => onOpenChange(true)}
              onSubmitEditing={() => results.current?.openFirstResult()}
              style={styles.field}
            />
          </Floating>
          {open ? <Button onPress={close}>Cancel</Button> : props.beside}
        </View>
        <View style={open ? styles.hidden : styles.below}>{props.below}</View>
      </View>
      {open && (
        <SearchResults ref={results} query={query.trim()} onChoosePlant={props.onChoosePlant} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  page: { bottom: 0, backgroundColor: colors.background, pointerEvents: 'auto' },
  controls: { ...column, gap: space.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  below: { pointerEvents: 'box-none' },
  // Hidden rather than unmounted, so that opening a result does not mount the chips again.
  hidden: { display: 'none' },
  pill: { flex: 1 },
  flat: { borderColor: colors.primary, boxShadow: 'none' },
  field: { backgroundColor: 'transparent' },
}));
