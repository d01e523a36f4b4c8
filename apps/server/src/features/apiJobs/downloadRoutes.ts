import { createRoute, type RouteConfig } from "@hono/zod-openapi";
import {
  type FileFormat,
  MIME_TYPES,
} from "@sheetwright/core/documents/exportFile";
import { lengthUnitSchema } from "@sheetwright/core/records/fields";
import { create as formatContentDisposition } from "content-disposition";
import { z } from "zod";
import type { ServerDependencies } from "../../dependencies";
import { ApiError } from "../../http/apiError";
import { requireApiKey } from "../apiKeys/middleware";
import type { MemberKey } from "../workspaces/memberOwnership";
import type { FileOptions } from "./buildJobFile";
import { getCompletedJob } from "./queries";
import { createRestRouter, ERROR_RESPONSE } from "./restRouter";
import { jobParametersSchema } from "./schemas";

const EXPORT_TIMEOUT_MS = 60_000;

const fileQuerySchema = z.object({ unit: lengthUnitSchema.default("mm") });

const svgQuerySchema = fileQuerySchema.extend({
  sheetIndex: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe("An index into the result's `layouts`."),
});

const csvQuerySchema = fileQuerySchema.extend({
  table: z.enum(["placements", "parts", "cuts"]).default("placements"),
});

function describeFileResponse(
  ...formats: FileFormat[]
): RouteConfig["responses"] {
  const entries = formats.map((format) => [
    MIME_TYPES[format],
    { schema: { type: "string", format: "binary" } },
  ]);
  return {
    200: { description: "The file", content: Object.fromEntries(entries) },
    ...ERROR_RESPONSE,
  };
}

async function createFileResponse(
  {
    dependencies,
    owner,
  }: { dependencies: ServerDependencies; owner: MemberKey },
  jobId: string,
  options: FileOptions,
): Promise<Response> {
  const job = await getCompletedJob(dependencies.database, owner, jobId);
  const { sheetsUsed } = job.summary;
  if (options.format === "svg" && options.sheetIndex >= sheetsUsed) {
    throw new ApiError(
      "not_found",
      `sheetIndex must be less than ${sheetsUsed}, received ${options.sheetIndex}.`,
      { field: "sheetIndex" },
    );
  }
  const { name, format, bytes } = await dependencies.threadPool.runTask(
    "buildJobFile",
    { job, options },
    EXPORT_TIMEOUT_MS,
  );
  return new Response(Buffer.from(bytes), {
    headers: {
      "Content-Type": MIME_TYPES[format],
      "Content-Disposition": formatContentDisposition(name),
    },
  });
}

export const downloadRoutes = createRestRouter();

downloadRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs/{jobId}/svg",
    operationId: "downloadSvg",
    summary: "Download the diagram of one sheet",
    tags: ["Files"],
    middleware: requireApiKey,
    request: { params: jobParametersSchema, query: svgQuerySchema },
    responses: describeFileResponse("svg"),
  }),
  (context) =>
    createFileResponse(context.var, context.req.valid("param").jobId, {
      format: "svg",
      ...context.req.valid("query"),
    }),
);

downloadRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs/{jobId}/dxf",
    operationId: "downloadDxf",
    summary: "Download the CNC drawings",
    description:
      "One DXF file, or a ZIP file of them when the job has several distinct layouts.",
    tags: ["Files"],
    middleware: requireApiKey,
    request: { params: jobParametersSchema, query: fileQuerySchema },
    responses: describeFileResponse("dxf", "zip"),
  }),
  (context) =>
    createFileResponse(context.var, context.req.valid("param").jobId, {
      format: "dxf",
      ...context.req.valid("query"),
    }),
);

downloadRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/jobs/{jobId}/csv",
    operationId: "downloadCsv",
    summary: "Download the placements, parts or cuts as a table",
    tags: ["Files"],
    middleware: requireApiKey,
    request: { params: jobParametersSchema, query: csvQuerySchema },
    responses: describeFileResponse("csv"),
  }),
  (context) =>
    createFileResponse(context.var, context.req.valid("param").jobId, {
      format: "csv",
      ...context.req.valid("query"),
    }),
);
