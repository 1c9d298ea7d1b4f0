import 'dotenv/config';
import { cleanEnv, port, str, url } from 'envalid';

/** Reads the environment and `.env`. Exits with a list of the missing and invalid settings. */
export function readSettings() {
  const env = cleanEnv(process.env, {
    DATABASE_URL: str({ desc: "PostgreSQL's address, as postgres://USER:PASSWORD@HOST/DATABASE" }),
    HOST: str({ default: '127.0.0.1' }),
    PORT: port({ default: 3000 }),
    PUBLIC_URL: url({ default: undefined }),
    TRUST_PROXY: str({ default: '' }),
    REDIS_URL: url({ default: undefined }),
  });
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
    // Express reads a number as a count of proxies, and a string as their addresses.
    trustProxy: /^\d*$/.test(env.TRUST_PROXY) ? Number(env.TRUST_PROXY) : env.TRUST_PROXY,
    redisUrl: env.REDIS_URL,
  };
}
