import { normalizeEmail, normalizeIdentifier } from '@pushrod/domain/input';
import { InvalidArgumentError, program } from 'commander';
import { createLogger, unwrapError } from './logger.js';
import { openServices } from './services/index.js';
import { readSettings } from './settings.js';

let settings;
let services;

function parseCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

program.name('npm run -s admin --').hook('preAction', async () => {
  settings = readSettings();
  services = await openServices({ ...settings, clock: Date, logger: createLogger(process.stderr) });
});

program
  .command('provision')
  .description('register units, and print one JSON line of credentials for each')
  .option('--count <number>', 'number of units', parseCount, 1)
  .action(async ({ count }) => {
    for (let index = 0; index < count; index++) {
      console.log(JSON.stringify(await services.units.provisionUnit()));
    }
  });

program
  .command('release <serial>')
  .description("free a unit's claim, and delete its rules and history")
  .action(async (text) => {
    const serial = normalizeIdentifier(text);
    await services.removals.releaseUnit(serial).catch((error) => {
      throw error.code === 'not_found' ? new Error(`No claimed unit has serial ${serial}`) : error;
    });
    console.log(`Released ${serial}`);
  });

program
  .command('reset-password <email>')
  .description('print a single-use link, valid for 24 hours, that sets a new password')
  .action(async (text) => {
    const email = normalizeEmail(text);
    const token = await services.accounts.createResetToken(email);
    if (!token) throw new Error(`No account has email ${email}`);
    console.log(new URL(`/auth/reset-password?token=${token}`, settings.publicUrl).href);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(unwrapError(error).message);
  process.exitCode = 1;
} finally {
  await services?.close();
}
