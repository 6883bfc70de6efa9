import type { TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import type { KnownTenant, Prefill } from '../../domain/claims/reading';
import { prefillFromPage } from '../../reader/prefill';
import { cornersOfLines } from './mlKitCorners';

/** ML Kit's blocks are columns as often as paragraphs, so they are dropped and the reader rebuilds rows from the lines. */
export function prefillFromMlKit(result: TextRecognitionResult, size: { width: number; height: number }, tenants: KnownTenant[]): Prefill {
  const mlKitLines = result.blocks.flatMap(block => block.lines);
  const corners = cornersOfLines(mlKitLines);
  const lines = mlKitLines.map(({ text }, index) => ({ text, corners: corners[index] ?? null }));
  return prefillFromPage({ width: size.width, height: size.height, lines }, tenants);
}
