import { addDays } from "date-fns/addDays";
import { eq, sql } from "drizzle-orm";
import { cacheStatement } from "../../database/cacheStatement";
import type { Database, Executor } from "../../database/database";
import { sessions } from "./tables";
import { generateToken, hashToken } from "./tokens";

/** A session ends after this long without use. */
const SESSION_LIFETIME_DAYS = 180;

export interface Session {
  id: string;
  /** Null for a guest. */
  userId: string | null;
}

const getSessionStatement = cacheStatement((database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session"),
);

/** Resolves to the session's token, of which only the hash is stored. */
export async function createSession(
  executor: Executor,
  userId: string | null,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    createdAt: now,
    expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
  });
  return token;
}

/** Resolves to the live session of `token`, which it renews at most once a day. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | null> {
  const [session] = await getSessionStatement(database).execute({
    tokenHash: hashToken(token),
  });
  if (!session || session.expiresAt <= now) return null;

  if (session.expiresAt < addDays(now, SESSION_LIFETIME_DAYS - 1)) {
    await database
      .update(sessions)
      .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
      .where(eq(sessions.id, session.id));
  }
  return { id: session.id, userId: session.userId };
}

export async function revokeSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
