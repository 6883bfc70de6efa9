import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

export const IMAGE_PART = '--b\r\ncontent-disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';
export const FORM_TYPE = 'multipart/form-data; boundary=b';

export const requestHead = (line: string, headers: Record<string, string | number> = {}) =>
  [`${line} HTTP/1.1`, 'host: localhost', ...Object.entries(headers).map(header => header.join(': ')), '\r\n'].join('\r\n');

/** A connection that sends these bytes, as far as the server takes them, and then neither sends nor reads. */
export async function stall(url: string, ...parts: (string | Buffer)[]): Promise<Socket> {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname).pause();
  await once(socket, 'connect');
  socket.on('error', () => undefined);
  for (const part of parts) await new Promise(written => socket.write(part, written));
  return socket;
}
