import type { ReactNode } from 'react';

/** In fractions (0 to 1) of the content's width and height. */
interface ContentPoint {
  x: number;
  y: number;
}

export interface ZoomViewProps {
  /** Width over height of the content, which is fitted into the view and should fill the box that it is given. */
  aspectRatio: number;
  children: ReactNode;
  maxScale?: number;
  /** Brought to the middle whenever its values change. Null shows the whole content. */
  focus?: (ContentPoint & { scale: number }) | null;
  /** A tap that was neither a drag nor half of a double tap. */
  onTap?: (point: ContentPoint) => void;
}
