import { HYSTERESIS_FIGURE } from './hysteresisFigure.js';

export const USAGE_TOPICS = {
  'Move the actuator': `
    <p>Choose a unit on <b>Devices</b> to open <b>Control</b>.</p>
    <ul>
      <li><b>Extend</b> runs it fully out, to 100%. <b>Retract</b> runs it fully in, to 0%.</li>
      <li>The slider moves it to any position, when you let go.</li>
      <li><b>Stop</b> stops it, even while another command is waiting for an answer.</li>
    </ul>
    <p>It stays where you put it until the next event or timer fires. <b>Recent activity</b> lists
      every move and what caused it.</p>
    <p>Many small moves can make the position drift. Running it fully out and fully in corrects
      that.</p>
    <p class="caution">The unit cannot tell when something is in the way, and Stop needs a
      connection. Switch off the power before you work on the vent or door.</p>`,

  'Read the temperature graph': `
    <p><b>Thermo</b> shows the last 24 hours, 7 days or 30 days, with the lowest and highest
      temperature. Touch the line to read a value.</p>
    <p>The unit logs a reading every 5 minutes, and whenever the temperature changes by 0.5 °C
      (0.9 °F). A break in the line means that it has no readings from that time. Dashed lines are
      your events’ thresholds, and the bands beside them their hysteresis.</p>
    <p>Choose °C or °F on <b>Account</b>.</p>`,

  'Thermostat events and hysteresis': `
    <p>An event moves the actuator when the temperature rises above, or falls below, a
      <b>threshold</b>. Add one on <b>Thermo</b>.</p>
    <p><b>Hysteresis</b> is how far the temperature must go back before the event can fire again.
      It keeps the motor from starting with every passing cloud. If an event fires too often, raise
      it.</p>
    ${HYSTERESIS_FIGURE}
    <h3>Use events in pairs</h3>
    <p>An event never moves the actuator back. For a vent, add one that opens it and one that
      closes it: “rises above 28 °C, move to 80%” and “falls below 22 °C, retract”.</p>
    <p>Keep the closing threshold below the opening one by at least the hysteresis. Otherwise the
      vent can close before the opening event is ready again, and stay shut in the heat. The form
      warns you of this.</p>
    <h3>Good to know</h3>
    <ul>
      <li>If the temperature is already past the threshold when you save, the event waits for the
        next time. Choose <b>Move now</b> to act at once.</li>
      <li>If the temperature jumps past several thresholds, only the event nearest the new
        temperature moves the actuator.</li>
    </ul>`,

  Timers: `
    <p>A timer moves the actuator at a time of day, on the weekdays you choose, in the unit’s time
      zone. Add one on <b>Timers</b>. Two timers cannot share a time on the same day.</p>
    <dl>
      <dt>Latching</dt>
      <dd>Moves and stays there. For a coop door, add one timer that opens it in the morning and one
        that closes it at night.</dd>
      <dt>Timed</dt>
      <dd>Moves, then goes back to where it was: air the greenhouse for 600 seconds. The duration
        counts from the start of the move. If you, an event or a latching timer move the actuator
        meanwhile, it does not go back.</dd>
    </dl>
    <p>When the clocks go forward, a timer in the skipped hour runs an hour later on the clock. When
      they go back, a timer in the repeated hour runs only the first time.</p>`,
};
