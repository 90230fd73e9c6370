import { DomainError } from '@tebdila/domain/errors';
import { SESSION_IDLE_TTL_DAYS } from '@tebdila/domain/limits';
import type { Session } from '@tebdila/domain/schemas/user';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import type { Transaction } from '../../database/transaction';
import { generateToken, hashText } from '../../hashing';
import type { UserRow } from '../users/user-queries';
import { buildAccount } from '../users/user-responses';
import {
  deleteSession,
  deleteSessionsByUser,
  deleteSessionsUnusedSince,
  findSessionByTokenHash,
  insertSession,
  updateSessionLastUse,
  type Viewer,
} from './session-queries';

/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USE_WRITE_INTERVAL_HOURS = 1;

/** Returns the session's token. Only its hash is stored. */
export async function createSession(context: Context, userId: string): Promise<string> {
  const token = generateToken();
  await insertSession(context, { userId, tokenHash: hashText(token), lastUsedAt: context.clock.getNow() });
  return token;
}

export async function signInUser(context: Context, user: UserRow): Promise<Session> {
  return { token: await createSession(context, user.id), user: await buildAccount(context, user) };
}

export async function authenticateToken(context: Context, token: string): Promise<Viewer> {
  const now = context.clock.getNow();
  const session = await findSessionByTokenHash(context, hashText(token));
  if (!session || addDuration(session.lastUsedAt, { days: SESSION_IDLE_TTL_DAYS }) <= now) {
    throw new DomainError('unauthorized', 'The session token is unknown, revoked or expired');
  }
  if (addDuration(session.lastUsedAt, { hours: LAST_USE_WRITE_INTERVAL_HOURS }) <= now) {
    await updateSessionLastUse(context, session.sessionId, now);
  }
  return session;
}

export async function revokeAllSessions(transaction: Transaction, userId: string): Promise<void> {
  const sessionIds = await deleteSessionsByUser(transaction, userId);
  transaction.runAfterCommit(() => transaction.events.disconnectSessions(sessionIds));
}

export async function revokeSession(context: Context, sessionId: string): Promise<void> {
  await deleteSession(context, sessionId);
  context.events.disconnectSessions([sessionId]);
}

export async function revokeExpiredSessions(context: Context): Promise<void> {
  const cutoffTime = addDuration(context.clock.getNow(), { days: -SESSION_IDLE_TTL_DAYS });
  context.events.disconnectSessions(await deleteSessionsUnusedSince(context, cutoffTime));
}
