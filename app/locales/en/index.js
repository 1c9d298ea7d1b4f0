import { ERRORS, FIELD_MESSAGES } from '@pushrod/domain/errors';
import { automation } from './automation.js';
import { devices } from './devices.js';
import { general } from './general.js';

export const en = {
  ...general,
  ...devices,
  ...automation,
  errors: Object.fromEntries(Object.entries(ERRORS).map(([code, { message }]) => [code, message])),
  fieldErrors: FIELD_MESSAGES,
};
