import { type RunningProgram, until } from './program';

type Headers = Record<string, string>;

/** Calls a running server over HTTP. */
export function httpClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: object, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes.toString()) : bytes };
  }

  return {
    send,
    get: (path: string, headers?: Headers) => send('GET', path, undefined, headers),
    post: (path: string, body?: object, headers?: Headers) => send('POST', path, body, headers),
    patch: (path: string, body: object) => send('PATCH', path, body),
    upload: (path: string, fields: FormFields, image: Buffer, headers?: Headers) =>
      send('POST', path, formWithImage(fields, image), headers),
  };
}

export type FormFields = Record<string, string | number | boolean>;

export function formWithImage(fields: FormFields, image: Buffer): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('image', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export type HttpMember = ReturnType<typeof httpClient> & { id: string; token: string; email: string };

/** Call before asking for a one-time code. The result waits for the code that a demo prints; a stand-in's is always the same. */
export function watchForCode(server: RunningProgram, address: string): () => Promise<string> {
  if (server.child.spawnargs.includes('stand-in')) return async () => '000000';
  const printedSoFar = server.output.length;
  const printedCode = () =>
    server.output
      .slice(printedSoFar)
      .split(`${address}: `)[1]
      ?.match(/^\d{6}/)?.[0];
  return () => until(printedCode, `the code for ${address}`);
}

/** Signs in to a stand-in or a demo. */
export async function signInOverHttp(server: RunningProgram, email: string): Promise<HttpMember> {
  const guest = httpClient(server.url);
  const nextCode = watchForCode(server, email);
  const { requestId } = (await guest.post('/auth/otp/request', { email })).body;
  const { token, memberId } = (await guest.post('/auth/otp/verify', { requestId, code: await nextCode() })).body;
  return { ...httpClient(server.url, token), id: memberId, token, email };
}
