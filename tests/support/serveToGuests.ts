import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { RunningProgram } from './program';

/** Plain `serve` on a data folder. It needs a way to send codes, so it gets a local gateway that sends none. */
export async function serveToGuests(dataFolder: string): Promise<RunningProgram> {
  const gateway = createServer((_request, response) => response.writeHead(503).end())
    .listen(0, '127.0.0.1')
    .unref();
  await once(gateway, 'listening');
  const program = await RunningProgram.start(['serve', '--data', dataFolder], {
    SMS_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
  });
  program.child.once('exit', () => gateway.close());
  return program;
}
