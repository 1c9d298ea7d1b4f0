import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import { BackHandler } from 'react-native';
import { createClient } from '../../app/api/client';
import { tokenStorage } from '../../app/services/tokenStorage';
import {
  advanceTime,
  changeAppState,
  crashReporter,
  createBackend,
  getButton,
  openTab,
  pressButton,
  renderApp,
  UNIT_LABEL,
} from './support/renderApp';

const BASE_URL = 'https://pushrod.example';
const TOKEN_LIFETIME_MS = 15 * 60_000;

let backend;
let unit;
let latencyMs;

const createTokens = (name) => ({
  accessToken: `${name}-access`,
  refreshToken: `${name}-refresh`,
  expiresAt: Date.now() + TOKEN_LIFETIME_MS,
});

const ROUTES = {
  '/me': () => backend.client.getUser(),
  '/devices': () => backend.client.listDevices(),
  '/auth/refresh': () => backend.client.getUser().then(() => createTokens('second')),
  '/auth/sign-out': () => backend.client.signOut(),
};

/** Answers the real client's requests from the fake backend. */
async function handleRequest({ url }) {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  const headers = { 'x-server-time': String(Date.now()) };
  try {
    return { status: 200, headers, data: await ROUTES[url]() };
  } catch (error) {
    if (error.code === 'no_connection') throw error;
    return { status: error.status, headers, data: { error: { code: error.code } } };
  }
}

const StubWebSocket = jest.fn(() => ({ close() {} }));

const startApp = () =>
  renderApp(
    createClient({ baseUrl: BASE_URL, tokenStorage, crashReporter, WebSocket: StubWebSocket }),
  );

const getWebView = () => screen.UNSAFE_getByType('WebView');

const loadHostedPage = (name) =>
  fireEvent(getWebView(), 'load', { nativeEvent: { url: `${BASE_URL}/auth/${name}?client=app` } });

async function postTokens(url = `${BASE_URL}/auth/sign-in?client=app`) {
  fireEvent(getWebView(), 'message', {
    nativeEvent: { url, data: JSON.stringify(createTokens('first')) },
  });
  await advanceTime(0);
  await advanceTime(1000);
  await advanceTime(1000);
}

/** Signs in, and closes the app until the access token has expired. */
async function signInAndQuit() {
  await startApp();
  await postTokens();
  screen.unmount();
  jest.setSystemTime(Date.now() + 2 * TOKEN_LIFETIME_MS);
}

async function expectSignedOut() {
  expect(getWebView().props.source).toEqual({ uri: `${BASE_URL}/auth/sign-in?client=app` });
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
}

beforeEach(async () => {
  latencyMs = 0;
  backend = createBackend();
  unit = backend.addUnit({ ...UNIT_LABEL, claim: { name: 'Greenhouse vent' } });
  axios.defaults.adapter = handleRequest;
  await tokenStorage.clearTokens();
});

test('takes the tokens only from the server’s origin, and keeps them in the keychain', async () => {
  await startApp();
  await postTokens(`${BASE_URL}.other.example/auth/sign-in`);
  await expectSignedOut();

  await postTokens(BASE_URL);
  expect(getButton(/Greenhouse vent/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session')).toContain('first-refresh');
  expect(await AsyncStorage.getItem('cache')).not.toContain('first-');
});

test('shows "No connection" with Retry when the hosted page does not load', async () => {
  await startApp();
  fireEvent(getWebView(), 'error', { nativeEvent: {} });
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await pressButton('Retry');
  await expectSignedOut();
});

test('shows Retry for a 4xx, unless the hosted form has loaded', async () => {
  await startApp();
  fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 404 } });
  await pressButton('Retry');
  loadHostedPage('sign-in');
  fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 401 } });
  await expectSignedOut();
});

test('returns from sign-up to sign-in on Android’s Back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startApp();
  loadHostedPage('sign-in');
  expect(addListener).not.toHaveBeenCalled();

  loadHostedPage('sign-up');
  const signUpView = getWebView();
  const [, handleBack] = addListener.mock.lastCall;
  act(() => expect(handleBack()).toBe(true));
  expect(getWebView() === signUpView).toBe(false);
  await expectSignedOut();
});

test('starts from the cache with no network and an expired token, and recovers', async () => {
  await signInAndQuit();
  backend.setReachable(false);
  await startApp();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(getButton(/Greenhouse vent/)).toHaveTextContent(/Status unknown/);
  expect(getButton('Add Device')).toBeDisabled();

  backend.setReachable(true);
  await advanceTime(3000);
  expect(screen.queryByText('You are offline')).toBeNull();
  expect(await SecureStore.getItemAsync('session')).toContain('second-refresh');
});

test('does not show a cached unit as online before the server has answered', async () => {
  await signInAndQuit();
  axios.defaults.adapter = () => new Promise(() => {});
  await startApp();
  expect(getButton(/Greenhouse vent/)).toHaveTextContent(/Status unknown/);
});

test('returns to Sign-in and clears the cache when the refresh is refused', async () => {
  await signInAndQuit();
  await backend.client.signOut();
  await startApp();
  await expectSignedOut();
});

test('clears the keychain and the cache on Sign out', async () => {
  await startApp();
  await postTokens();
  await openTab('Account');
  await pressButton('Sign out');
  await expectSignedOut();
});

test('shows an unknown status after the background, until the refresh answers', async () => {
  await startApp();
  await postTokens();
  await changeAppState('inactive');
  expect(getButton(/Greenhouse vent/)).toHaveTextContent(/Online/);

  await changeAppState('background');
  unit.setWifi(false);
  latencyMs = 500;
  await changeAppState('active');
  expect(getButton(/Greenhouse vent/)).toHaveTextContent(/Status unknown/);
  await advanceTime(latencyMs);
  expect(getButton(/Greenhouse vent/)).toHaveTextContent(/Offline/);
});

test('replaces the push socket after the background and after an outage', async () => {
  await startApp();
  await postTokens();
  await changeAppState('background');
  await changeAppState('active');
  expect(StubWebSocket).toHaveBeenCalledTimes(2);

  for (const isReachable of [false, true]) {
    backend.setReachable(isReachable);
    await advanceTime(5000);
  }
  expect(StubWebSocket).toHaveBeenCalledTimes(3);
});
