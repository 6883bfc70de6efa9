import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { FEATURES } from '../features';
import { addMediaRoutes } from '../media/routes';
import { addSystemRoutes } from '../system/routes';
import { createRouter } from './createRouter';
import { answerError, MAX_BODY_BYTES, setUpErrors } from './errors';
import { setUpSchemas } from './openApi';
import { setUpSecurityHeaders } from './securityHeaders';

export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    disableRequestLogging: true,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  setUpErrors(app);
  await setUpSecurityHeaders(app);
  await setUpSchemas(app);

  const router = createRouter(app, ctx);
  addSystemRoutes(router, ctx);
  addMediaRoutes(app, router, ctx, FEATURES);
  for (const feature of FEATURES) feature.routes?.(router, ctx);
  return app;
}
