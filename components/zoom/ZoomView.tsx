import { lazy, Suspense } from 'react';
import type { ZoomViewProps } from './zoomTypes';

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
