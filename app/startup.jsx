import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import { createClient } from './api/client';
import { App } from './App';
import { getApiUrl } from './services/apiUrl';
import { tokenStorage } from './services/tokenStorage';

export const createPlatformClient = (crashReporter) =>
  createClient({ baseUrl: new URL(getApiUrl()).origin, tokenStorage, crashReporter });

export function registerApp({ client, crashReporter }) {
  preventAutoHideAsync();
  // Off by default in a browser, where inactive tabs would stay in the keyboard's tab order.
  enableScreens();
  registerRootComponent(() => <App client={client} crashReporter={crashReporter} />);
}
