import type { Point } from '../../../domain/plan/floorPlan';
import type { Theme } from '../../../utils/theme';

/** What everything on one floor is drawn with. */
export interface Pen {
  theme: Theme;
  /** Plan units for each unit of a marker's size, so that markers look the same on a plan of any size. */
  scale: number;
}

/** The transform under which a marker is drawn around 0, 0. */
export const placedAt = ([x, y]: Point, { scale }: Pen) => `translate(${x} ${y}) scale(${scale})`;
