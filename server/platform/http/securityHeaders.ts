import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function setUpSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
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
}
