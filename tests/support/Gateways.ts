import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server and an SMS gateway on this machine, which keep what they are sent. */
export class Gateways {
  readonly mails: string[] = [];
  readonly texts: { authorization?: string; to: string; message: string }[] = [];
  readonly mailServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) => void text(stream).then(mail => (this.mails.push(mail), done())),
  });
  readonly smsGateway = createServer(async (request, response) => {
    this.texts.push({ authorization: request.headers.authorization, ...JSON.parse(await text(request)) });
    response.end();
  });

  /** Resolves with the settings that lead to them. */
  async start() {
    await Promise.all([this.mailServer, this.smsGateway].map(server => once(server.listen(0, '127.0.0.1'), 'listening')));
    return {
      SMTP_URL: `smtp://127.0.0.1:${(this.mailServer.server.address() as AddressInfo).port}`,
      SMS_GATEWAY_URL: `http://127.0.0.1:${(this.smsGateway.address() as AddressInfo).port}/send`,
    };
  }
}
