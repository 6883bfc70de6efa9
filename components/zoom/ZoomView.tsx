import { lazy, Suspense, type ReactNode } from 'react';

/** In fractions (0 to 1) of the content's width and height. */
export interface ContentPoint {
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

// The only import of the gesture and animation libraries, which keeps them out of the web's first load.
export const loadZoomSurface = async () => ({ default: (await import('./ZoomSurface')).ZoomSurface });
const ZoomSurface = lazy(loadZoomSurface);

/** Fills its parent. Pinch, drag, wheel, double tap and two buttons zoom and move the content. */
export function ZoomView(props: ZoomViewProps) {
  return (
    <Suspense>
      <ZoomSurface {...props} />
    </Suspense>
  );
}
