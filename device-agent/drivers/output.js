import fs from 'node:fs';
import { join } from 'node:path';

/**
 * One input of the H-bridge, as a `gpio-led` directory with the `transient` trigger. The kernel
 * turns it off after `durationMs`, even if this process is killed.
 */
export function createOutput(ledDirectory) {
  function writeAttribute(name, value) {
    try {
      fs.writeFileSync(join(ledDirectory, name), `${value}\n`);
    } catch (error) {
      const hint = 'It must be a writable LED directory whose trigger is "transient".';
      throw new Error(`Cannot write ${name} in ${ledDirectory} (${error.code}). ${hint}`);
    }
  }

  return {
    turnOn(durationMs) {
      // The kernel ignores an activation while its timer runs, and one with a duration of 0.
      writeAttribute('activate', 0);
      writeAttribute('state', 1);
      writeAttribute('duration', Math.max(1, Math.round(durationMs)));
      writeAttribute('activate', 1);
    },

    // Writing 0 to `brightness` instead would remove the trigger.
    turnOff: () => writeAttribute('activate', 0),
  };
}
