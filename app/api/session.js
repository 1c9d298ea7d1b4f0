import { ApiError } from '@pushrod/domain/errors';
import { ignoreError } from '../helpers/errors.js';

const EXPIRY_MARGIN_MS = 30_000;

/** Holds the tokens and refreshes them. In a browser the refresh token is a cookie instead. */
export function createSession({ http, tokenStorage }) {
  let tokens = null;
  let refreshPromise = null;

  async function storeTokens(newTokens) {
    tokens = newTokens;
    await (tokens ? tokenStorage.saveTokens(tokens) : tokenStorage.clearTokens());
  }

  const postRefreshToken = (url) =>
    http.sendRequest({ method: 'POST', url, data: { refreshToken: tokens?.refreshToken } });

  async function refreshTokens() {
    const expiredTokens = tokens;
    const newTokens = await postRefreshToken('/auth/refresh').catch((error) => {
      if (error.code !== 'unauthorized') throw error;
      return null;
    });
    // A sign-out during the request must not be undone by its response.
    if (tokens !== expiredTokens) return;
    // A keychain error must not fail the waiting calls: the tokens in memory are valid.
    await storeTokens(newTokens).catch(ignoreError);
  }

  const isUsable = ({ accessToken, expiresAt }, refusedToken) =>
    accessToken !== refusedToken && expiresAt - EXPIRY_MARGIN_MS > http.getServerTime();

  /** Resolves to an unexpired token other than `refusedToken`. Callers share one refresh. */
  async function getAccessToken(refusedToken) {
    if (tokens && !isUsable(tokens, refusedToken)) {
      refreshPromise ??= refreshTokens().finally(() => (refreshPromise = null));
      await refreshPromise;
    }
    if (!tokens) throw new ApiError('unauthorized');
    return tokens.accessToken;
  }

  async function restoreTokens() {
    tokens = await tokenStorage.loadTokens();
    return tokens !== null;
  }

  async function revokeTokens() {
    try {
      await postRefreshToken('/auth/sign-out');
    } catch (error) {
      // A phone can discard its tokens while offline. Only the server can clear a cookie.
      if (!tokens?.refreshToken) throw error;
    }
    await storeTokens(null);
  }

  return { getAccessToken, restoreTokens, storeTokens, revokeTokens };
}
