import type { EmbeddedClient, Queries } from '../../database/embedded';
import { isOutOfSpace } from '../../diskSpace';
import type { Channel } from './Channel';
import { MAX_SILENT_SECONDS, ourEdition, type Reply, type Request } from './messages';

export type ChannelToCommand = Channel<Reply, Request>;

const asText = (value: string) => value;

async function resultOf(queries: Queries, request: Request): Promise<unknown> {
  if (request.kind === 'edition') return ourEdition();
  if (request.kind === 'exec') return queries.exec(request.text);
  if (request.kind !== 'query') throw new Error(`"${request.kind}" is out of place`);
  const parsers = Object.fromEntries(request.typesKeptAsText.map(type => [type, asText]));
  return queries.query(request.text, request.values, { rowMode: request.rowMode, parsers });
}

const replyTo = (work: Promise<unknown>): Promise<Reply> =>
  work.then(
    result => ({ result }),
    (error: Error & { code?: string }) => ({ failure: { message: error.message, code: isOutOfSpace(error) ? 'ENOSPC' : error.code } })
  );

/** Returns only when told to commit. Every other end throws, and so rolls back. */
async function answerUntilCommit(tx: Queries, channel: ChannelToCommand): Promise<void> {
  channel.send({ result: undefined });
  for (;;) {
    const silence = setTimeout(() => channel.close(), MAX_SILENT_SECONDS * 1_000);
    const request = await channel.receive().finally(() => clearTimeout(silence));
    if (request?.kind === 'commit') return;
    if (!request || request.kind === 'rollback') throw new Error('Rolled back');
    channel.send(await replyTo(resultOf(tx, request)));
  }
}

/** Runs one command's queries, in turn with the server's own, until the command has gone. */
export async function answerCommand(client: EmbeddedClient, channel: ChannelToCommand): Promise<void> {
  for (let request; (request = await channel.receive());) {
    const work = request.kind === 'begin' ? client.transaction(tx => answerUntilCommit(tx, channel)) : resultOf(client, request);
    channel.send(await replyTo(work));
  }
}
