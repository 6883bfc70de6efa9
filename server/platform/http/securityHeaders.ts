import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Without Fastify's plugin, which works the policy out anew for each request. */
export function setUpSecurityHeaders(app: FastifyInstance): void {
  const addHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No form-action: it would block the sign-in page's redirect to the app.
      directives: {
        defaultSrc: ["'self'", 'blob:', 'data:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Cross-origin isolation lets the web app read receipts on several threads.
    crossOriginEmbedderPolicy: true,
    // Left to the proxy that holds the certificate.
    strictTransportSecurity: false,
  });
  app.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, error => done(error as Error | undefined)));
}
