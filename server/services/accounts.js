import { ApiError } from '@pushrod/domain/errors';
import { requireRecord } from '@pushrod/domain/records';
import { and, eq, gt } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { users } from '../db/schema.js';
import { generateToken, hashPassword, hashToken, verifyPassword } from './secrets.js';
import { serializeUser } from './serializers.js';

const RESET_LIFETIME_MS = 86_400_000;

export function createAccountService({ db, bus, clock, rateLimits, removals, sessions }) {
  const findUser = (condition) => db.query.users.findFirst({ where: condition });

  async function getUser(userId) {
    const user = await findUser(eq(users.id, userId));
    if (!user) throw new ApiError('unauthorized');
    return user;
  }

  const matchResetToken = (token) =>
    and(
      eq(users.resetTokenHash, hashToken(token)),
      gt(users.resetExpiresAt, new Date(clock.now())),
    );

  async function verifyCredentials({ email, password }) {
    const user = await findUser(eq(users.email, email));
    if (user && (await verifyPassword(user.passwordHash, password))) return user;
    throw new ApiError('credentials_incorrect');
  }

  return {
    async signUp({ email, password }, address) {
      await rateLimits.countSignUp(address);
      const passwordHash = await hashPassword(password);
      return runTransaction(db, async (transaction) => {
        const [user] = await transaction
          .insert(users)
          .values({ email, passwordHash })
          .onConflictDoNothing()
          .returning();
        if (!user) throw new ApiError('email_taken');
        return sessions.startSession(transaction, user.id);
      });
    },

    async signIn(credentials, address) {
      const { email } = credentials;
      const keys = {
        key: `sign-in ${email} ${address}`,
        sharedKeys: [`email ${email}`, `address ${address}`],
      };
      const { id, passwordHash } = await rateLimits.limitFailures(keys, () =>
        verifyCredentials(credentials),
      );
      return runTransaction(db, async (transaction) => {
        // A password reset or a deletion may have committed during the verification.
        const [user] = await transaction.select().from(users).where(eq(users.id, id)).for('share');
        if (user?.passwordHash !== passwordHash) throw new ApiError('credentials_incorrect');
        return sessions.startSession(transaction, id);
      });
    },

    getProfile: async (userId) => serializeUser(await getUser(userId)),

    async updateProfile(userId, { tempUnit, version }) {
      requireRecord(await getUser(userId), version);
      const [user] = await db
        .update(users)
        .set({ tempUnit, version: version + 1 })
        .where(and(eq(users.id, userId), eq(users.version, version)))
        .returning();
      if (!user) throw new ApiError('stale_version');
      bus.pushToAccount(userId, { type: 'user', user: serializeUser(user) });
      return serializeUser(user);
    },

    async deleteAccount(userId, password) {
      const { passwordHash } = await getUser(userId);
      await rateLimits.limitFailures({ key: `password ${userId}` }, async () => {
        if (!(await verifyPassword(passwordHash, password)))
          throw new ApiError('password_incorrect');
      });
      const { claims, endedSessions } = await runTransaction(db, async (transaction) => {
        // The lock keeps a concurrent claim from adding a device after the others were detached.
        await transaction.select().from(users).where(eq(users.id, userId)).for('update');
        const result = {
          claims: await removals.detachOwnedDevices(transaction, userId),
          endedSessions: await sessions.deleteUserSessions(transaction, userId),
        };
        await transaction.delete(users).where(eq(users.id, userId));
        return result;
      });
      endedSessions.forEach(bus.announceSessionEnd);
      await removals.completeRemoval(claims);
    },

    /** Returns a single-use token, or null when no account has this e-mail address. */
    async createResetToken(email) {
      const token = generateToken();
      const { rowCount } = await db
        .update(users)
        .set({
          resetTokenHash: hashToken(token),
          resetExpiresAt: new Date(clock.now() + RESET_LIFETIME_MS),
        })
        .where(eq(users.email, email));
      return rowCount > 0 ? token : null;
    },

    async verifyResetToken(token) {
      if (!(await findUser(matchResetToken(token)))) throw new ApiError('reset_link_invalid');
    },

    async resetPassword(token, password) {
      const passwordHash = await hashPassword(password);
      const endedSessions = await runTransaction(db, async (transaction) => {
        const [user] = await transaction
          .update(users)
          .set({ passwordHash, resetTokenHash: null, resetExpiresAt: null })
          .where(matchResetToken(token))
          .returning();
        if (!user) throw new ApiError('reset_link_invalid');
        return sessions.deleteUserSessions(transaction, user.id);
      });
      endedSessions.forEach(bus.announceSessionEnd);
    },
  };
}
