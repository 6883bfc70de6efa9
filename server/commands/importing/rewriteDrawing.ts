import { type Confinement, runConfined } from '../../platform/confined/runConfined';
import { Problem } from './problems';

const LIMITS: Confinement = { ms: 20_000, megabytes: 600 };

export interface DrawingRequest {
  source: Buffer;
  size: { width: number; height: number };
}

export type DrawingAnswer = { svg: Buffer } | { problem: string };

/** `cleanDrawing` in a process of its own: a few bytes of style can keep a selector engine or a regular expression busy for years. */
export async function rewriteDrawing(request: DrawingRequest, limits = LIMITS): Promise<Buffer> {
  const answer = await runConfined<DrawingAnswer>('drawing', request, limits);
  if (!answer) throw new Problem('takes too much time or memory to rewrite; export it with presentation attributes');
  if ('problem' in answer) throw new Problem(answer.problem);
  return answer.svg;
}
