import type { Part, Size } from '../../../components/zoom/viewport';

const VIEW_BOX = /<svg[^>]*\sviewBox="([^"]+)"/;

/** The `viewBox` that shows this part of a floor. A drawing may have coordinates of its own, which are fitted into the floor's middle. */
export function viewBoxOf(part: Part, floor: Size, drawing = ''): string {
  const own =
    VIEW_BOX.exec(drawing)?.[1]
      ?.trim()
      .split(/[\s,]+/)
      .map(Number) ?? [];
  const [x = 0, y = 0, width = floor.width, height = floor.height] = own;
  const scale = Math.max(width / floor.width, height / floor.height);
  const [wholeWidth, wholeHeight] = [floor.width * scale, floor.height * scale];
  const left = x + width / 2 + (part.x - 0.5) * wholeWidth;
  const top = y + height / 2 + (part.y - 0.5) * wholeHeight;
  return [left, top, part.width * wholeWidth, part.height * wholeHeight].join(' ');
}
