import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { AreaChart } from '../../screens/shared/charts/AreaChart';
import { BarChart } from '../../screens/shared/charts/BarChart';
import { LineChart } from '../../screens/shared/charts/LineChart';
import { powerFormatFor } from '../../screens/shared/charts/scales';
import { computeExtent, computeSpans } from '../../screens/shared/charts/series';
import { themes } from '../../theme';

function renderChart(Chart, valuesByKey: Record<string, (number | null)[]>, props = {}) {
  const series = Object.entries(valuesByKey).map(([key, values]) => ({
    key,
    label: key,
    color: '#000000',
    values,
  }));
  render(
    <GestureHandlerRootView>
      <ThemeProvider theme={themes.light}>
        <Chart
          label="Output"
          unit="MW"
          format={(mw) => `${mw} MW`}
          steps={series[0].values.map((_, hour) => ({ label: `${hour}:00` }))}
          series={series}
          {...props}
        />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('chart-readout'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

const getPlot = () => screen.getByRole('adjustable');
const getPath = (testId) => screen.getByTestId(testId, { includeHiddenElements: true }).props.d;
const stepBack = () =>
  fireEvent(getPlot(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

/** The edges of the first bar in a path, in points from the top left. */
function getBar(testId) {
  const [, left, bottom, top, width] = /M([\d.]+),([\d.]+)V([\d.]+)h([\d.]+)/
    .exec(getPath(testId))
    .map(Number);
  return { left, right: left + width, top, bottom };
}

describe('an unknown value', () => {
  test('breaks a line', () => {
    renderChart(LineChart, { wind: [1, 2, null, 4, 5] });
    expect(getPath('line:wind').match(/M/g)).toHaveLength(2);
  });

  test('breaks an area', () => {
    renderChart(AreaChart, { wind: [1, 2, null, 4, 5] });
    expect(getPath('area:wind').match(/M/g)).toHaveLength(2);
  });

  test('on both sides of a value leaves it visible as a column', () => {
    renderChart(AreaChart, { wind: [null, 4, null] });
    expect(getBar('area:wind')).toMatchObject({ top: 26, bottom: 174 });
  });
});

describe('the readout', () => {
  const VALUES = { wind: [1, null, 3, null], coal: [5, null, null, null] };

  test('starts at the last known step', () => {
    renderChart(AreaChart, VALUES);
    expect(screen.getByTestId('chart-readout')).toHaveTextContent('2:003 MW');
    expect(screen.getByTestId('legend:coal')).toHaveTextContent('coal–');
  });

  test('follows a screen reader, and stops at the first step', () => {
    renderChart(AreaChart, VALUES);
    stepBack();
    stepBack();
    stepBack();
    expect(getPlot()).toHaveAccessibilityValue({ text: '0:00: wind 1 MW, coal 5 MW' });
  });

  test('reports the selected step', () => {
    const onSelect = jest.fn();
    renderChart(AreaChart, VALUES, { onSelect });
    stepBack();
    expect(onSelect.mock.calls).toEqual([[1]]);
  });

  test('marks a step in the outlook', () => {
    renderChart(AreaChart, VALUES, { outlookStep: 2 });
    expect(screen.getByText('2:00, outlook')).toBeOnTheScreen();
  });

  test('nets negative values against positive ones', () => {
    renderChart(BarChart, { opened: [2], closed: [-5] }, { totalLabel: 'Net' });
    expect(screen.getByText('Net -3 MW')).toBeOnTheScreen();
  });

  test('does not add up lines', () => {
    renderChart(LineChart, { Poland: [2], France: [5] });
    expect(screen.getByTestId('chart-readout')).toHaveTextContent('0:00');
  });
});

test('the text alternative has the range, the outlook and the reference line', () => {
  const annotations = { outlookStep: 1, reference: { step: 2, label: 'Coal exit' } };
  renderChart(AreaChart, { coal: [6, 4, 3] }, annotations);
  expect(getPlot()).toHaveAccessibleName(
    'Output. The total ranges from 3 MW (2:00) to 6 MW (0:00). Outlook from 1:00. A line at 2:00 marks Coal exit.',
  );
});

test('a negative bar extends down from the axis', () => {
  renderChart(BarChart, { opened: [2], closed: [-2] });
  expect(getBar('bars:opened')).toMatchObject({ top: 26, bottom: 100 });
  expect(getBar('bars:closed')).toMatchObject({ top: 100, bottom: 174 });
});

test('grouped bars stand side by side on the axis', () => {
  renderChart(BarChart, { reported: [2], modelled: [4] }, { grouped: true });
  expect(getBar('bars:modelled').bottom).toBe(174);
  expect(getBar('bars:modelled').left).toBeCloseTo(getBar('bars:reported').right);
});

test('a stack is as high as the sum of its absolute values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -100, max: 100 })), (values) => {
      const series = values.map((value) => ({ values: [value] }));
      const [lowest, highest] = computeExtent(computeSpans(series, true));
      expect(highest - lowest).toBe(values.reduce((sum, value) => sum + Math.abs(value), 0));
    }),
  );
});

test.each([
  [2_202_528, 3e6, '2,203 GW'],
  [9000, 3e6, '9.0 GW'],
  [-9000, 3e6, '−9.0 GW'],
  [552, 3e6, '552 MW'],
  [2100, 3000, '2,100 MW'],
])('%d MW of a whole of %d MW reads "%s"', (mw, wholeMw, expectedText) => {
  expect(powerFormatFor(wholeMw)(mw)).toBe(expectedText);
});
