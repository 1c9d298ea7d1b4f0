export function createMemoryTokenStorage() {
  let storedTokens = null;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens) => (storedTokens = tokens),
    clearTokens: async () => (storedTokens = null),
  };
}
