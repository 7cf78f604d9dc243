import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { AreaChart } from '../../screens/shared/charts/AreaChart';
import { powerFormatFor } from '../../screens/shared/charts/scales';
import { themes } from '../../theme';

function renderChart(valuesByKey: Record<string, (number | null)[]>) {
  const series = Object.entries(valuesByKey).map(([key, values]) => ({
    key,
    label: key,
    color: '#000000',
    values,
  }));
  render(
    <GestureHandlerRootView>
      <ThemeProvider theme={themes.light}>
        <AreaChart
          label="Output"
          unit="MW"
          format={(mw) => `${mw} MW`}
          steps={series[0].values.map((_, hour) => ({ label: `${hour}:00` }))}
          series={series}
        />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('chart-readout'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

const includeHidden = { includeHiddenElements: true };

test('an unknown value breaks the area, and a value between two gaps is still drawn', () => {
  renderChart({ wind: [1, 2, null, 3, null, 4, 5] });
  expect(screen.getByTestId('area:wind', includeHidden).props.d.match(/M/g)).toHaveLength(3);
  expect(screen.getByTestId('point:wind', includeHidden).props.height).toBeGreaterThan(50);
});

test('the readout starts at the last known step, and a screen reader can step through the rest', () => {
  renderChart({ wind: [1, null, 3, null], coal: [5, null, null, null] });
  const plot = screen.getByLabelText('Output. The total ranges from 3 MW (2:00) to 6 MW (0:00).');
  const stepBack = () =>
    fireEvent(plot, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(screen.getByTestId('chart-readout')).toHaveTextContent('2:003 MW');
  expect(screen.getByTestId('legend:coal')).toHaveTextContent('coal–');

  stepBack();
  expect(screen.getByTestId('chart-readout')).toHaveTextContent('1:00No data');
  stepBack();
  stepBack();
  expect(plot).toHaveAccessibilityValue({ text: '0:00: wind 1 MW, coal 5 MW' });
});

test('the parts of a whole share one unit, and a small part does not read as nothing', () => {
  expect([2_202_528, 9000, 997, 552, 16, 1, 0].map(powerFormatFor(3e6))).toEqual([
    '2,202.5 GW',
    '9.0 GW',
    '1.0 GW',
    '0.55 GW',
    '0.016 GW',
    '0.001 GW',
    '0 GW',
  ]);
  expect([2100, 1.5].map(powerFormatFor(3000))).toEqual(['2,100 MW', '1.5 MW']);
});
