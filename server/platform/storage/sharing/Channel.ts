import type { Duplex } from 'node:stream';
import { deserialize, serialize } from 'node:v8';

const LENGTH_BYTES = 4;

async function* framesOf(stream: Duplex): AsyncGenerator<Buffer, undefined> {
  let chunks: Buffer[] = [];
  let held = 0;
  let frameLength: number | undefined;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    held += chunk.length;
    for (let wanted; held >= (wanted = frameLength ?? LENGTH_BYTES); held -= wanted) {
      const bytes = Buffer.concat(chunks);
      chunks = [bytes.subarray(wanted)];
      if (frameLength !== undefined) yield bytes.subarray(0, wanted);
      frameLength = frameLength === undefined ? bytes.readUInt32BE() : undefined;
    }
  }
}

/** Messages over a socket, in V8's serialisation, which keeps the dates, big integers and bytes that JSON would not. */
export class Channel<Sent, Received> {
  private readonly frames: AsyncGenerator<Buffer, undefined>;

  constructor(private readonly socket: Duplex) {
    // A broken socket shows as the end of its messages.
    socket.on('error', () => undefined);
    this.frames = framesOf(socket);
  }

  send(message: Sent): void {
    const frame = serialize(message);
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(frame.length);
    this.socket.write(Buffer.concat([length, frame]));
  }

  /** Calls are answered in their order, and with nothing once either side has closed. */
  async receive(): Promise<Received | undefined> {
    const frame = (await this.frames.next().catch(() => undefined))?.value;
    return frame && deserialize(frame);
  }

  close(): void {
    this.socket.destroy();
  }
}
