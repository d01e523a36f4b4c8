import { randomUUID } from "node:crypto";
import { PUSH_PATHS } from "@sheetwright/core/api/sync";
import { buildRestoreChange } from "@sheetwright/core/records/changes";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { beforeAll, describe, expect, it } from "vitest";
import { processJob } from "./features/apiJobs/processJob";
import {
  createEmail,
  createOperation,
  createRunUpload,
} from "./test/factories";
import { signInIntegrator } from "./test/integrator";
import { createJobRequest } from "./test/jobFactories";
import { setUpTestServer } from "./test/testServer";

/* These tests read the app's route table, so a new route is covered without being listed. */

const PUBLIC_ROUTES = [
  "GET /health",
  "GET /auth/providers",
  "POST /auth/guest",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/oauth",
  "POST /auth/oauth/callback",
  "POST /invites/preview",
  "GET /s/{token}",
];
const GUEST_ROUTES = ["POST /quota/consume", "POST /auth/sign-out"];
const ADMIN_ROUTES = [
  "PATCH /workspaces/{workspaceId}",
  "PATCH /workspaces/{workspaceId}/members/{userId}",
  "DELETE /workspaces/{workspaceId}/members/{userId}",
  "POST /invites",
  "POST /invites/{invitationId}/resend",
  "DELETE /invites/{invitationId}",
];
/** These identify what belongs to one member, not to the whole workspace. */
const PRIVATE_ID_FIELDS = ["apiKeyId", "webhookId", "jobId"];

const STATIC_PATH_PATTERN =
  /^\/(\*$|\.well-known\/|v1\/docs|v1\/openapi\.json)/;

const server = setUpTestServer();

const listFieldNames = (schema) => Object.keys(schema?.shape ?? {});

const routes = server.app.openAPIRegistry.definitions
  .filter(({ type }) => type === "route")
  .map(({ route: { method, path, request } }) => {
    const queryFields = listFieldNames(request?.query);
    const bodyFields = listFieldNames(
      request?.body?.content["application/json"]?.schema,
    );
    const fields = [
      ...listFieldNames(request?.params),
      ...queryFields,
      ...bodyFields,
    ];
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      needsApiKey: path.startsWith("/v1/"),
      queryFields,
      bodyFields,
      idFields: fields.filter((field) => field.endsWith("Id")),
    };
  });
const protectedRoutes = routes.filter(
  ({ name }) => !PUBLIC_ROUTES.includes(name),
);

const workspaceRoutes = protectedRoutes.filter(
  ({ name, needsApiKey, idFields }) =>
    needsApiKey || (idFields.length > 0 && !GUEST_ROUTES.includes(name)),
);

/**
 * Returns a new member with `role` and a valid value for each request field. The member owns
 * the key, the webhook and the job; another admin has created everything else.
 */
async function createWorkspace(role = "admin") {
  const owner = await server.signIn();
  const { user, api, apiKeyId, addWebhook, submitJob } = await signInIntegrator(
    server,
    await server.addMember(owner, role),
  );
  const inputs = await owner.pushProject();
  const run = createUnsavedRun(inputs);
  await owner.uploadRun(run);
  const webhookUrl = server.url.replace("http:", "https:");
  const fieldValues = {
    ...createJobRequest(),
    ...createRunUpload(owner.workspaceId, createUnsavedRun(inputs)),
    runId: run.id,
    projectId: run.projectId,
    shareLinkId: (
      await owner.post("/share", {
        workspaceId: owner.workspaceId,
        runId: run.id,
      })
    ).body.id,
    userId: (await server.addMember(owner)).userId,
    invitationId: (await server.sendInvitation(owner)).id,
    apiKeyId,
    webhookId: (await addWebhook(webhookUrl)).id,
    jobId: (await submitJob()).id,
    label: "Web shop",
    url: webhookUrl,
    events: ["job.completed"],
    email: createEmail(),
    name: "Renamed",
    role: "admin",
    limit: 10,
  };
  return { owner, user, api, fieldValues };
}

function createOperations(pushPath, parentId) {
  return Object.keys(PUSH_PATHS)
    .filter((entityType) => PUSH_PATHS[entityType] === pushPath)
    .map((entityType) =>
      createOperation(
        buildRestoreChange({ entityType, parentId }, randomUUID()),
      ),
    );
}

function callRoute(client, route, fieldValues) {
  const values = {
    ...fieldValues,
    operations: createOperations(route.path, fieldValues.runId),
    cursor: route.needsApiKey ? fieldValues.jobId : 0,
  };
  const pickValues = (fields) =>
    fields
      .filter((field) => field in values)
      .map((field) => [field, values[field]]);
  const path = route.path.replace(/\{(\w+)\}/g, (_, field) => values[field]);
  const query = new URLSearchParams(pickValues(route.queryFields));
  const body =
    route.bodyFields.length > 0
      ? Object.fromEntries(pickValues(route.bodyFields))
      : undefined;
  return client.sendRequest(route.method, `${path}?${query}`, body);
}

/** Calls `route` with the member's API key or session, whichever it takes. */
function callRouteAsMember({ user, api }, route, fieldValues) {
  return callRoute(route.needsApiKey ? api : user, route, fieldValues);
}

describe("the route table", () => {
  let foreignValues = {};
  beforeAll(async () => {
    foreignValues = (await createWorkspace()).fieldValues;
  });

  it("holds every handler but the static documents", () => {
    const handlerNames = server.app.routes
      .filter(({ path }) => !STATIC_PATH_PATTERN.test(path))
      .map(
        ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`,
      );

    expect(new Set(handlerNames)).toEqual(
      new Set(routes.map(({ name }) => name)),
    );
  });

  it.each(protectedRoutes)(
    "$name refuses a request without a token",
    async (route) => {
      const response = await callRoute(
        server.createClient(),
        route,
        foreignValues,
      );

      expect(response.status).toBe(401);
    },
  );

  it.each(protectedRoutes.filter(({ name }) => !GUEST_ROUTES.includes(name)))(
    "$name refuses a guest",
    async (route) => {
      const response = await callRoute(
        await server.startGuestSession(),
        route,
        foreignValues,
      );

      expect(response.errorCode).toBe(
        route.needsApiKey ? "unauthorized" : "account_required",
      );
    },
  );

  it.each(protectedRoutes.filter(({ idFields }) => idFields.length > 0))(
    "$name refuses another workspace's IDs",
    async (route) => {
      const outsider = await signInIntegrator(server);

      const response = await callRouteAsMember(outsider, route, foreignValues);

      expect(response.errorCode).toBeOneOf(["not_member", "not_found"]);
    },
  );

  it.each(protectedRoutes.filter(({ idFields }) => idFields.length > 1))(
    "$name refuses another workspace's ID under the caller's workspace",
    async (route) => {
      const user = await server.signIn();

      const response = await callRoute(user, route, {
        ...foreignValues,
        workspaceId: user.workspaceId,
      });

      // A push reports its errors per operation.
      expect(response.errorCode ?? response.body.results[0].error.code).toBe(
        "not_found",
      );
    },
  );
});

describe("a workspace route", () => {
  async function callRouteWithRole(route, role) {
    const workspace = await createWorkspace(role);
    const { fieldValues } = workspace;
    // Only a completed job has a result to download.
    if (route.idFields.includes("jobId"))
      await processJob(server.dependencies, fieldValues);
    return callRouteAsMember(workspace, route, fieldValues);
  }

  it.each(workspaceRoutes)("$name admits an admin", async (route) => {
    expect((await callRouteWithRole(route, "admin")).errorCode).toBeNull();
  });

  it.each(workspaceRoutes.filter(({ name }) => !ADMIN_ROUTES.includes(name)))(
    "$name admits a member",
    async (route) => {
      expect((await callRouteWithRole(route, "member")).errorCode).toBeNull();
    },
  );

  it.each(workspaceRoutes.filter(({ name }) => ADMIN_ROUTES.includes(name)))(
    "$name refuses a member",
    async (route) => {
      expect((await callRouteWithRole(route, "member")).errorCode).toBe(
        "admin_required",
      );
    },
  );

  it.each(workspaceRoutes)("$name refuses a removed admin", async (route) => {
    const workspace = await createWorkspace("admin");
    const { owner, user, fieldValues } = workspace;
    await owner.delete(
      `/workspaces/${owner.workspaceId}/members/${user.userId}`,
    );

    const response = await callRouteAsMember(workspace, route, fieldValues);

    expect(response.errorCode).toBeOneOf(
      route.needsApiKey ? ["unauthorized"] : ["not_member", "not_found"],
    );
  });

  it.each(
    workspaceRoutes.filter(({ idFields }) =>
      idFields.some((field) => PRIVATE_ID_FIELDS.includes(field)),
    ),
  )("$name refuses an admin a member's private ID", async (route) => {
    const { owner, fieldValues } = await createWorkspace("member");
    const admin = await signInIntegrator(server, owner);

    const response = await callRouteAsMember(admin, route, fieldValues);

    expect(response.errorCode).toBe("not_found");
  });
});
