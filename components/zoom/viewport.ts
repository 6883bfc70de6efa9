export interface Size {
  width: number;
  height: number;
}

/** The content's scale, and how far its middle lies from the view's. */
export interface Pose {
  scale: number;
  x: number;
  y: number;
}

/** In fractions (0 to 1) of the content's width and height. */
export interface Part extends Size {
  x: number;
  y: number;
}

export interface Stage {
  view: Size;
  content: Size;
  maxScale: number;
}

export function fitInto(view: Size, aspectRatio: number): Size {
  const width = Math.min(view.width, view.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the content from leaving the view. */
export function confine(pose: Pose, { view, content }: Stage): Pose {
  'worklet';
  const reachX = Math.max(0, (content.width * pose.scale - view.width) / 2);
  const reachY = Math.max(0, (content.height * pose.scale - view.height) / 2);
  return { scale: pose.scale, x: Math.min(reachX, Math.max(-reachX, pose.x)), y: Math.min(reachY, Math.max(-reachY, pose.y)) };
}

/** Zooms so that what lies under that point of the view stays there. */
export function zoomAt(pose: Pose, factor: number, pointX: number, pointY: number, stage: Stage): Pose {
  'worklet';
  const scale = Math.min(stage.maxScale, Math.max(1, pose.scale * factor));
  const growth = scale / pose.scale;
  const anchorX = pointX - stage.view.width / 2;
  const anchorY = pointY - stage.view.height / 2;
  return confine({ scale, x: anchorX + (pose.x - anchorX) * growth, y: anchorY + (pose.y - anchorY) * growth }, stage);
}

export function centerOn(x: number, y: number, scale: number, stage: Stage): Pose {
  return confine({ scale, x: (0.5 - x) * stage.content.width * scale, y: (0.5 - y) * stage.content.height * scale }, stage);
}

export function contentPointAt(pose: Pose, pointX: number, pointY: number, { view, content }: Stage) {
  return {
    x: 0.5 + (pointX - view.width / 2 - pose.x) / (content.width * pose.scale),
    y: 0.5 + (pointY - view.height / 2 - pose.y) / (content.height * pose.scale),
  };
}

export function visiblePart(pose: Pose, stage: Stage): Part {
  const from = contentPointAt(pose, 0, 0, stage);
  const to = contentPointAt(pose, stage.view.width, stage.view.height, stage);
  const [x, y] = [Math.max(0, from.x), Math.max(0, from.y)];
  return { x, y, width: Math.min(1, to.x) - x, height: Math.min(1, to.y) - y };
}
