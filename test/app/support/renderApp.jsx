import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { App } from '../../../app/App';
import { createFakeBackend } from '../../../dev/fake-client';

const TRANSITION_MS = 1000;

export const UNIT_LABEL = { serial: 'A1B2C3D4E5F6', claimCode: '12345678' };
export const crashReporter = { recordError: jest.fn() };

beforeEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getButton = (name) => screen.getByRole('button', { name });

/** Waits for the request that the press starts, and then for the screen transition. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

export async function changeAppState(appState) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
  await advanceTime(0);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime(0);
}

export async function renderApp(client) {
  render(<App client={client} crashReporter={crashReporter} />);
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
}

export const createBackend = () => createFakeBackend({ email: 'ann@example.com' });

/** Renders the app with one claimed unit at 0% and 20 °C, and opens its `tabName`. */
export async function renderDevice(tabName) {
  const backend = createBackend();
  const unit = backend.addUnit({ ...UNIT_LABEL, claim: { name: 'Greenhouse vent' } });
  await renderApp(backend.client);
  await pressButton(/Greenhouse vent/);
  await openTab(tabName);
  return { backend, unit };
}
