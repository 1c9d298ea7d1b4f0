import { createRequire } from 'node:module';
import path from 'node:path';
import { ApiError } from '@pushrod/domain/errors';
import { LIMITS } from '@pushrod/domain/limits';
import { newPasswordSchema, parseInput, signInSchema, signUpSchema } from '@pushrod/domain/schemas';
import cookieParser from 'cookie-parser';
import { Eta } from 'eta';
import express from 'express';
import { REFRESH_LIFETIME_MS } from '../services/sessions.js';
import { createErrorHandler, parseForm, parseJson, prefersJson } from './middleware.js';

const COOKIE_NAME = 'pushrod_refresh';
const LOCAL_PATH_PATTERN = /^(\/[\w-]+)+$/;
const VIEW_DIRECTORY = path.join(import.meta.dirname, '../views');
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/manrope/package.json'),
);

const eta = new Eta({ views: VIEW_DIRECTORY, cache: true });

const coerceText = (value) => (typeof value === 'string' ? value : '');

function renderForm(request, page, error) {
  const query = request.originalUrl.replace(/^[^?]*/, '');
  const email = coerceText(request.body?.email);
  return eta.render('form', { page, query, email, error, limits: LIMITS });
}

/** The hosted pages and the token calls, mounted at /auth. */
export function createAuthRouter({ accounts, logger, sessions }, publicUrl) {
  const router = express.Router();
  const publicOrigin = publicUrl && new URL(publicUrl).origin;

  const getCookieOptions = (request) => ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: request.secure || publicOrigin?.startsWith('https:'),
  });

  function setCookie(request, response, refreshToken) {
    response.cookie(COOKIE_NAME, refreshToken, {
      ...getCookieOptions(request),
      maxAge: REFRESH_LIFETIME_MS,
    });
  }

  function rejectForeignOrigin(request, response, next) {
    const allowedOrigins = [undefined, publicOrigin, `${request.protocol}://${request.host}`];
    if (!allowedOrigins.includes(request.headers.origin)) throw new ApiError('foreign_origin');
    response.set('Cache-Control', 'no-store');
    next();
  }

  function sendSession(request, response, session) {
    if (prefersJson(request)) return response.json(session);
    if (request.query.client === 'app') return response.send(eta.render('hand-over', { session }));
    setCookie(request, response, session.refreshToken);
    const nextPath = coerceText(request.query.next);
    response.redirect(303, LOCAL_PATH_PATTERN.test(nextPath) ? nextPath : '/');
  }

  router.use('/assets', express.static(path.join(VIEW_DIRECTORY, 'assets')));
  router.use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '30d' }));
  router.use(rejectForeignOrigin, cookieParser(), parseJson, parseForm);

  router.all('/reset-password', async (request, response, next) => {
    await accounts.verifyResetToken(coerceText(request.query.token));
    next();
  });

  router.post('/sign-in', async (request, response) => {
    const session = await accounts.signIn(parseInput(signInSchema, request.body), request.ip);
    sendSession(request, response, session);
  });

  router.post('/sign-up', async (request, response) => {
    const session = await accounts.signUp(parseInput(signUpSchema, request.body), request.ip);
    sendSession(request, response.status(201), session);
  });

  router.post('/reset-password', async (request, response) => {
    const { password } = parseInput(newPasswordSchema, request.body);
    await accounts.resetPassword(request.query.token, password);
    response.send(eta.render('password-changed', {}));
  });

  router.post('/refresh', async (request, response) => {
    const bodyToken = coerceText(request.body?.refreshToken);
    if (bodyToken) return response.json(await sessions.refreshSession(bodyToken));
    const { refreshToken, ...session } = await sessions.refreshSession(
      coerceText(request.cookies[COOKIE_NAME]),
    );
    setCookie(request, response, refreshToken);
    response.json(session);
  });

  router.post('/sign-out', async (request, response) => {
    await sessions.endSession(
      coerceText(request.body?.refreshToken ?? request.cookies[COOKIE_NAME]),
    );
    response.clearCookie(COOKIE_NAME, getCookieOptions(request)).status(204).end();
  });

  for (const page of ['sign-in', 'sign-up', 'reset-password']) {
    const renderPage = (request, error) => renderForm(request, page, error);
    router.get(`/${page}`, (request, response) => response.send(renderPage(request)));
    router.use(`/${page}`, createErrorHandler(logger, renderPage));
  }

  return router;
}
