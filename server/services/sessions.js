import { ApiError } from '@pushrod/domain/errors';
import { and, eq, gt, inArray, lt, notExists } from 'drizzle-orm';
import { createBatcher, defineInputTable } from '../db/batch.js';
import { runTransaction } from '../db/connection.js';
import { devices, sessions, tokens } from '../db/schema.js';
import { generateToken, hashToken } from './secrets.js';

const ACCESS_LIFETIME_MS = 15 * 60_000;
export const REFRESH_LIFETIME_MS = 90 * 86_400_000;

function prepareAccessQuery(db) {
  const requests = defineInputTable('requests', {
    accessHash: 'text',
    deviceId: 'uuid',
  });
  return db
    .select({
      index: requests.index,
      sessionId: sessions.id,
      userId: sessions.userId,
      expiresAt: tokens.accessExpiresAt,
      device: { id: devices.id, serial: devices.serial, ownerId: devices.ownerId },
    })
    .from(requests.source)
    .innerJoin(tokens, eq(tokens.accessHash, requests.accessHash))
    .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
    .leftJoin(devices, eq(devices.id, requests.deviceId))
    .prepare('find_access');
}

export function createSessionService({ db, bus, clock }) {
  const accessQuery = prepareAccessQuery(db);

  const findAccess = createBatcher(async (items) => {
    const requests = JSON.stringify(items);
    const results = [];
    for (const row of await accessQuery.execute({ requests })) results[row.index] = row;
    return results;
  });

  async function issueTokens(transaction, sessionId) {
    const accessToken = generateToken();
    const refreshToken = generateToken();
    const expiresAt = clock.now() + ACCESS_LIFETIME_MS;
    await transaction.insert(tokens).values({
      sessionId,
      accessHash: hashToken(accessToken),
      accessExpiresAt: new Date(expiresAt),
      refreshHash: hashToken(refreshToken),
      refreshExpiresAt: new Date(clock.now() + REFRESH_LIFETIME_MS),
    });
    return { accessToken, refreshToken, expiresAt };
  }

  return {
    /** Checks the token and, given a `deviceId`, that its user owns that device. */
    async authorizeAccess(accessToken, deviceId) {
      const access = await findAccess({ accessHash: hashToken(accessToken), deviceId });
      if (!access || access.expiresAt <= clock.now()) throw new ApiError('unauthorized');
      if (deviceId && access.device?.ownerId !== access.userId) throw new ApiError('not_found');
      return access;
    },

    async startSession(transaction, userId) {
      const [session] = await transaction.insert(sessions).values({ userId }).returning();
      return issueTokens(transaction, session.id);
    },

    /** Revokes only the refresh tokens before this one, so that a lost response can be retried. */
    refreshSession: (refreshToken) =>
      runTransaction(db, async (transaction) => {
        const now = new Date(clock.now());
        const [token] = await transaction
          .select({ sequence: tokens.sequence, sessionId: tokens.sessionId })
          .from(tokens)
          .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
          .where(
            and(eq(tokens.refreshHash, hashToken(refreshToken)), gt(tokens.refreshExpiresAt, now)),
          )
          .for('update', { of: sessions });
        if (!token) throw new ApiError('unauthorized');
        await transaction
          .update(tokens)
          .set({ refreshExpiresAt: new Date(0) })
          .where(and(eq(tokens.sessionId, token.sessionId), lt(tokens.sequence, token.sequence)));
        return issueTokens(transaction, token.sessionId);
      }),

    async endSession(refreshToken) {
      const sessionIds = db
        .select({ id: tokens.sessionId })
        .from(tokens)
        .where(eq(tokens.refreshHash, hashToken(refreshToken)));
      const [session] = await db
        .delete(sessions)
        .where(inArray(sessions.id, sessionIds))
        .returning();
      if (session) bus.announceSessionEnd(session);
    },

    deleteUserSessions: (transaction, userId) =>
      transaction.delete(sessions).where(eq(sessions.userId, userId)).returning(),

    async deleteExpiredTokens() {
      const now = new Date(clock.now());
      await db
        .delete(tokens)
        .where(and(lt(tokens.refreshExpiresAt, now), lt(tokens.accessExpiresAt, now)));
      const sessionTokens = db.select().from(tokens).where(eq(tokens.sessionId, sessions.id));
      await db.delete(sessions).where(notExists(sessionTokens));
    },
  };
}
