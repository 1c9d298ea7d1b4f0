import * as schemas from '@pushrod/domain/schemas';
import { Router } from 'express';
import { parseJson } from './middleware.js';

const { isUuid, parseInput } = schemas;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const DEVICE_PATH = '/devices/:deviceId';
const DEFAULT_STATUSES = { get: 200, put: 200, post: 201, delete: 204 };

/** A malformed id becomes one that matches nothing, and so gets the same 404. */
const parseId = (text) => text && (isUuid(text) ? text.toLowerCase() : NIL_UUID);

const addVersion = (schema) => schema.concat(schemas.versionSchema);

function listRuleRoutes(name, rules, schema) {
  const listPath = `${DEVICE_PATH}/${name}`;
  return {
    [`get ${listPath}`]: { handle: ({ device }) => rules.listRules(device) },
    [`post ${listPath}`]: {
      body: schema,
      handle: ({ device, input }) => rules.createRule(device, input),
    },
    [`put ${listPath}/:recordId`]: {
      body: addVersion(schema),
      handle: ({ device, recordId, input }) => rules.updateRule(device, recordId, input),
    },
    [`delete ${listPath}/:recordId`]: {
      query: schemas.deleteQuerySchema,
      handle: ({ device, recordId, input }) => rules.deleteRule(device, recordId, input.version),
    },
  };
}

/** Each route has a `handle` function, and may have a `body` or `query` schema and a `status`. */
export const listRoutes = ({
  accounts,
  commands,
  devices,
  history,
  removals,
  thermoEvents,
  timers,
}) => ({
  [`post ${DEVICE_PATH}/commands`]: {
    body: schemas.commandSchema,
    handle: ({ device, input }) => commands.sendCommand(device, input),
  },
  [`get ${DEVICE_PATH}/commands`]: {
    query: schemas.commandsQuerySchema,
    handle: ({ device, input }) => history.listCommands(device, input),
  },
  'get /commands/:recordId': {
    handle: ({ userId, recordId }) => history.getCommand(userId, recordId),
  },

  'get /devices': { handle: ({ userId }) => devices.listDevices(userId) },
  'post /devices/claim': {
    body: schemas.claimSchema,
    handle: ({ userId, input, request }) => devices.claimDevice(userId, input, request.ip),
  },
  [`get ${DEVICE_PATH}`]: { handle: ({ device }) => devices.getDevice(device) },
  [`delete ${DEVICE_PATH}`]: {
    query: schemas.deleteQuerySchema,
    handle: ({ device, input }) => removals.removeDevice(device, input.version),
  },
  [`get ${DEVICE_PATH}/settings`]: { handle: ({ device }) => devices.getSettings(device) },
  [`put ${DEVICE_PATH}/settings`]: {
    body: addVersion(schemas.settingsSchema),
    handle: ({ device, input }) => devices.updateSettings(device, input),
  },

  [`get ${DEVICE_PATH}/readings`]: {
    query: schemas.readingsQuerySchema,
    handle: ({ device, input }) => history.getReadings(device, input.range),
  },
  [`post ${DEVICE_PATH}/thermo-events/preview`]: {
    body: schemas.thresholdSchema,
    status: 200,
    handle: ({ device, input }) => history.previewEvent(device, input),
  },
  ...listRuleRoutes('thermo-events', thermoEvents, schemas.thermoEventSchema),
  ...listRuleRoutes('timers', timers, schemas.timerSchema),

  'get /me': { handle: ({ userId }) => accounts.getProfile(userId) },
  'put /me': {
    body: addVersion(schemas.userSchema),
    handle: ({ userId, input }) => accounts.updateProfile(userId, input),
  },
  'delete /me': {
    body: schemas.passwordSchema,
    handle: ({ userId, input }) => accounts.deleteAccount(userId, input.password),
  },
});

/** Every route passes the token check, the ownership check and validation before its handler. */
export function createApiRouter(services) {
  const router = Router();

  async function authorizeRequest(request, response, next) {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const deviceId = parseId(request.params.deviceId);
    response.locals.access = await services.sessions.authorizeAccess(accessToken, deviceId);
    next();
  }

  for (const [key, { body, query, status, handle }] of Object.entries(listRoutes(services))) {
    const [method, path] = key.split(' ');
    router[method](path, parseJson, authorizeRequest, async (request, response) => {
      const { userId, device } = response.locals.access;
      const recordId = parseId(request.params.recordId);
      const input = body
        ? parseInput(body, request.body)
        : query && parseInput(query, request.query);
      const result = await handle({ userId, device, recordId, input, request });
      response.setHeader('Cache-Control', 'no-store');
      response.status(status ?? DEFAULT_STATUSES[method]);
      if (method === 'delete') response.end();
      else response.json(result);
    });
  }

  router.get('/health', async (request, response) => {
    await services.checkDatabase();
    response.json({ status: 'ok' });
  });

  return router;
}
