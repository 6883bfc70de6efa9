import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { APP_PATHS, HASHED_FOLDERS, isHashedPath } from '../../../domain/api/webApp';
import { packagePath } from '../paths';

const FOLDERS = [
  ...['/', ...HASHED_FOLDERS].map(prefix => ({ prefix, folder: `dist/web${prefix}` })),
  ...['/reading/', '/models/'].map(prefix => ({ prefix, folder: `dist${prefix}` })),
];

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  for (const { prefix, folder } of FOLDERS) {
    await app.register(fastifyStatic, {
      prefix,
      root: packagePath(folder),
      decorateReply: prefix === '/',
      preCompressed: true,
      ...(isHashedPath(prefix) && { immutable: true, maxAge: '365d' }),
    });
  }
  for (const path of APP_PATHS) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}
