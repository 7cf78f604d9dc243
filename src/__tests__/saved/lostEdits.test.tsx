import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { aPlant, createDatasetContent } from '../../../test/fixtures/plants';
import { createListItem } from '../../../test/fixtures/savedItems';
import { launchApp, press } from '../../../test/launchApp';
import { readCsv } from '../../../test/readCsv';
import { standInServices } from '../../../test/standIns/services';
import { addPlants, pickPlant, typeText } from '../../../test/userActions';
import { updateDataset } from './appHelpers';
import { createRecords } from './storeHelpers';

const PLANTS = [
  aPlant({ name: 'Belchatow', capacityMw: 4000 }),
  aPlant({ name: 'Neurath', capacityMw: 2000 }),
  aPlant({ name: 'Boxberg', fuel: 'gas', capacityMw: 1000 }),
];
const WITHOUT_NEURATH = createDatasetContent([PLANTS[0], PLANTS[2]]);
const LIST = createListItem({ plants: PLANTS.map(({ id, name }) => ({ id, name })) });
const OTHER_LIST = createListItem({
  id: '5d2e9b44-71c0-4f6b-8e12-a9c3d4f5b602',
  name: 'Other',
  plants: [],
});
const COMPARISON = {
  kind: 'comparison' as const,
  id: 'c47a1d93-08be-42e5-b7f4-13e6a2908c03',
  name: 'Belchatow vs Neurath',
  createdAt: LIST.createdAt,
  plants: LIST.plants.slice(0, 2),
};

let services: ReturnType<typeof standInServices>;

const getColumnNames = () =>
  screen.getAllByTestId('compare-column').map(({ props }) => props.accessibilityLabel);

/** Touches a fixed point, and presses the control `name` unless the app captures the touch. */
async function tapFixedPoint(name: string, timestamp: number) {
  const { onStartShouldSetResponderCapture } = screen.getByTestId('app-root').props;
  const nativeEvent = { pageX: 360, pageY: 400, timestamp };
  if (!onStartShouldSetResponderCapture({ nativeEvent })) await press(name);
}

/** The second tap lands on the button that has moved into the position of the first. */
async function doubleTapFirstRemoveButton() {
  await tapFixedPoint('Remove Belchatow', 0);
  await tapFixedPoint('Remove Neurath', 150);
}

beforeEach(async () => {
  services = { ...standInServices(PLANTS), records: createRecords([LIST, OTHER_LIST, COMPARISON]) };
  await launchApp(services);
  await press('Saved');
});

describe('in a list', () => {
  test('a double tap removes one plant', async () => {
    await press('Coal EU');

    await doubleTapFirstRemoveButton();

    expect(screen.getByRole('heading', { name: '2 plants' })).toBeVisible();
  });

  test('Undo returns every plant that was just removed', async () => {
    await press('Coal EU');
    await press('Remove Belchatow');
    await press('Remove Neurath');
    expect(screen.getByText('Removed 2 plants')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByRole('heading', { name: '3 plants' })).toBeVisible();
  });

  test('the export has the id and name of a plant that the dataset dropped', async () => {
    await updateDataset(services, WITHOUT_NEURATH);
    await press('Coal EU');

    await press('Export CSV');

    expect(readCsv(services.sharing.shareCsv.mock.calls[0][0])).toMatchObject([
      { id: 'belchatow', note: '' },
      { id: 'boxberg', note: '' },
      { id: 'neurath', name: 'Neurath', capacityMw: '', note: 'Plant no longer in dataset' },
    ]);
  });
});

describe('after a deletion', () => {
  beforeEach(async () => {
    await press('Rename or delete Coal EU');
    await press('Delete');
  });

  test('Undo remains while the menu of another row is open', async () => {
    await press('Rename or delete Other');

    await press('Undo');

    await press('Close');
    expect(screen.getAllByTestId('saved-list')).toHaveLength(2);
  });

  test('a failed Undo is offered again', async () => {
    jest.spyOn(services.records, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await press('Undo');

    await press('Undo');

    expect(screen.getAllByTestId('saved-list')).toHaveLength(2);
  });

  if (Platform.OS === 'ios') {
    test('VoiceOver announces the toast', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Deleted “Coal EU”, Undo available',
      );
    });
  } else {
    test('TalkBack reads the toast from a live region', () => {
      const liveRegion = screen.UNSAFE_getAllByProps({ accessibilityLiveRegion: 'polite' }).at(-1);

      expect(within(liveRegion).getByText('Deleted “Coal EU”')).toBeOnTheScreen();
    });
  }

  test('the item can be recovered from Recently deleted', async () => {
    await press(/Recently deleted/);
    await press('Coal EU');
    await press('Recover');
    await press('Back');

    expect(screen.getAllByTestId('saved-list')).toHaveLength(2);
  });
});

describe('in Compare', () => {
  beforeEach(async () => {
    await press('Compare');
    await addPlants('Belchatow', 'Neurath', 'Boxberg');
  });

  test('a double tap removes one column', async () => {
    await doubleTapFirstRemoveButton();

    expect(getColumnNames()).toEqual(['Neurath', 'Boxberg']);
  });

  test('Undo returns a column to its position', async () => {
    await press('Remove Neurath');

    await press('Undo');

    expect(getColumnNames()).toEqual(['Belchatow', 'Neurath', 'Boxberg']);
  });

  test('a toast stands above the tray and the 58-point tab bar', async () => {
    await press('Remove Neurath');
    await press('Back');

    const layoutEvent = { nativeEvent: { layout: { height: 50 } } };
    await act(async () => fireEvent(screen.getByTestId('compare-tray'), 'layout', layoutEvent));

    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 108 });
  });
});

describe('a saved comparison', () => {
  test('keeps an added plant after Back', async () => {
    await press('Belchatow vs Neurath');
    await addPlants('Boxberg');
    await press('Back');

    expect(screen.getByTestId('saved-comparison')).toHaveTextContent(
      /Belchatow · Neurath · Boxberg/,
    );
  });

  test('is shared under a suggested name that follows its plants', async () => {
    await press('Belchatow vs Neurath');
    await press('Remove Neurath');
    await pickPlant('Boxberg');

    await press('Share');

    expect(screen.getByTestId('summary-card')).toHaveTextContent(/^Belchatow vs Boxberg/);
  });

  test('offers a replacement for a plant that the dataset dropped', async () => {
    await updateDataset(services, WITHOUT_NEURATH);
    await press('Belchatow vs Neurath');

    await press('Remove Neurath');
    await pickPlant('Boxberg');

    await press('Back');
    expect(screen.getByTestId('saved-comparison')).toHaveTextContent(/Belchatow · Boxberg$/);
  });
});

describe('in the Calculator', () => {
  beforeEach(async () => {
    await press('Calculator');
    await press('Choose a plant');
    await pickPlant('Neurath');
    await typeText('Capacity factor', '0.25');
  });

  test('a typed factor stays when the plant changes, and the other follows the plant', async () => {
    await press('Change plant');
    await pickPlant('Boxberg');

    expect(screen.getByTestId('annual')).toHaveTextContent(/1,000 MW × 0\.25 × 8,760 h × 0\.45/);
  });

  describe('a saved calculation', () => {
    beforeEach(async () => {
      await press('Save');
      await press('Save calculation');
      await press('View');
    });

    test('offers a replacement for a plant that the dataset dropped', async () => {
      await updateDataset(services, WITHOUT_NEURATH);
      await press('Neurath');

      await press('Change plant');
      await pickPlant('Belchatow');
      await press('Save changes');

      await press('Back');
      expect(screen.getByTestId('saved-calculation')).toHaveTextContent(/Belchatow8\.76 Mt/);
    });

    test('asks before Back discards an edit', async () => {
      await press('Neurath');
      await typeText('Capacity factor', '0.9');

      await press('Back');
      await press('Discard');

      expect(screen.getByTestId('saved-calculation')).toHaveTextContent(
        /Capacity factor 0\.25 · 1\st\/MWh/,
      );
    });
  });
});
