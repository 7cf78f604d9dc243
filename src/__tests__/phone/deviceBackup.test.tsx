import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import { aPlant } from '../../../test/fixtures/plants';
import { moveToBackground, press } from '../../../test/launchApp';
import { createServicesWithGrids } from '../../../test/liveGrid';
import { createJsonRoute, setUpPhone } from '../../../test/phone/phone';
import { createList } from '../../../test/userActions';

const phone = setUpPhone([aPlant()]);

beforeEach(async () => {
  const { api } = createServicesWithGrids(createSnapshot('DEU'));
  phone.routes.set('/grid', createJsonRoute(await api.getGridList()));
  await phone.launchApp();
  await createList('Coal EU');
  for (const name of ['Back', 'Live Grid', /Germany/, 'Pin this grid']) await press(name);
  await moveToBackground();
});

test('the storage that the system backs up has only saved items and the dataset pointer', async () => {
  expect(await phone.listBackedUpKeys()).toEqual([
    expect.stringMatching(/^dataset/),
    expect.stringMatching(/^saved\//),
  ]);
});

test('the last screen and its pin are restored from outside that storage', async () => {
  screen.unmount();

  phone.startApp();

  expect(await screen.findByRole('button', { name: 'Unpin this grid' })).toBeOnTheScreen();
});
