import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { mailSecurityOf } from './mailSecurity';

const onAuth = jest.fn((_login, _session, done: (error: null, answer: { user: string }) => void) => done(null, { user: 'mall' }));
const serverWithoutTls = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth,
  onData: (stream, _session, done) => void stream.resume().on('end', done),
});
beforeAll(() => once(serverWithoutTls.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise<void>(closed => serverWithoutTls.close(closed)));

test.each([
  ['localhost', '', true],
  ['127.0.0.2', '', true],
  ['[::1]', '', true],
  ['localhost', '?requireTLS=true', false],
  ['mail.example.com', '', false],
  ['127.example.com', '', false],
  ['192.0.2.1', '', false],
  ['mail.example.com', '?ignoreTLS=true', false],
  ['mail.example.com', '?requireTLS=false', true],
])('without TLS, mail and its password for %s%s are sent: %s', async (host, query, isSent) => {
  onAuth.mockClear();
  // The host decides the options alone. The connection always goes to this test's own server.
  const url = `smtp://mall:secret@127.0.0.1:${(serverWithoutTls.server.address() as AddressInfo).port}${query}`;
  const sending = createTransport({ url, ...mailSecurityOf(`smtp://${host}${query}`) }).sendMail({
    from: 'a@example.org',
    to: 'b@example.org',
  });
  const [{ status }] = await Promise.allSettled([sending]);
  expect([status === 'fulfilled', onAuth.mock.calls.length > 0]).toEqual([isSent, isSent]);
});
