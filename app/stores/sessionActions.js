export function createSessionActions({ store, client, actions, requests }) {
  function resetState(sessionStatus) {
    const { refreshCount } = store.getState();
    store.setState({ ...store.getInitialState(), sessionStatus, refreshCount });
    store.persist.clearStorage();
  }

  const clearSession = () => resetState('signedOut');

  function storeUser(user) {
    const cachedUser = store.getState().user;
    // A browser can sign in to another account on the hosted page while the cache is still there.
    if (cachedUser && cachedUser.id !== user.id) {
      resetState('signedIn');
      actions.refreshVisibleData();
    }
    store.setState({ user });
  }

  const loadUser = () => requests.trackRead('user', client.getUser(), storeUser);

  function receiveUser(user) {
    if (user.version < store.getState().user?.version) return;
    requests.discardPendingReads('user');
    storeUser(user);
  }

  return {
    clearSession,
    clearCache: () => resetState(store.getState().sessionStatus),
    loadUser,
    receiveUser,

    /** Needs no network, so that a cold start shows the cache at once. */
    async restoreSession() {
      await store.persist.rehydrate();
      // An unreadable keychain entry leads to Sign-in, which replaces it.
      const hasSession = await client.restoreSession().catch(() => false);
      if (hasSession) store.setState({ sessionStatus: 'signedIn' });
      else clearSession();
    },

    async startSession(tokens) {
      await client.startSession(tokens);
      resetState('signedIn');
    },

    async signOut() {
      await client.signOut();
      clearSession();
    },

    async deleteAccount({ password }) {
      await client.deleteUser({ password });
      clearSession();
    },

    async saveTempUnit(tempUnit) {
      const request = client.updateUser({ tempUnit, version: store.getState().user.version });
      receiveUser(await requests.trackWrite('user', request, loadUser));
    },
  };
}
