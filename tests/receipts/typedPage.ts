import type { Corners, Page, TextLine } from '../../reader/lines';

const [PITCH, LETTER_HEIGHT, ROW_HEIGHT, SIDE] = [12, 22, 28, 2000];

/** The lines that a recogniser would find on this text, printed in fixed pitch and turned by `degrees`. Two spaces end a line. */
export function typedPage(text: string, degrees = 0): Page {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const at = (x: number, y: number) => ({ x: SIDE / 2 + x * cos - y * sin, y: SIDE / 2 + x * sin + y * cos });
  const lines = text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: words, index }): TextLine => {
      const [left, right, top] = [index * PITCH - 300, (index + words.length) * PITCH - 300, rowIndex * ROW_HEIGHT - 500];
      const corners: Corners = [at(left, top), at(right, top), at(right, top + LETTER_HEIGHT), at(left, top + LETTER_HEIGHT)];
      return { text: words, corners };
    })
  );
  return { width: SIDE, height: SIDE, lines };
}
