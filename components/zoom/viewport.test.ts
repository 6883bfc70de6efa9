import { centerOn, contentPointAt, fitInto, zoomAt } from './viewport';

const view = { width: 400, height: 400 };
const stage = { view, content: fitInto(view, 1), maxScale: 4 };
const whole = { scale: 1, x: 0, y: 0 };

test('zooming keeps the point under the fingers, up to the limit', () => {
  const pose = zoomAt(whole, 10, 100, 300, stage);
  expect(pose.scale).toBe(4);
  expect(contentPointAt(pose, 100, 300, stage)).toEqual({ x: 0.25, y: 0.75 });
});

test('a corner is brought only as far as the edge of the view', () => {
  expect(contentPointAt(centerOn(0, 0, 2, stage), 0, 0, stage)).toEqual({ x: 0, y: 0 });
});
