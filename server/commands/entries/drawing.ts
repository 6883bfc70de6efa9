// Rewrites one floor drawing for `import mall`.
import { answerConfined } from '../../platform/confined/answerConfined';
import { cleanDrawing } from '../importing/cleanDrawing';
import { Problem } from '../importing/problems';
import type { DrawingAnswer, DrawingRequest } from '../importing/rewriteDrawing';

answerConfined(({ source, size }: DrawingRequest): DrawingAnswer => {
  try {
    return { svg: cleanDrawing(source, size) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { problem: error.message };
  }
});
