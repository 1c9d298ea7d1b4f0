import path from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../app/dist');
const SCREEN_PATHS = ['/device/*path', '/add-device', '/account{/*path}'];
const CONTENT_HASH_PATTERN = /[\da-f]{32}/;

function setCacheHeader(response, filePath) {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the output of `npm run build`. */
export function createStaticWebClient() {
  const router = Router();
  router.get(SCREEN_PATHS, (request, response, next) => {
    request.url = '/index.html';
    next();
  });
  return router.use(
    serveCompressed(BUILD_DIRECTORY, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setCacheHeader },
    }),
  );
}
