import { PassThrough } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { PULSE_MS } from '../../../domain/api/changes';

/** Pulses that fall due are sent together this often, since waking for each would cost more than sending it. */
const BEAT_MS = 1_000;

const waiting = new Set<{ dueAt: number; pulse(): void }>();
let beating: NodeJS.Timeout | undefined;

function beat(): void {
  const now = performance.now();
  for (const answer of waiting) {
    if (answer.dueAt > now + BEAT_MS) continue;
    answer.dueAt = now + PULSE_MS;
    answer.pulse();
  }
}

/**
 * Sends line breaks ahead of a JSON answer that takes long, so that no proxy gives up on it and its client can tell a dead connection.
 * The status has left with the first of them, so a later failure breaks the connection off.
 */
export async function withPulse<Answer>(reply: FastifyReply, answering: Promise<Answer>): Promise<Answer | FastifyReply> {
  let body: PassThrough | undefined;
  const entry = {
    dueAt: performance.now() + PULSE_MS,
    pulse() {
      // The second header tells nginx to pass each byte on at once.
      if (!body)
        reply
          .type('application/json; charset=utf-8')
          .header('x-accel-buffering', 'no')
          .send((body = new PassThrough()));
      body.write('\n');
    },
  };
  waiting.add(entry);
  beating ??= setInterval(beat, BEAT_MS).unref();
  try {
    const answer = await answering;
    if (!body) return answer;
    body.end(reply.serialize(answer));
  } catch (error) {
    if (!body) throw error;
    reply.raw.destroy();
  } finally {
    waiting.delete(entry);
    if (waiting.size === 0) beating = void clearInterval(beating);
  }
  return reply;
}
