import AsyncStorage from '@react-native-async-storage/async-storage';
import { ignoreError } from '../helpers/errors';

const WRITE_DELAY_MS = 500;

/** A storage for zustand's `persist` that writes a burst of state changes once. */
export function createCacheStorage() {
  let latestValue;
  let timeoutId = null;

  function writeValue(key) {
    timeoutId = null;
    // The server has every record, so a failed write affects only the offline view.
    AsyncStorage.setItem(key, JSON.stringify(latestValue)).catch(ignoreError);
  }

  return {
    getItem: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
    setItem(key, value) {
      latestValue = value;
      timeoutId ??= setTimeout(() => writeValue(key), WRITE_DELAY_MS);
    },
    removeItem(key) {
      clearTimeout(timeoutId);
      timeoutId = null;
      return AsyncStorage.removeItem(key);
    },
  };
}
