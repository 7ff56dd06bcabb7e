import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DistanceChart } from '@/components/charts/DistanceChart';
import { GradientLine } from '@/components/charts/GradientLine';

jest.mock('@/components/charts/GradientLine', () => ({
  GradientLine: jest.fn(() => null),
}));

const chartProps = {
  series: { distancesM: [0, 4000], values: [5, 9] },
  totalDistanceM: 4000,
  units: 'metric',
  valueFactor: 3.6,
  color: 'green',
  onCursorChange: jest.fn(),
  accessibilityLabel: 'Speed chart',
  accessibilityValueText: '',
};

function renderChart(cursorDistanceM) {
  render(<DistanceChart {...chartProps} cursorDistanceM={cursorDistanceM} />);
  const chart = screen.getByRole('adjustable', { name: 'Speed chart' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['increment', null, 100],
  ['decrement', 2000, 1900],
  ['increment', 3950, 4000],
])(
  '%s moves the cursor from %p to %d m',
  (actionName, cursorDistanceM, expected) => {
    fireEvent(renderChart(cursorDistanceM), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(chartProps.onCursorChange).toHaveBeenCalledWith(expected);
  },
);

it('does not render the plot again when the cursor moves', () => {
  renderChart(100);
  screen.rerender(<DistanceChart {...chartProps} cursorDistanceM={200} />);
  expect(GradientLine).toHaveBeenCalledTimes(1);
});
