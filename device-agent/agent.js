import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { createController } from './controller/index.js';
import { createSession } from './network/session.js';

const { version: firmware } = createRequire(import.meta.url)('./package.json');

/**
 * Starts the controller, which runs with or without a connection. Pass `openSession` to
 * `connectToBroker`. Options other than `logger` are the controller's.
 */
export function createAgent({ clock, storage, logger, ...controllerOptions }) {
  let session = null;

  function appendRecords(records) {
    storage.appendRecords(records);
    session?.startUpload();
  }

  const controller = createController({
    ...controllerOptions,
    clock,
    storage: { ...storage, appendRecords },
    createId: randomUUID,
    onStateChange: () => session?.scheduleStateReport(),
  });

  return {
    getState: controller.getState,
    close: controller.close,

    openSession(connection) {
      session = createSession({ ...connection, controller, storage, clock, firmware, logger });
      return session;
    },
  };
}
