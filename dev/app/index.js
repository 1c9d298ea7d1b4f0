import { createPlatformClient, registerApp } from '@pushrod/app/startup';
import { createSeededFakeClient } from '../fake-client/seed';

const crashReporter = { recordError: (error) => console.info('Crash report:', error.message) };

const client =
  process.env.EXPO_PUBLIC_CLIENT === 'fake'
    ? createSeededFakeClient()
    : createPlatformClient(crashReporter);

registerApp({ client, crashReporter });
