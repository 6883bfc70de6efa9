import type { Box } from '../../../domain/plan/geometry';

export const LINE_HEIGHT = 1.2;
/** Of the app's font, as a share of its size. SVG text cannot be measured before it is drawn. */
const LETTER_WIDTH = 0.56;
const FILL = 0.82;

function wrap(words: string[], limit: number): string[] {
  return words.reduce<string[]>((lines, word) => {
    const joined = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && joined.length <= limit ? [...lines.slice(0, -1), joined] : [...lines, word];
  }, []);
}

/** Breaks a name into the fewest lines that let it be set largest inside a box. */
export function fitLabel(name: string, box: Box, maxSize: number): { lines: string[]; size: number } {
  const words = name.split(' ');
  let best = { lines: [name], size: 0 };
  for (let limit = name.length; limit > 0;) {
    const lines = wrap(words, limit);
    const longest = Math.max(...lines.map(line => line.length));
    const size = Math.min(maxSize, (FILL * box.width) / (longest * LETTER_WIDTH), (FILL * box.height) / (lines.length * LINE_HEIGHT));
    if (size > best.size) best = { lines, size };
    limit = longest > limit ? 0 : longest - 1;
  }
  return best;
}
