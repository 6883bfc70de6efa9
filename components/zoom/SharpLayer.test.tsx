import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SharpLayer } from './SharpLayer';
import { centerOn, fitInto } from './viewport';

let mockMoved: () => void;
jest.mock('react-native-reanimated', () => ({
  useAnimatedReaction: (read: () => unknown, react: (value: unknown) => void) => void (mockMoved = () => react(read())),
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (run: (value: unknown) => void, value: unknown) => run(value) }));

const view = { width: 400, height: 600 };
const stage = { view, content: fitInto(view, 2), maxScale: 6 };

test('once a zoom rests, the part in view is laid out at its size on the screen, and never larger than the view', () => {
  jest.useFakeTimers();
  const pose = { value: centerOn(0.5, 0.5, 1, stage) };
  const draw = jest.fn(() => <Text>plan</Text>);
  render(<SharpLayer pose={pose} stage={stage} draw={draw} />);
  function zoomThrough(...scales: number[]) {
    for (const scale of scales) {
      pose.value = centerOn(1, 1, scale, stage);
      mockMoved();
    }
    act(() => jest.runAllTimers());
  }

  zoomThrough(2, 3, 4);
  expect(draw.mock.calls).toEqual([[{ x: 0.75, y: 0.25, width: 0.25, height: 0.75 }]]);
  expect(screen.root).toHaveStyle({ ...view, transform: [{ translateX: 300 }, { translateY: 50 }, { scale: 0.25 }] });
  expect(screen.queryByText('plan')).toBeNull();

  zoomThrough(1);
  expect(screen.toJSON()).toBeNull();
});
