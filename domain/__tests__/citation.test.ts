import { CITED_SOURCES, REPORTED_FACTORS } from '../../test/fixtures/citedSources';
import { aPlant, datasetOf } from '../../test/fixtures/plants';
import { formatCitation, type Basis } from '../citation/basis';
import { describePlantCapacity, describePlantCo2, formatCo2Basis } from '../citation/plantBasis';
import { describeTotalCapacity, describeTotalCo2 } from '../citation/totalBasis';
import { defaultFactors, type Factors } from '../model/factors';

const reportedPlant = aPlant({ name: 'Reported', capacityMw: 3000, factors: REPORTED_FACTORS });
const estimatedPlant = aPlant({
  name: 'Estimated',
  factors: { ...defaultFactors('coal'), capacityFactorBasis: 'national' },
});
const dataset = datasetOf([reportedPlant, estimatedPlant], { sources: CITED_SOURCES });

const getPublishers = ({ sources }: Basis) => sources.map(({ publisher }) => publisher);

test.each<[Partial<Factors>, string]>([
  [{}, 'Reported 2023'],
  [{ co2Basis: 'modelled' }, 'Modelled 2023'],
  [{ co2Basis: 'modelled', isCo2Split: true }, 'Modelled 2023'],
  [{ isCo2Split: true }, 'Site share 2023'],
  [{ isCo2Scaled: true }, 'Reported 2023, scaled'],
  [{ co2Basis: 'estimated', co2Year: null }, 'Estimated'],
  [{ emissionFactor: 0, co2SourceId: null }, 'No fossil fuel'],
])('a reported figure changed by %j is labelled "%s"', (change, expectedLabel) => {
  expect(formatCo2Basis({ ...REPORTED_FACTORS, ...change })).toBe(expectedLabel);
});

describe('the basis of a plant', () => {
  test('credits the registry before the plant list for reported CO₂', () => {
    expect(getPublishers(describePlantCo2(dataset, reportedPlant))).toEqual([
      'EPA',
      'Test Publisher',
    ]);
  });

  test('credits the national statistics behind an estimate', () => {
    expect(getPublishers(describePlantCo2(dataset, estimatedPlant))).toEqual([
      'Ember',
      'Test Publisher',
    ]);
  });

  test('names the release year for capacity', () => {
    expect(describePlantCapacity(dataset, reportedPlant).label).toBe('Listed 2026');
  });
});

describe('the basis of a total', () => {
  test('gives the share of CO₂ on each basis', () => {
    expect(describeTotalCo2(dataset, [0, 1]).method).toContain(
      'It rests on reported figures (75%) and our estimates (25%).',
    );
  });

  test('does not call a share of a site’s report reported', () => {
    const plant = aPlant({ factors: { ...REPORTED_FACTORS, isCo2Split: true } });
    expect(describeTotalCo2(datasetOf([plant], { sources: CITED_SOURCES }), [0]).method).toContain(
      'It rests on our estimates (100%).',
    );
  });

  test('credits only the sources of its rows', () => {
    const rows = [dataset.rowOf('estimated')!];
    expect(getPublishers(describeTotalCo2(dataset, rows))).toEqual(['Ember', 'Test Publisher']);
  });

  test('credits no CO₂ source for capacity', () => {
    expect(getPublishers(describeTotalCapacity(dataset, [0, 1]))).toEqual(['Test Publisher']);
  });
});

describe('a citation', () => {
  const basis = describePlantCo2(dataset, reportedPlant);
  const figure = { subject: 'Barry', label: 'Annual CO₂', value: '13.1 Mt', basis };

  test('has the figure, the dataset version, and each release and licence', () => {
    expect(formatCitation({ ...dataset, version: 'abc123' }, figure)).toBe(
      'Barry. Annual CO₂: 13.1 Mt (Reported 2023). Wattglobe dataset abc123 of 1 Jan 2026. ' +
        'Based on EPA, eGRID2023, June 2025 (Public domain); ' +
        'Test Publisher, Made-up Plants, January 2026 (CC0).',
    );
  });

  test('ends with the notice of a sample dataset', () => {
    expect(formatCitation({ ...dataset, notice: 'Sample data.' }, figure)).toMatch(
      /Sample data\.$/,
    );
  });
});
