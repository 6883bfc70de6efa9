import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands between a client and the server at this address. While frozen it takes connections and bytes, and passes nothing on. */
export async function startFreezingProxy(address: string) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  const state = { isFrozen: false };

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('data', bytes => state.isFrozen || to.write(bytes));
    from.on('error', () => undefined).on('close', () => to.destroy());
  }

  const server = createServer(client => {
    const upstream = connect(target);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(state, {
    url: url.href,
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  });
}
