import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { normalizeIdentifier } from '@pushrod/domain/input';
import { isSerial } from '@pushrod/domain/schemas';
import { z } from 'zod';
import { parseJson } from './parseJson.js';

const text = z.string().min(1);

const configSchema = z
  .object({
    brokerUrl: z.url({ protocol: /^wss?$/, error: 'Expected a URL like wss://HOST/mqtt' }),
    serial: z
      .string()
      .overwrite(normalizeIdentifier)
      .refine(isSerial, 'Expected 12 hexadecimal characters'),
    secret: text,
    stateDirectory: text,
    sensorPath: text,
    extendOutputPath: text,
    retractOutputPath: text,
    sampleIntervalMs: z.int32().positive().optional(),
    hasRealTimeClock: z.boolean().optional(),
  })
  .refine((config) => resolve(config.extendOutputPath) !== resolve(config.retractOutputPath), {
    path: ['retractOutputPath'],
    error: 'Expected a different directory than extendOutputPath',
  });

/** Throws an error that names each invalid setting, and never quotes the file: it has a secret. */
export function loadConfig(configPath) {
  const json = parseJson(readFileSync(configPath, 'utf8'));
  if (json === undefined) throw new Error(`${configPath} is not valid JSON`);
  const { data: config, error } = configSchema.safeParse(json);
  if (error) throw new Error(`Invalid configuration in ${configPath}:\n${z.prettifyError(error)}`);
  return config;
}
