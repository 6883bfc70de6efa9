import { cornersOf, type Region, regionAround } from './region';

/** Two pieces of one straight line make a region hardly taller than either. */
const MOST_GROWTH = 1.3;

function mergedPair(a: Region, b: Region): Region | null {
  const distance = Math.hypot(a.centre.x - b.centre.x, a.centre.y - b.centre.y);
  if (distance > (a.width + b.width) / 2 || Math.cos(a.angle - b.angle) < 0.98) return null;
  const angle = (a.angle * a.width + b.angle * b.width) / (a.width + b.width);
  const both = regionAround([...cornersOf(a), ...cornersOf(b)], angle);
  const [lower, taller] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  return both.height <= MOST_GROWTH * taller && taller <= 1.5 * lower ? both : null;
}

/** Joins the pieces of a line where they overlap, or the character they share would be read twice. */
export function mergeOverlapping(regions: Region[]): Region[] {
  const merged: Region[] = [];
  for (const region of regions) {
    let growing = region;
    for (let index = merged.length - 1; index >= 0; index--) {
      const both = mergedPair(merged[index]!, growing);
      if (!both) continue;
      growing = both;
      merged.splice(index, 1);
    }
    merged.push(growing);
  }
  return merged;
}
