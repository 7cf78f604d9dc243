import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchCountries } from '../../../../domain/search/countries';
import type { NamedItem } from '../../../../domain/search/matchNames';
import { listRow, space, useAppTheme, type IconName } from '../../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Muted } from '../ui/Muted';
import { ListScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { useScrollReset } from '../ui/useScrollReset';

export interface PickerOption extends NamedItem {
  code: string;
  caption?: string;
}

interface OptionListProps<Option> {
  /** A plural noun for the options, such as "countries". */
  noun: string;
  role: 'checkbox' | 'radio';
  /** Keep its identity stable, because the search index is cached by it. */
  options: readonly Option[];
  isChosen(option: Option): boolean;
  onPress(option: Option): void;
}

const ICONS: Record<OptionListProps<never>['role'], { on: IconName; off: IconName }> = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

/** A search field over a list of options, for a tall sheet. */
export function OptionList<Option extends PickerOption>(
  props: OptionListProps<Option>,
): ReactElement {
  const { noun, role, options, isChosen, onPress } = props;
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => matchCountries(options, query), [options, query]);
  const listRef = useScrollReset<Option>(matches);

  function chooseFirstMatch(): void {
    const [option] = matches;
    if (query.trim() === '' || !option) return;
    // A second press would clear a checkbox.
    if (role === 'radio' || !isChosen(option)) onPress(option);
  }

  function renderOption({ item: option }: { item: Option }): ReactElement {
    const isChecked = isChosen(option);
    return (
      <Tappable
        role={role}
        aria-checked={isChecked}
        style={styles.row}
        onPress={() => onPress(option)}
      >
        <Icon
          name={isChecked ? ICONS[role].on : ICONS[role].off}
          size={24}
          color={isChecked ? colors.primary : colors.outline}
        />
        <View style={styles.texts}>
          <Text variant="bodyLarge">{option.name}</Text>
          {option.caption !== undefined && <Muted>{option.caption}</Muted>}
        </View>
      </Tappable>
    );
  }

  return (
    <>
      <SearchField
        placeholder={`Search ${noun}`}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={chooseFirstMatch}
        style={styles.search}
      />
      <ListScreen
        ref={listRef}
        data={matches}
        renderItem={renderOption}
        ListEmptyComponent={
          <EmptyState
            icon="magnify-close"
            title={`No ${noun} found`}
            text={query ? 'Check the spelling, or try the English name.' : 'Try a wider filter.'}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  row: listRow,
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
