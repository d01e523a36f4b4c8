import {
  type DeleteAccountRequest,
  needsSuccessor,
  type WorkspaceSummary,
} from "@sheetwright/core/api/account";
import { and, eq, inArray } from "drizzle-orm";
import type { Database, Transaction } from "../../database/database";
import { ApiError } from "../../http/apiError";
import { lockUserWorkspaces } from "../workspaces/access";
import { cancelSentInvitations } from "../workspaces/members";
import { listWorkspaces } from "../workspaces/service";
import { memberships, workspaces } from "../workspaces/tables";
import { users } from "./tables";

async function promoteSuccessor(
  transaction: Transaction,
  workspace: WorkspaceSummary,
  successors: DeleteAccountRequest["successors"],
): Promise<void> {
  const successorIds = successors
    .filter(({ workspaceId }) => workspaceId === workspace.id)
    .map(({ userId }) => userId);
  const { rowCount } = await transaction
    .update(memberships)
    .set({ role: "admin" })
    .where(
      and(
        eq(memberships.workspaceId, workspace.id),
        inArray(memberships.userId, successorIds),
      ),
    );
  if (rowCount === 0) {
    throw new ApiError(
      "successor_required",
      `Choose a new admin for ${workspace.name} first.`,
      { field: "successors" },
    );
  }
}

/** Deletes the user and the workspaces in which they are alone. A team's records stay, without their author. */
export function deleteAccount(
  database: Database,
  userId: string,
  request: DeleteAccountRequest,
): Promise<void> {
  const successors = request.successors.filter(
    (successor) => successor.userId !== userId,
  );
  return database.transaction(async (transaction) => {
    await lockUserWorkspaces(transaction, userId);
    for (const workspace of await listWorkspaces(transaction, userId)) {
      await cancelSentInvitations(transaction, {
        workspaceId: workspace.id,
        userId,
      });
      if (workspace.memberCount === 1) {
        await transaction
          .delete(workspaces)
          .where(eq(workspaces.id, workspace.id));
      } else if (needsSuccessor(workspace)) {
        await promoteSuccessor(transaction, workspace, successors);
      }
    }
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
