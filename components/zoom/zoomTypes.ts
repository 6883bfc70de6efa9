import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Part, Pose, Stage } from './viewport';

/** In fractions (0 to 1) of the content's width and height. */
interface ContentPoint {
  x: number;
  y: number;
}

export interface ZoomViewProps {
  /** Width over height of the content, which is fitted into the view and should fill the box that it is given. */
  aspectRatio: number;
  /** A photo needs `allowDownscaling={false}`, or a phone keeps only the pixels that fit the box. */
  children: ReactNode;
  /** For vector content: draws a part of it on an opaque ground, filling the box that it is given. */
  drawPart?: (part: Part) => ReactNode;
  maxScale?: number;
  /** Brought to the middle whenever its values change. Null shows the whole content. */
  focus?: (ContentPoint & { scale: number }) | null;
  /** A tap that was neither a drag nor half of a double tap. */
  onTap?: (point: ContentPoint) => void;
}

export interface SharpLayerProps {
  pose: Pick<SharedValue<Pose>, 'value'>;
  stage: Stage;
  draw: (part: Part) => ReactNode;
}
