import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { addSignInPage } from '../../features/auth/page/routes';
import { FEATURES } from '../../features/features';
import { addSystemRoutes } from '../../features/system/feature';
import { addMediaRoutes } from '../../features/system/images';
import type { Context } from '../context/Context';
import { limitUnderWay, MAX_REQUESTS_UNDER_WAY } from '../http/capacity';
import { createRouter } from '../http/createRouter';
import { ignoreTypeOfEmptyBody } from '../http/emptyBodies';
import { answerError, MAX_BODY_BYTES, setUpErrors } from '../http/errors';
import { setUpSchemas } from '../http/openApi';
import { setUpSecurityHeaders } from '../http/securityHeaders';
import type { Settings } from '../settings';

/** Long enough for a photo on one bar of signal. */
const REQUEST_TIMEOUT_MS = 180_000;

export async function buildApp(
  ctx: Context,
  settings: Pick<Settings, 'TRUSTED_PROXIES' | 'EXTRA_REDIRECT_URIS'>
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < settings.TRUSTED_PROXIES,
    frameworkErrors: answerError,
  });
  setUpErrors(app);
  await setUpSecurityHeaders(app);
  await setUpSchemas(app);
  app.addHook('onRequest', limitUnderWay(MAX_REQUESTS_UNDER_WAY));
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  // The route's pattern and not its address, whose query may hold a phone number or a code.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
  await addSignInPage(app, ctx, settings.EXTRA_REDIRECT_URIS);

  const router = createRouter(app, ctx);
  addSystemRoutes(router, ctx);
  addMediaRoutes(app, router, ctx, FEATURES);
  for (const feature of FEATURES) feature.routes?.(router, ctx);
  return app;
}
