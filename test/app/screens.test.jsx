import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatTemperature } from '../../app/helpers/format';
import {
  advanceTime,
  crashReporter,
  createBackend,
  enterText,
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderDevice,
  UNIT_LABEL,
} from './support/renderApp';

// Each device row formats one temperature, so the calls count its renders.
jest.mock('../../app/helpers/format', () => {
  const format = jest.requireActual('../../app/helpers/format');
  return { ...format, formatTemperature: jest.fn(format.formatTemperature) };
});

const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

const getSlider = () => screen.UNSAFE_getByType(Slider);

function dragSlider(value) {
  fireEvent(getSlider(), 'slidingStart');
  fireEvent(getSlider(), 'valueChange', value);
}

async function pickTime(hours, minutes) {
  const date = new Date(2025, 0, 15, hours, minutes);
  if (Platform.OS === 'ios') {
    return act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  }
  DateTimePickerAndroid.open.mockImplementation((props) => props.onValueChange({}, date));
  return pressButton('Time');
}

describe('Devices', () => {
  test('claims a unit from its label as people type it', async () => {
    const backend = createBackend();
    backend.addUnit(UNIT_LABEL);
    await renderApp(backend.client);
    expectText('No devices yet');

    await pressButton('Add Device');
    await enterText('Serial', 'a1:b2:c3:d4:e5:f6');
    await enterText('Claim code', '0000 0000');
    await enterText('Name', ' Hühnertür 🐔 ');
    await pressButton('Add to my account');
    expectText('Code incorrect');
    expect(screen.getByLabelText('Serial')).toHaveDisplayValue('A1B2 C3D4 E5F6');

    await enterText('Claim code', '1234-5678');
    await pressButton('Add to my account');
    expect(getButton(/Hühnertür 🐔/)).toHaveTextContent(/Online/);
  });

  test('re-renders one row of 200 for one report', async () => {
    const backend = createBackend();
    const [firstUnit, ...otherUnits] = Array.from({ length: 200 }, (_, index) =>
      backend.addUnit({
        ...UNIT_LABEL,
        serial: String(index).padStart(12, '0'),
        claim: { name: `Vent ${index}` },
      }),
    );
    otherUnits.forEach((unit) => unit.close());
    await renderApp(backend.client);
    expect(screen.getAllByText(/^Vent/).length).toBeLessThan(30);

    formatTemperature.mockClear();
    firstUnit.setTemperature(25);
    await advanceTime(6000);
    expect(formatTemperature.mock.calls).toEqual([[25, 'C']]);
  });

  test('reports a render error, and recovers on Try again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { unit } = await renderDevice('Control');
    unit.device.receiveState({ warnings: null });
    await advanceTime(0);
    expectText('Something went wrong');
    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
    consoleError.mockRestore();

    unit.device.receiveState({ warnings: [] });
    await pressButton('Try again');
    expect(getButton(/Greenhouse vent/)).toBeOnTheScreen();
  });
});

describe('Control', () => {
  test('sends the slider once, on release, and moves between reports', async () => {
    const { unit } = await renderDevice('Control');
    dragSlider(50);
    expect(unit.device.listCommands()).toEqual([]);

    fireEvent(getSlider(), 'slidingComplete', 50);
    expect(getSlider().props.value).toBe(50);
    await advanceTime(0);
    await advanceTime(4400);
    ['22%', 'Extending · 6 s left', 'Acknowledged'].forEach(expectText);
    expect(unit.device.getDevice().positionPct).toBe(20);
    expect(unit.device.listCommands()).toHaveLength(1);
  });

  test('moves by a screen reader’s adjustment', async () => {
    const { unit } = await renderDevice('Control');
    fireEvent(screen.getByRole('adjustable', { name: 'Move to' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime(0);
    expect(unit.device.listCommands()).toMatchObject([{ targetPct: 10 }]);
  });

  test('sends an arrow key’s change, which has no release', async () => {
    const { unit } = await renderDevice('Control');
    fireEvent(getSlider(), 'valueChange', 5);
    await advanceTime(0);
    expect(unit.device.listCommands()).toMatchObject([{ targetPct: 5 }]);
  });

  test('cancels a drag when the slider is disabled', async () => {
    const { unit } = await renderDevice('Control');
    const draggedSlider = getSlider();
    dragSlider(50);
    unit.setWifi(false);
    await advanceTime(0);
    expect(getSlider() === draggedSlider).toBe(false);
    expect(getSlider().props.value).toBe(0);
    expect(unit.device.listCommands()).toEqual([]);
  });

  test('caches the other tabs for offline use', async () => {
    const { backend } = await renderDevice('Control');
    await act(async () => backend.setReachable(false));
    await openTab('Thermo');
    ['Min 20 °C · Max 20 °C', /No events yet/].forEach(expectText);
    await openTab('Timers');
    expectText('No timers yet');
    await openTab('Settings');
    expect(screen.getByLabelText('Full-stroke time')).toHaveDisplayValue('20');
  });

  test('waits 10 s for an unresponsive unit, with Stop enabled, and then shows a toast', async () => {
    const { unit } = await renderDevice('Control');
    unit.setIgnoringCommands(true);
    await pressButton('Extend');
    await advanceTime(8900);
    expect(getButton('Extend')).toBeBusy();
    expect(getButton('Retract')).toBeDisabled();
    expect(getButton('Stop')).toBeEnabled();

    await advanceTime(700);
    expectText('No response from device');
    expect(getButton('Retract')).toBeEnabled();
  });

  test('disables Stop too while the unit or the phone is offline', async () => {
    const { backend, unit } = await renderDevice('Control');
    unit.setWifi(false);
    await advanceTime(0);
    expectText('Device offline – last seen just now');
    expect(getButton('Stop')).toBeDisabled();

    unit.setWifi(true);
    await act(async () => backend.setReachable(false));
    expectText('You are offline');
    expect(getButton('Stop')).toBeDisabled();

    await act(async () => backend.setReachable(true));
    await advanceTime(0);
    expect(getButton('Stop')).toBeEnabled();
  });
});

test('Thermo adds an event with a negative threshold, which then fires', async () => {
  const { unit } = await renderDevice('Thermo');
  fireEvent(screen.getByLabelText('Temperature graph'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  await pressButton('Add thermostat event');
  expect(screen.getByLabelText('Threshold')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  await pressButton('Save');
  expectText('Enter a threshold from -20 to 80 °C');

  await pressControl('radio', 'Falls below');
  await enterText('Threshold', '-3,5');
  await pressButton('Save');
  expectText('Below -3.5 °C: move to 50%');

  unit.setTemperature(-4);
  await advanceTime(5000);
  expectText(/Ready again above -2.5 °C · last fired/);
  act(() => screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers.onBegin({ x: 0 }));
  expect(screen.getByLabelText('Temperature graph')).toHaveAccessibilityValue({ text: /^20\s°C/ });
});

test('Thermo’s extremes include a live value that is not logged yet', async () => {
  const { unit } = await renderDevice('Thermo');
  unit.setTemperature(19.7);
  await advanceTime(6000);
  expect(unit.device.getReadings('24h').minC).toBe(20);
  expectText('Min 19.7 °C · Max 20 °C');
});

test('Timers adds a timer with the platform’s picker, and deletes it after a confirmation', async () => {
  const { unit } = await renderDevice('Timers');
  await pressButton('Add Timer');
  await pickTime(20, 30);
  await pressControl('checkbox', 'Sunday');
  await pressControl('radio', 'Timed');
  await enterText('Duration', '600');
  await pressButton('Save');
  expectText('Extend · Timed, 10 min');

  await pressButton(/20:30/);
  await pressButton('Delete timer');
  expect(unit.device.listRules('timers')).toMatchObject([{ time: '20:30', days: 0b0111111 }]);
  await pressButton('Delete');
  expectText('No timers yet');
});

test('Settings marks an offline edit as pending, and removes the device', async () => {
  const { unit } = await renderDevice('Settings');
  unit.setWifi(false);
  await enterText('Name', 'Coop door');
  await pressButton('Save');
  ['Coop door', 'Pending sync'].forEach(expectText);

  await pressButton('Remove device');
  expectText(/keeps running its events and timers until it next connects/);
  await pressButton('Remove');
  expectText('No devices yet');
});

test('Account changes the temperature unit, and opens the bundled guide', async () => {
  await renderDevice('Control');
  await openTab('Account');
  await pressControl('radio', '°F');
  await pressButton('Help');
  expect(screen.getByLabelText('Pushrod guide').props.source.html).toMatch(/hysteresis/);
  await openTab('Devices');
  expectText('68 °F');
});

test('a form accepts no input during a save', async () => {
  const { backend } = await renderDevice('Settings');
  backend.client.updateSettings = () => new Promise(() => {});
  await enterText('Name', 'Coop');
  await pressButton('Save');
  await enterText('Name', 'Coop door');
  await pressControl('switch', 'Invert direction');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coop');
  expect(screen.getByRole('switch', { name: 'Invert direction' })).not.toBeChecked();
});

test('a screen reader gets each command result, field error and outage once', async () => {
  const { backend, unit } = await renderDevice('Control');
  await pressButton('Stop');
  unit.setIgnoringCommands(true);
  await pressButton('Extend');
  await advanceTime(10_000);
  await openTab('Settings');
  await enterText('Name', '');
  await pressButton('Save');
  await act(async () => unit.setWifi(false));
  await act(async () => backend.setReachable(false));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Stop: acknowledged',
    'No response from device',
    expect.stringMatching(/^Enter a name/),
    'Device offline – last seen just now',
    'You are offline',
  ]);
});

test('Help remounts the guide when its process has ended', async () => {
  await renderApp(createBackend().client);
  await openTab('Account');
  await pressButton('Help');
  const terminatedView = screen.getByLabelText('Pushrod guide');
  fireEvent(terminatedView, 'contentProcessDidTerminate');
  expect(screen.getByLabelText('Pushrod guide') === terminatedView).toBe(false);
});
