import { createServer } from 'node:net';
import type { Logger } from 'pino';
import type { EmbeddedClient } from '../../database/embedded';
import { answerCommand, type ChannelToCommand } from './answerCommand';
import { Channel } from './Channel';
import { removeAbandonedCopies } from './privateCopy';
import { listenIn } from './socket';

/** Half of the time that a server has for stopping. */
const FINISHING_MS = 20_000;
const TIDY_INTERVAL_MS = 10_000;

/**
 * Lets commands use the database that this process has open. Returns the function that stops it, which gives those under way time to finish.
 * Where the folder can hold no socket, as on Windows, the server runs without.
 */
export async function takeCommands(dataFolder: string, client: EmbeddedClient, log: Logger): Promise<() => Promise<void>> {
  const underWay = new Map<ChannelToCommand, Promise<void>>();
  const server = createServer(socket => {
    const channel: ChannelToCommand = new Channel(socket);
    const answered = answerCommand(client, channel)
      .catch((err: unknown) => log.error({ err }, 'command failed'))
      .finally(() => {
        channel.close();
        underWay.delete(channel);
      });
    underWay.set(channel, answered);
  });
  const warn = (err: unknown) => log.warn({ err }, 'commands cannot reach this server');
  await listenIn(dataFolder, server).then(() => server.on('error', warn), warn);
  const tidying = setInterval(() => removeAbandonedCopies(dataFolder), TIDY_INTERVAL_MS).unref();

  return async () => {
    clearInterval(tidying);
    server.close();
    const deadline = setTimeout(() => underWay.forEach((_, channel) => channel.close()), FINISHING_MS);
    await Promise.all(underWay.values());
    clearTimeout(deadline);
  };
}
