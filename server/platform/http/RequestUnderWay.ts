import type { FastifyReply, FastifyRequest } from 'fastify';
import { refusal } from '../refusals/Refusal';
import { hasBody } from './emptyBodies';
import type { Holder, Occupant, Places } from './Places';

/** What a piece of a body costs besides its bytes, which matters when they come one at a time. */
const CHUNK_OVERHEAD_BYTES = 512;

export const busy = () => refusal(503, 'busy');

/** One request's place, which weighs what is held in memory for it: its body as that arrives, and then its answer until that has left. */
export class RequestUnderWay implements Occupant {
  private phase: 'arriving' | 'handled' | 'answered' = 'arriving';
  private seat: { places: Places; holder: Holder } | undefined;
  private bytes = 0;
  private hasClientLeft = false;
  private endWait?: () => void;

  constructor(
    private readonly request: FastifyRequest,
    private readonly reply: FastifyReply
  ) {
    // Paused, or listening would start the flow before its parser is there.
    if (hasBody(request)) request.raw.pause().on('data', (chunk: Buffer) => this.receive(chunk));
  }

  /** Takes a place, instead of any that it had, or refuses the request. */
  sitIn(places: Places, holder: Holder): void {
    if (this.seat?.places !== places) this.leave();
    this.seat = { places, holder };
    if (!this.hasClientLeft && this.weigh(this.bytes)) return;
    this.leave();
    throw busy();
  }

  /** From here until its answer it keeps its place, even if its client leaves: the work and the body stay. */
  startHandling(): void {
    this.phase = 'handled';
  }

  /** Moves to the places of those who wait for a change. When there is none for it, or another needs it, the wait ends. */
  waitIn(places: Places, share: number, endWait: () => void): boolean {
    if (!this.seat || this.hasClientLeft) return false;
    const holder = { ...this.seat.holder, share };
    if (!places.hold(this, holder)) {
      places.release(this);
      return false;
    }
    if (this.seat.places !== places) this.leave();
    [this.seat, this.endWait] = [{ places, holder }, endWait];
    return true;
  }

  answer(payload: unknown): void {
    this.phase = 'answered';
    if (this.hasClientLeft) this.leave();
    // The work is done, so it is sent even where no room can be made.
    else if (typeof payload === 'string' || Buffer.isBuffer(payload)) this.weigh(this.bytes + payload.length);
  }

  close(): void {
    this.hasClientLeft = true;
    this.endWait?.();
    if (this.phase !== 'handled') this.leave();
  }

  isHeld(): boolean {
    return this.endWait !== undefined && this.seat !== undefined && !this.hasClientLeft;
  }

  isStalled(): boolean {
    if (this.isHeld()) return true;
    if (this.phase === 'arriving') return hasBody(this.request) && !this.request.raw.complete;
    return this.phase === 'answered' && this.reply.raw.headersSent;
  }

  evict(): void {
    const { raw } = this.request;
    this.leave();
    if (this.endWait && !this.reply.raw.writableEnded) return this.endWait();
    // A parser that is reading the body lets go of it on an error, which is then answered. The rest of the body is thrown away.
    if (this.phase === 'arriving' && raw.listenerCount('error') > 0) {
      raw.emit('error', busy());
      raw.resume();
    } else raw.socket.destroy();
  }

  private receive(chunk: Buffer): void {
    if (this.phase === 'arriving' && !this.weigh(this.bytes + chunk.length + CHUNK_OVERHEAD_BYTES)) this.evict();
  }

  private weigh(bytes: number): boolean {
    this.bytes = bytes;
    return this.seat?.places.hold(this, this.seat.holder, bytes) ?? true;
  }

  private leave(): void {
    this.seat?.places.release(this);
    this.seat = undefined;
  }
}
