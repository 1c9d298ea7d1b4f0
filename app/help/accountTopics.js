export const ACCOUNT_TOPICS = {
  'Use a browser or another phone': `
    <p>Sign in with the same e-mail and password on as many phones, tablets and computers as you
      like. A change on one shows on the others within seconds. <b>Account</b> has the address to
      open in a browser.</p>
    <p><b>Changed elsewhere; reloaded</b> means that the same thing was just saved on another
      screen. Check the new values, then make your change again.</p>
    <p>If you forget your password, whoever runs your Pushrod server can give you a reset link.</p>`,

  'Remove or pass on a unit': `
    <p>In the unit’s <b>Settings</b>, choose <b>Remove device</b>. This deletes its events, timers
      and history for good. You or a new owner can then add it with the same serial and claim
      code.</p>
    <p class="caution">A unit that is offline keeps running its old events and timers until it next
      connects. Switch it off if it must not move.</p>
    <p><b>Delete account</b>, on <b>Account</b>, removes all your units in the same way.
      <b>Sign out</b> leaves them running.</p>`,
};
