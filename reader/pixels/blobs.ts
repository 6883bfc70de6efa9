import type { Point } from '../lines';
import type { Tensor } from './engine';

const CORE_THRESHOLD = 0.3;
const LEAST_MEAN_SCORE = 0.5;
const FEWEST_PIXELS = 8;

/** One connected patch of the detector's map: the core of a line of text. */
export interface Blob {
  /** The two ends of each horizontal run of its pixels, which is enough to bound it at any angle. */
  outline: Point[];
  /** Its long axis, within a quarter turn of horizontal. */
  angle: number;
  length: number;
  thickness: number;
  /** The mean probability of its pixels. */
  score: number;
}

/** Takes the patch around one pixel out of the map, a horizontal run at a time. */
function takeBlob(map: Float32Array, width: number, seed: number): Blob | null {
  const outline: Point[] = [];
  let [count, score, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0, 0];
  const isCore = (at: number) => at >= 0 && at < map.length && map[at]! > CORE_THRESHOLD;
  for (const pending = [seed]; pending.length > 0;) {
    const start = pending.pop()!;
    if (!isCore(start)) continue;
    const y = Math.floor(start / width);
    const row = y * width;
    let x = start - row;
    while (x > 0 && isCore(row + x - 1)) x--;
    outline.push({ x, y: y + 0.5 });
    for (; x < width && isCore(row + x); x++) {
      score += map[row + x]!;
      map[row + x] = 0;
      count++;
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumYY += y * y;
      sumXY += x * y;
      if (isCore(row + x - width)) pending.push(row + x - width);
      if (isCore(row + x + width)) pending.push(row + x + width);
    }
    outline.push({ x, y: y + 0.5 });
  }
  if (count < FEWEST_PIXELS || score / count < LEAST_MEAN_SCORE) return null;
  const varianceX = sumXX / count - (sumX / count) ** 2;
  const varianceY = sumYY / count - (sumY / count) ** 2;
  const covariance = sumXY / count - (sumX / count) * (sumY / count);
  const longVariance = (varianceX + varianceY + Math.hypot(varianceX - varianceY, 2 * covariance)) / 2;
  // A bar of length L has a variance of L² / 12 along it.
  const length = Math.sqrt(12 * longVariance + 1);
  return { outline, angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2, length, thickness: count / length, score: score / count };
}

/** Splits the detector's map into blobs, and uses the map up. */
export function blobsOf({ data, dims }: Tensor): Blob[] {
  const blobs: Blob[] = [];
  for (let at = 0; at < data.length; at++) {
    const blob = data[at]! > CORE_THRESHOLD && takeBlob(data, dims[3]!, at);
    if (blob) blobs.push(blob);
  }
  return blobs;
}
