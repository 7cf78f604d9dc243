import { useMemo, useState, type ReactElement } from 'react';
import { formatPower } from '../../../domain/format/format';
import {
  DEFAULT_RETIREMENT_QUERY,
  retirementsOf,
  retiringMwOf,
  type Retirement,
} from '../../../domain/rankings/retiringSoon';
import { retirementTable } from '../../../domain/rankings/tables';
import { toggled } from '../../../domain/util/toggled';
import { useCurrentYear } from '../../services/clock';
import { useDataset } from '../../services/dataset/useDataset';
import type { ScreenProps } from '../shared/navigation/routes';
import { ListHeading, ListIntro } from '../shared/rankings/ListIntro';
import { HeaderExport } from '../shared/share/HeaderExport';
import { IconButton } from '../shared/ui/Button';
import { EmptyState } from '../shared/ui/EmptyState';
import { ListScreen } from '../shared/ui/Screen';
import { RetirementControls } from './RetirementControls';
import { RetirementRow } from './RetirementRow';
import { RetirementSummary } from './RetirementSummary';

const WORDING = {
  estimated: {
    title: 'Estimated retirements',
    past: 'Past typical life',
    none: 'No plant is near its typical life',
  },
  announced: {
    title: 'Announced closures',
    past: 'Date passed',
    none: 'No announced closure is listed',
  },
};

type Item = Retirement | { title: string; caption: string };

function group(title: string, retirements: Retirement[], folded: string[]): Item[] {
  if (retirements.length === 0) return [];
  const years = new Set([retirements[0].year, retirements[retirements.length - 1].year]);
  const caption = `${[...years].join(' to ')} · ${formatPower(retiringMwOf(retirements))}`;
  return [{ title, caption }, ...(folded.includes(title) ? [] : retirements)];
}

export function RetiringSoonScreen({ route }: ScreenProps<'RetiringSoon'>): ReactElement {
  const dataset = useDataset();
  const currentYear = useCurrentYear();
  const countryCode = route.params?.countryCode;
  const [query, setQuery] = useState(
    countryCode
      ? { ...DEFAULT_RETIREMENT_QUERY, countryCodes: [countryCode] }
      : DEFAULT_RETIREMENT_QUERY,
  );
  const retirements = retirementsOf(dataset, currentYear, query);
  // Folding the first group is the way to the second, past thousands of rows.
  const [folded, setFolded] = useState<string[]>([]);
  const wording = WORDING[query.basis];
  const items = useMemo(
    () => [
      ...group('Upcoming', retirements.upcoming, folded),
      ...group(wording.past, retirements.past, folded),
    ],
    [retirements, wording, folded],
  );

  return (
    <>
      <HeaderExport
        title={`${wording.title} by ${currentYear + query.horizonYears}`}
        table={() => retirementTable(dataset, currentYear, query)}
        disabled={items.length === 0}
      />
      <ListScreen
        data={items}
        keyExtractor={(item) => ('row' in item ? `${item.row}:${item.year}` : item.title)}
        getItemType={(item) => ('row' in item ? 'plant' : 'heading')}
        ListHeaderComponent={
          <ListIntro>
            <RetirementControls query={query} onChange={setQuery}>
              <RetirementSummary
                query={query}
                retirements={retirements}
                currentYear={currentYear}
              />
            </RetirementControls>
          </ListIntro>
        }
        ListEmptyComponent={
          <EmptyState
            icon="timer-sand-empty"
            title={wording.none}
            text="Try a longer horizon, or other fuels and countries."
          />
        }
        renderItem={({ item }) =>
          'row' in item ? (
            <RetirementRow retirement={item} query={query} currentYear={currentYear} />
          ) : (
            <ListHeading
              {...item}
              action={
                <IconButton
                  icon={folded.includes(item.title) ? 'chevron-down' : 'chevron-up'}
                  label={`${folded.includes(item.title) ? 'Show' : 'Hide'} ${item.title}`}
                  onPress={() => setFolded(toggled(folded, item.title))}
                />
              }
            />
          )
        }
      />
    </>
  );
}
