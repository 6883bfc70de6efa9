import type { FastifyInstance, InjectOptions } from 'fastify';
import { type FormFields, formWithImage } from '../support/httpClient';

type Headers = Record<string, string>;

export function clientOf(app: FastifyInstance, token?: string) {
  async function send(method: InjectOptions['method'], url: string, payload?: InjectOptions['payload'], headers: Headers = {}) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return { status: response.statusCode, headers: response.headers, body: isJson ? response.json() : response.rawPayload };
  }

  return {
    send,
    get: (url: string, headers?: Headers) => send('GET', url, undefined, headers),
    post: (url: string, body?: object, headers?: Headers) => send('POST', url, body, headers),
    patch: (url: string, body: object) => send('PATCH', url, body),
    submit: (url: string, fields: Record<string, string>) =>
      send('POST', url, String(new URLSearchParams(fields)), { 'content-type': 'application/x-www-form-urlencoded' }),
    upload: (url: string, fields: FormFields, image: Buffer, headers?: Headers) => send('POST', url, formWithImage(fields, image), headers),
  };
}

export type Client = ReturnType<typeof clientOf>;
