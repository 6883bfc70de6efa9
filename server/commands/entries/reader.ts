// A reader process: checks one photo at a time for the pool that forked it.
import { checkPhoto } from '../../../reader/readPhoto';
import { UNREADABLE } from '../../../reader/verdict/verdict';
import { decodePhoto, loadEngine } from '../../platform/reading/localReader';
import type { ReaderMessage, ReaderRequest } from '../../platform/reading/readerMessages';

const send = (message: ReaderMessage) => process.send?.(message);

async function serve(threads: number) {
  const engine = await loadEngine(threads);
  process.on('message', async ({ photo, claim }: ReaderRequest) => {
    const pixels = await decodePhoto(photo);
    send(pixels ? await checkPhoto(engine, pixels, claim) : UNREADABLE);
  });
  send('ready');
}

process.on('disconnect', () => process.exit(0));
// Ctrl-C reaches the whole process group, and the server still needs the check in hand while it shuts down.
process.on('SIGINT', () => {});
void serve(Number(process.argv[2]));
