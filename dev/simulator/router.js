import { join } from 'node:path';
import express, { Router } from 'express';

const SETTER_NAMES = {
  tempC: 'setTemperature',
  hasPower: 'setPower',
  hasWifi: 'setWifi',
  isSensorBroken: 'setSensorBroken',
  isIgnoringCommands: 'setIgnoringCommands',
};
const SENSOR_RANGE_C = { min: -55, max: 125 };

const isValidChange = ([name, value]) =>
  name === 'tempC'
    ? typeof value === 'number' && value >= SENSOR_RANGE_C.min && value <= SENSOR_RANGE_C.max
    : Object.hasOwn(SETTER_NAMES, name) && typeof value === 'boolean';

const serializeUnit = ({ name, serial, claimCode, getStatus }) => ({
  name,
  serial,
  claimCode,
  ...getStatus(),
});

/** Serves the simulator page, and the API with which it reads and controls `units`. */
export function createSimulatorRouter(units) {
  return Router()
    .use(express.static(join(import.meta.dirname, 'public')))
    .get('/units', (request, response) => response.json(units.map(serializeUnit)))
    .patch('/units/:serial', express.json(), (request, response) => {
      const unit = units.find(({ serial }) => serial === request.params.serial);
      const changes = Object.entries(request.body ?? {});
      if (!unit) return response.sendStatus(404);
      if (!changes.every(isValidChange)) return response.sendStatus(422);
      for (const [name, value] of changes) unit[SETTER_NAMES[name]](value);
      response.json(serializeUnit(unit));
    });
}
