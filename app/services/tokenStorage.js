import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'session';

export const tokenStorage = {
  loadTokens: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  saveTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
