import type { FastifyInstance, InjectOptions } from 'fastify';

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
    upload(url: string, fields: Record<string, string | number | boolean>, image: Buffer, headers?: Headers) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
      form.append('image', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), 'photo.jpg');
      return send('POST', url, form, headers);
    },
  };
}

export type Client = ReturnType<typeof clientOf>;
