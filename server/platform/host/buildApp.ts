import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context/Context';
import { limitCapacity } from '../http/capacity';
import { createRouter } from '../http/createRouter';
import { ignoreTypeOfEmptyBody } from '../http/emptyBodies';
import { answerError, MAX_BODY_BYTES, setUpErrors } from '../http/errors';
import { setUpSchemas } from '../http/openApi';
import { setUpSecurityHeaders } from '../http/securityHeaders';
import { refusal } from '../refusals/Refusal';
import type { Application } from './Feature';

/** Long enough for a photo on one bar of signal. */
const REQUEST_TIMEOUT_MS = 180_000;
const READS = ['GET', 'HEAD'];

export async function buildApp(ctx: Context, { features, identify }: Application, trustedProxies = 0): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < trustedProxies,
    frameworkErrors: answerError,
  });
  setUpErrors(app);
  setUpSecurityHeaders(app);
  await setUpSchemas(app);
  const capacity = limitCapacity(app);
  app.addHook('onRequest', async ({ method }, reply) => {
    // The app sets its own clock by this.
    if (ctx.vitals.clockJumpMs() !== 0) reply.header('date', ctx.now().toUTCString());
    if (!READS.includes(method) && ctx.vitals.isDiskFull()) throw refusal(503, 'disk_full').with({ isUntouched: true });
  });
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  // The route's pattern and not its address, whose query may hold a phone number or a code.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });

  const router = createRouter(app, ctx, identify, capacity);
  for (const feature of features) feature.routes?.(router, ctx, features);
  return app;
}
