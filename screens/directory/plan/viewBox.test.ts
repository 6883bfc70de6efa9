import { viewBoxOf } from './viewBox';

const FLOOR = { width: 1000, height: 500 };
const RIGHT_HALF = { x: 0.5, y: 0, width: 0.5, height: 1 };

test.each([
  ['the units', undefined, '500 0 500 500'],
  ['a drawing in coordinates of its own', '<svg viewBox="10,20, 200 100"/>', '110 20 100 100'],
  ['a drawing of another shape, which is centred', '<svg xmlns="x" viewBox="0 0 100 100"/>', '50 0 100 100'],
])('the right half of %s', (_name, drawing, expected) => expect(viewBoxOf(RIGHT_HALF, FLOOR, drawing)).toBe(expected));
