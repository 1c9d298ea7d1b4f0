import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/database.js';

export async function createTestDatabase() {
  const name = `pushrod_test_${randomBytes(6).toString('hex')}`;
  return { url: await createDatabase(name), drop: () => dropDatabase(name) };
}
