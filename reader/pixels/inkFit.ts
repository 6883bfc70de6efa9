import type { Photo } from './photo';
import { pointIn, type Region } from './region';

const ROWS = 24;
const MOST_COLUMNS = 400;
/** The share of a fitted region's height that the letters fill. */
const INK_SHARE = 0.76;
/** A row belongs to the letters while it has this share of the busiest row's strokes. */
const LEAST_STROKES = 0.3;

/** The detector's regions are loose and uneven. This centres one on its letters and gives them a fixed share of its height. */
export function fitToInk(photo: Photo, region: Region): Region {
  const columns = Math.min(MOST_COLUMNS, Math.max(8, Math.round((ROWS * region.width) / region.height)));
  const grey = photo.cut(region, columns, ROWS);
  const strokes = Array.from({ length: ROWS }, (_, row) => {
    let change = 0;
    for (let i = row * columns + 1; i < (row + 1) * columns; i++) change += Math.abs(grey[i]! - grey[i - 1]!);
    return change;
  });
  const busiest = Math.max(...strokes.slice(ROWS / 3, (2 * ROWS) / 3));
  const quietest = Math.min(...strokes);
  const isInk = (row: number) => (strokes[row] ?? 0) > quietest + LEAST_STROKES * (busiest - quietest);
  let top = strokes.indexOf(busiest, ROWS / 3);
  let bottom = top + 1;
  while (isInk(top - 1)) top--;
  while (isInk(bottom)) bottom++;

  const inkShare = (bottom - top) / ROWS;
  if (inkShare < 0.35) return { ...region, height: region.height * 0.75 };
  const centre = pointIn(region, 0, ((top + bottom) / 2 / ROWS - 0.5) * region.height);
  return { ...region, centre, height: region.height * Math.min(1, inkShare / INK_SHARE) };
}
