import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';

export const TROUBLESHOOTING_TOPICS = {
  'What each status means': `
    <h3>Connection</h3>
    <dl>
      <dt>Online</dt>
      <dd>The unit is connected and takes commands.</dd>
      <dt>Device offline</dt>
      <dd>The unit has lost its power, Wi-Fi or internet; check them in that order. You see what it
        last reported, and cannot move it from the app.</dd>
      <dt>You are offline</dt>
      <dd>The app cannot reach the server, so units read <b>Status unknown</b>. You can look, but
        not change anything. Check your connection; the app recovers by itself.</dd>
      <dt>Pushrod is unavailable right now</dt>
      <dd>The server has a problem. Your events and timers keep running. If it lasts, tell whoever
        runs the server.</dd>
      <dt>Pending sync, or Changes are waiting</dt>
      <dd>Your change is saved, but the unit does not have it yet. Until it reconnects, it follows
        its old settings, events and timers, even ones that you deleted.</dd>
    </dl>
    <h3>Commands</h3>
    <dl>
      <dt>Sent</dt>
      <dd>Waiting for the unit to answer.</dd>
      <dt>Acknowledged</dt>
      <dd>The unit has accepted the command. If nothing moves, check the motor’s power and
        wires.</dd>
      <dt>No response</dt>
      <dd>No answer came in ${COMMAND_TIMEOUT_MS / 1000} seconds. The move will not start later, but
        it may have started already. Check the position, then try again.</dd>
      <dt>Acknowledged late</dt>
      <dd>The unit did carry out the command, but its answer was delayed.</dd>
      <dt>Failed</dt>
      <dd>The move did not start, because the unit was offline or the command arrived too late. Send
        it again if you still want it.</dd>
      <dt>Cancelled</dt>
      <dd>Stop or a newer command got there first, so this move did not start.</dd>
    </dl>`,

  'What each warning means': `
    <dl>
      <dt>Position uncertain</dt>
      <dd>The unit is new, or lost power during a move. Press <b>Extend</b> or <b>Retract</b> and
        let it finish. Until then, a move to a position first runs all the way to the nearer
        end.</dd>
      <dt>Stopped by the run limit</dt>
      <dd>The last move ended early. Check that nothing blocks it. In <b>Settings</b>, raise
        <b>Maximum run time</b> above <b>Full-stroke time</b>, then move it again.</dd>
      <dt>Sensor fault</dt>
      <dd>The unit cannot read the temperature, so <b>no thermostat event fires</b>. Timers and your
        own commands still work. Check the sensor’s cable and plug for damp or damage. The warning
        clears with the next good reading.</dd>
    </dl>`,

  'When the Wi-Fi or internet is down': `
    <p>Events and timers are stored on the unit, so <b>they keep running</b> as long as it has
      power. Your phone can be off, too.</p>
    <p>The unit keeps at least 30 days of readings and moves, and fills in the graph and the
      activity list when it reconnects.</p>
    <p>Your own moves are never saved up for later, so none can surprise you when the connection
      returns.</p>`,

  'After a power cut': `
    <p>Nothing moves without power. When it returns, the unit starts by itself, with its settings,
      events and timers.</p>
    <ul>
      <li>Thermostat events work at once.</li>
      <li>Timers wait until the unit has connected and learned the time, unless it has a battery
        clock.</li>
      <li>The last timer that it missed in the past 24 hours then runs, if it is latching and no
        command or event came after it. So a power cut at dusk does not leave the coop open.</li>
      <li>An interrupted move is finished if an event or timer started it, but not if you did.</li>
    </ul>`,
};
