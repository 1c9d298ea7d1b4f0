import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { requestLogOptions } from './logger.js';
import { createApiRouter } from './routes/api.js';
import { createAuthRouter } from './routes/auth.js';
import { rejectUnknownPath, sendError } from './routes/middleware.js';

const PAGE_HEADERS = {
  // With helmet's default, `no-referrer`, the hosted form would be posted with `Origin: null`.
  referrerPolicy: { policy: 'same-origin' },
  // Upgrading would break a server that is reached over plain HTTP on a LAN.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
};

export function createApp(services, { publicUrl, trustProxy, webClient }) {
  const app = express().set('trust proxy', trustProxy).disable('x-powered-by').disable('etag');
  app.use(pinoHttp({ ...requestLogOptions, logger: services.logger }));
  app.use((request, response, next) => {
    response.setHeader('X-Server-Time', services.clock.now());
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });
  app.use(createApiRouter(services));
  app.use(helmet(PAGE_HEADERS));
  app.use('/auth', createAuthRouter(services, publicUrl));
  if (webClient) app.use(webClient);
  return app.use(rejectUnknownPath, sendError);
}
