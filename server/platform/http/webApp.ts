import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { SIGNED_IN_PATH } from '../../../domain/api/auth';
import { packagePath } from '../paths';

const FOLDERS = [
  { prefix: '/', folder: 'dist/web', hasHashedNames: false },
  { prefix: '/_expo/', folder: 'dist/web/_expo', hasHashedNames: true },
  { prefix: '/assets/', folder: 'dist/web/assets', hasHashedNames: true },
  { prefix: '/reading/', folder: 'dist/reading', hasHashedNames: false },
  { prefix: '/models/', folder: 'dist/models', hasHashedNames: false },
];

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  for (const { prefix, folder, hasHashedNames } of FOLDERS) {
    await app.register(fastifyStatic, {
      prefix,
      root: packagePath(folder),
      decorateReply: prefix === '/',
      preCompressed: true,
      ...(hasHashedNames && { immutable: true, maxAge: '365d' }),
    });
  }
  for (const path of ['/', '/app', '/app/*', `/${SIGNED_IN_PATH}`]) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}
