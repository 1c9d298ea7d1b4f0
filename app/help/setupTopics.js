import { LIMITS } from '@pushrod/domain/limits';

export const SETUP_TOPICS = {
  'Join a unit to Wi-Fi': `
    <p>A unit is a small Linux computer that drives one motor and reads one temperature sensor. You
      set its Wi-Fi on the unit itself, not in this app.</p>
    <ol>
      <li>Check that your Wi-Fi reaches the spot where the unit will be, with doors shut.</li>
      <li>Plug a keyboard and a screen into the unit, switch it on and log in. Whoever built the
        unit has the login.</li>
      <li>On a Raspberry Pi, type this with your network’s name between the quotes, then enter the
        Wi-Fi password: <pre>sudo nmcli --ask device wifi connect "My network"</pre></li>
    </ol>
    <p>From then on the unit connects by itself. Repeat these steps if your network’s name or
      password changes; the unit keeps its events and timers.</p>`,

  'Add a unit to your account': `
    <ol>
      <li>On <b>Devices</b>, choose <b>Add Device</b>.</li>
      <li>Enter the serial (12 characters) and the claim code (8 digits) printed on the unit, and
        give it a name.</li>
      <li>The unit appears in the list, and reads <b>Online</b> once it has connected.</li>
    </ol>
    <p>Then measure its stroke time, and check the time zone in its <b>Settings</b>.</p>
    <h3>If it is refused</h3>
    <dl>
      <dt>Code incorrect</dt>
      <dd>Check the claim code against the label. After several wrong tries you have to wait.</dd>
      <dt>Unit not found</dt>
      <dd>Check the serial: it has only 0–9 and A–F, so an O is a zero. If it is right, ask whoever
        runs your Pushrod server whether the unit is registered there.</dd>
      <dt>Already on another account</dt>
      <dd>Ask the previous owner to remove it, or whoever runs the server to release it.</dd>
    </dl>`,

  'Measure the stroke time': `
    <p>The unit works out the position from how long the motor has run. So it needs to know how long
      a full stroke takes, from fully in to fully out. Measure it with the vent or door attached.</p>
    <p class="caution">Stay by the actuator, keep hands and animals clear, and be ready to press
      Stop. The actuator must have limit switches that stop it at both ends.</p>
    <ol>
      <li>Switch off the unit’s events and timers, if it has any.</li>
      <li>In <b>Settings</b>, raise both <b>Full-stroke time</b> and <b>Maximum run time</b> to
        ${LIMITS.strokeTimeS.max} seconds, and save. Otherwise the motor stops early.</li>
      <li>On <b>Control</b>, press <b>Retract</b>. When the rod is fully in, press <b>Stop</b>.</li>
      <li>Press <b>Extend</b>, and time the rod until it is fully out. Press <b>Stop</b>.</li>
      <li>Enter that time as <b>Full-stroke time</b>, rounded up. Set <b>Maximum run time</b> to
        about twice as much, and save.</li>
      <li>Press <b>Extend</b> once more, and wait for <b>Stopped</b> at 100%. The position now
        matches the rod. Switch your events and timers back on.</li>
    </ol>
    <p>An actuator that takes over a minute may still stop before the end. Press the same button
      again, and add the times up.</p>`,

  'Other unit settings': `
    <dl>
      <dt>Invert direction</dt>
      <dd>Turn it on if Extend moves the wrong way. Changing it stops the motor.</dd>
      <dt>Maximum run time</dt>
      <dd>The motor never runs one way for longer than this. Keep it above the stroke time.</dd>
      <dt>Temperature offset</dt>
      <dd>Added to every new reading. If the unit reads one degree more than a thermometer beside
        it, enter −1. Keep the sensor out of direct sun.</dd>
      <dt>Time zone</dt>
      <dd>Timers follow this zone, wherever you and your phone are.</dd>
    </dl>`,
};
