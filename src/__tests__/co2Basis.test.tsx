import { screen } from '@testing-library/react-native';
import { CITED_SOURCES, MODELLED_FACTORS } from '../../test/fixtures/citedSources';
import { aPlant } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { pressText } from './map/helpers';

test('the table, the card, the profile and its image name the same basis', async () => {
  const plant = aPlant({ name: 'Barry', factors: { ...MODELLED_FACTORS, isCo2Scaled: true } });
  const expectedBasis = /Modelled 2025, scaled/;
  await launchApp(standInServices([plant], { sources: CITED_SOURCES }));

  await pressText('Barry');
  expect(screen.getByTestId('preview-card')).toHaveTextContent(expectedBasis);

  await press('Close preview');
  await press('Table');
  expect(screen.getByTestId('table-row')).toHaveTextContent(expectedBasis);

  await press(/Barry/);
  expect(screen.getByTestId('figure:CO₂ a year')).toHaveTextContent(expectedBasis);

  await press('Share');
  expect(screen.getByTestId('summary-card')).toHaveTextContent(expectedBasis);
});
