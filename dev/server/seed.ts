import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import type { ServerDependencies } from "@sheetwright/server/dependencies";
import {
  findOrCreateUser,
  getAccount,
  type ResolvedUser,
} from "@sheetwright/server/features/accounts/service";
import { insertApiKey } from "@sheetwright/server/features/apiKeys/service";
import { grantPlan } from "@sheetwright/server/features/billing/grantPlan";
import { uploadRun } from "@sheetwright/server/features/runs/upload";
import { pushOperations } from "@sheetwright/server/features/sync/push";
import { renameWorkspace } from "@sheetwright/server/features/workspaces/service";
import { memberships } from "@sheetwright/server/features/workspaces/tables";
import {
  createProjectOperations,
  createRunUpload,
} from "@sheetwright/server/test/factories";
import { createTeamProjects } from "./teamProjects";
import { TEST_API_KEY, TEST_LOGINS, type TestLogin } from "./testLogins";

const PLAN_DAY_COUNT = 3650;

function seedLogin(
  { database, getCurrentTime }: ServerDependencies,
  { email, displayName, plan }: TestLogin,
): Promise<ResolvedUser> {
  const now = getCurrentTime();
  return database.transaction(async (transaction) => {
    const user = await findOrCreateUser(
      transaction,
      { email, displayName },
      now,
    );
    if (user.isNewAccount && plan !== "free") {
      await grantPlan(
        transaction,
        { email, plan, dayCount: PLAN_DAY_COUNT },
        now,
      );
    }
    return user;
  });
}

async function seedApiKey(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
): Promise<void> {
  const createdAt = getCurrentTime();
  const { ownWorkspaceId } = await getAccount(database, userId, createdAt);
  await insertApiKey(database, TEST_API_KEY, {
    workspaceId: ownWorkspaceId,
    userId,
    label: "Development",
    createdAt,
  });
}

async function seedTeam(
  dependencies: ServerDependencies,
  adminId: string,
  memberId: string,
): Promise<void> {
  const { database, getCurrentTime } = dependencies;
  const now = getCurrentTime();
  const { ownWorkspaceId: workspaceId } = await getAccount(
    database,
    adminId,
    now,
  );
  await renameWorkspace(
    database,
    { workspaceId, userId: adminId },
    "Oakline Joinery",
  );
  await database
    .insert(memberships)
    .values({ workspaceId, userId: memberId, role: "member", joinedAt: now });

  for (const inputs of createTeamProjects()) {
    const operations = createProjectOperations(inputs);
    await pushOperations(dependencies, adminId, { workspaceId, operations });
    await uploadRun(
      dependencies,
      adminId,
      createRunUpload(workspaceId, createUnsavedRun(inputs)),
    );
  }
}

/** Creates the test logins that are missing and leaves existing ones as they are. */
export async function seedTestLogins(
  dependencies: ServerDependencies,
): Promise<void> {
  const { proApi, teamAdmin, teamMember, ...otherLogins } = TEST_LOGINS;
  for (const login of Object.values(otherLogins))
    await seedLogin(dependencies, login);

  const integrator = await seedLogin(dependencies, proApi);
  if (integrator.isNewAccount)
    await seedApiKey(dependencies, integrator.userId);

  const member = await seedLogin(dependencies, teamMember);
  const admin = await seedLogin(dependencies, teamAdmin);
  if (admin.isNewAccount)
    await seedTeam(dependencies, admin.userId, member.userId);
}
