import { setImmediate as nextTurn } from 'node:timers/promises';
import { counted } from './problems';

export const ROWS_PER_STEP = 2_000;

export type OnProgress = (line: string) => void;

/** A long list in parts, with a word of progress and a turn of the event loop after each. */
export async function* inSteps<Row>(rows: Row[], verb: string, onProgress?: OnProgress): AsyncGenerator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    const step = rows.slice(start, start + ROWS_PER_STEP);
    yield step;
    onProgress?.(`${verb} ${(start + step.length).toLocaleString('en')} of ${counted(rows.length, 'row')}`);
    await nextTurn();
  }
}
