import { screen } from '@testing-library/react-native';
import { aPlant, createDatasetContent } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';

test('Sources and method names a source that the dataset lacks, and what is lost', async () => {
  const [source] = createDatasetContent([aPlant()]).sources;
  const missingSource = {
    ...source,
    title: 'Battery list',
    publisher: 'Ministry',
    note: 'Without it, batteries are missing.',
  };
  await launchApp(standInServices([aPlant()], { missingSources: [missingSource] }));

  await press('Stats');
  await press(/^Sources and method/);

  expect(
    await screen.findByText(
      'Battery list (Ministry) is missing from this dataset. Without it, batteries are missing.',
    ),
  ).toBeVisible();
});
