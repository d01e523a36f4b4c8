import { eq } from "drizzle-orm";
import type { Transaction } from "../../database/database";
import { users } from "./tables";

/** Serializes a user's quota and billing transactions. Rows that reference the user can still be written. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
}
