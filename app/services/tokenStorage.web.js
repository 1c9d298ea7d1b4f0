// A browser stores no token where a script could read it. Each page load starts with an expired
// session, and the refresh shows whether the HttpOnly cookie is still valid.
export const tokenStorage = {
  loadTokens: async () => ({ expiresAt: 0 }),
  saveTokens: async () => {},
  clearTokens: async () => {},
};
