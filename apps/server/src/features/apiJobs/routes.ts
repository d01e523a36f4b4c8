import { createRoute } from "@hono/zod-openapi";
import { expandLayouts } from "@sheetwright/core/jobs/expandLayouts";
import { z } from "zod";
import { describeJsonBody, describeJsonResponse } from "../../http/router";
import { requireApiKey } from "../apiKeys/middleware";
import { getCompletedJob, getJob, listJobs } from "./queries";
import { requireSolvableJob } from "./requireSolvableJob";
import { createRestRouter, ERROR_RESPONSE } from "./restRouter";
import {
  apiJobSchema,
  jobPageQuerySchema,
  jobPageSchema,
  jobParametersSchema,
  jobRequestSchema,
  jobResultSchema,
} from "./schemas";
import { submitJob } from "./submitJob";

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

const submissionHeadersSchema = z.object({
  "Idempotency-Key": z
    .string()
    .min(1)
    .max(MAX_IDEMPOTENCY_KEY_LENGTH)
    .optional()
    .describe("A repeated request with the same key returns the first job."),
});

export const apiJobRoutes = createRestRouter();

apiJobRoutes.openapi(
  createRoute({
    method: "post",
    path: "/v1/jobs",
    operationId: "submitJob",
    summary: "Submit a job",
    tags: ["Jobs"],
    middleware: requireApiKey,
    request: {
      headers: submissionHeadersSchema,
      body: describeJsonBody(jobRequestSchema),
    },
    responses: {
      202: {
        description: "The job is stored and will be calculated.",
        content: { "application/json": { schema: apiJobSchema } },
      },
      ...ERROR_RESPONSE,
    },
  }),
  async (context) => {
    const { dependencies, owner } = context.var;
    const request = context.req.valid("json");
    await requireSolvableJob(dependencies.threadPool, request);
    const job = await submitJob(dependencies, {
      ...owner,
      request,
      idempotencyKey: context.req.valid("header")["Idempotency-Key"],
    });
    return context.json(job, 202, { Location: `/v1/jobs/${job.id}` });
  },
);

apiJobRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs",
    operationId: "listJobs",
    summary: "List your jobs, newest first",
    tags: ["Jobs"],
    middleware: requireApiKey,
    request: { query: jobPageQuerySchema },
    responses: { ...describeJsonResponse(jobPageSchema), ...ERROR_RESPONSE },
  }),
  async (context) => {
    const { dependencies, owner } = context.var;
    const query = context.req.valid("query");
    return context.json(
      await listJobs(dependencies.database, owner, query),
      200,
    );
  },
);

apiJobRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs/{jobId}",
    operationId: "getJob",
    summary: "Get a job's status and totals",
    tags: ["Jobs"],
    middleware: requireApiKey,
    request: { params: jobParametersSchema },
    responses: { ...describeJsonResponse(apiJobSchema), ...ERROR_RESPONSE },
  }),
  async (context) => {
    const { dependencies, owner } = context.var;
    const { jobId } = context.req.valid("param");
    return context.json(await getJob(dependencies.database, owner, jobId), 200);
  },
);

apiJobRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs/{jobId}/result",
    operationId: "getJobResult",
    summary: "Get a completed job's placements, cuts and offcuts",
    tags: ["Jobs"],
    middleware: requireApiKey,
    request: { params: jobParametersSchema },
    responses: { ...describeJsonResponse(jobResultSchema), ...ERROR_RESPONSE },
  }),
  async (context) => {
    const { dependencies, owner } = context.var;
    const { jobId } = context.req.valid("param");
    const { summary, content } = await getCompletedJob(
      dependencies.database,
      owner,
      jobId,
    );
    const result = {
      ...summary,
      layouts: expandLayouts(content),
      unplacedParts: content.unplacedParts,
    };
    return context.json(result, 200);
  },
);
