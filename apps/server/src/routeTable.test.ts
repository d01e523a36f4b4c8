import { randomUUID } from "node:crypto";
import { PUSH_PATHS } from "@sheetwright/core/api/sync";
import { buildRestoreChange } from "@sheetwright/core/records/changes";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { beforeAll, describe, expect, it } from "vitest";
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

/** Returns a valid value for each request field. The IDs are those of a new workspace. */
async function createFieldValues() {
  const {
    user: owner,
    api,
    apiKeyId,
    addWebhook,
  } = await signInIntegrator(server);
  const inputs = await owner.pushProject();
  const run = createUnsavedRun(inputs);
  await owner.uploadRun(run);
  const webhookUrl = server.url.replace("http:", "https:");
  return {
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
    jobId: (await api.post("/v1/jobs", createJobRequest())).body.id,
    label: "Web shop",
    url: webhookUrl,
    events: ["job.completed"],
    email: createEmail(),
    name: "Renamed",
    role: "admin",
    cursor: 0,
    limit: 10,
  };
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

describe("the route table", () => {
  let foreignValues = {};
  beforeAll(async () => {
    foreignValues = await createFieldValues();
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
      const { user, api } = await signInIntegrator(server);

      const response = await callRoute(
        route.needsApiKey ? api : user,
        route,
        foreignValues,
      );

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
