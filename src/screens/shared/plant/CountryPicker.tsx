import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { matchCountries } from '../../../../domain/search/countries';
import { toggled } from '../../../../domain/util/toggled';
import { listRow, space, useAppTheme } from '../../../theme';
import { Sheet } from '../navigation/Sheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Tappable } from '../ui/Tappable';

interface CountryPickerProps {
  countries: readonly { code: string; name: string }[];
  chosen: readonly string[];
  onChange(codes: string[]): void;
  onClose(): void;
}

/** A sheet for choosing any number of countries. */
export function CountryPicker({
  countries,
  chosen,
  onChange,
  onClose,
}: CountryPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  // Those chosen before come first. A row must not move while it is being ticked.
  const [pinned] = useState(chosen);
  const shown = useMemo(() => {
    const matches = matchCountries(countries, query);
    return [true, false].flatMap((isPinned) =>
      matches.filter(({ code }) => pinned.includes(code) === isPinned),
    );
  }, [countries, pinned, query]);

  return (
    <Sheet title="Countries" tall onClose={onClose}>
      <SearchField
        placeholder="Search countries"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={shown}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="earth-off"
            title="No such country"
            text="Check the spelling, or try its English name."
          />
        }
        renderItem={({ item: { code, name } }) => {
          const checked = chosen.includes(code);
          return (
            <Tappable
              role="checkbox"
              aria-checked={checked}
              style={styles.row}
              onPress={() => onChange(toggled(chosen, code))}
            >
              <Icon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={checked ? colors.primary : colors.outline}
              />
              <Text variant="bodyLarge" style={styles.fill}>
                {name}
              </Text>
            </Tappable>
          );
        }}
      />
      <View style={styles.row}>
        <Button disabled={chosen.length === 0} onPress={() => onChange([])}>
          Clear
        </Button>
        <Button mode="contained" style={styles.fill} onPress={() => onClose()}>
          Done
        </Button>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  row: listRow,
});
