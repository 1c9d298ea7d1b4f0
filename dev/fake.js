import { startMetro } from './metro.js';
import { SPARE_UNIT } from './seed/data.js';

const PORT = Number(process.env.PORT || 8081);

for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

process.env.EXPO_PUBLIC_CLIENT = 'fake';
await startMetro({ port: PORT, onExit: (exitCode) => process.exit(exitCode) });

console.log(`
Pushrod is ready on the fake client. A reload resets its data, and Ctrl-C stops it.

  App         http://localhost:${PORT}
  Spare unit  serial ${SPARE_UNIT.serial}, claim code ${SPARE_UNIT.claimCode}
`);
