import { createRequire } from "node:module";
import { serveStatic } from "@hono/node-server/serve-static";
import { API_REFERENCE_PATH } from "@sheetwright/core/api/apiSettings";
import {
  FAIR_USE_DAILY_LIMIT,
  FAIR_USE_WAIT_SECONDS,
} from "@sheetwright/core/plans/quota";
import { MAX_INSTANCE_COUNT } from "@sheetwright/solver/model/job";
import { NONCE, secureHeaders } from "hono/secure-headers";
import type { ServerConfig } from "../../config";
import { MAX_JOB_BODY_MB } from "../../http/bodyLimit";
import { createRouter } from "../../http/router";
import { restApi } from "../apiJobs/restApi";
import { JOB_RETENTION_DAYS } from "../apiJobs/submitJob";
import { renderReferencePage } from "./referencePage";

const SWAGGER_FILE_NAMES = ["swagger-ui.css", "swagger-ui-bundle.js"];

const require = createRequire(import.meta.url);

function describeApi(config: ServerConfig): string {
  return `Send sheets and parts, and get the cutting layout with the least waste. All lengths are in millimetres.

1. In the app, create a key under **Account → API keys and webhooks**, and enter it under **Authorize**.
2. Submit a job with \`POST /v1/jobs\`.
3. Poll the job or wait for its \`job.completed\` webhook, then fetch the result or a file.

**Limits:** ${MAX_JOB_BODY_MB} MB and ${MAX_INSTANCE_COUNT.toLocaleString("en")} parts a job, and ${config.RATE_LIMIT_API_PER_MINUTE.toLocaleString("en")} requests a minute. After ${FAIR_USE_DAILY_LIMIT} calculations in a UTC day, one job is accepted every ${FAIR_USE_WAIT_SECONDS} seconds. Jobs are kept for ${JOB_RETENTION_DAYS} days.`;
}

export const apiReferenceRoutes = createRouter();

apiReferenceRoutes.get("/v1/openapi.json", (context) => {
  const { config } = context.var.dependencies;
  return context.json(
    restApi.getOpenAPI31Document({
      openapi: "3.1.0",
      info: {
        title: "Sheetwright API",
        version: "1",
        description: describeApi(config),
      },
      security: [{ apiKey: [] }],
    }),
  );
});

apiReferenceRoutes.get(
  API_REFERENCE_PATH,
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", NONCE],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
    },
  }),
  (context) =>
    context.html(renderReferencePage(context.get("secureHeadersNonce"))),
);

for (const fileName of SWAGGER_FILE_NAMES) {
  apiReferenceRoutes.get(
    `${API_REFERENCE_PATH}/${fileName}`,
    serveStatic({ path: require.resolve(`swagger-ui-dist/${fileName}`) }),
  );
}
