import { findJobIssues } from "@sheetwright/core/jobs/findJobIssues";
import { ApiError } from "../../http/apiError";
import type { ThreadPool } from "../../threads/threadPool";
import type { JobRequest } from "./schemas";

/** A smaller job is checked faster than a thread starts or finishes a download. */
const MAX_INLINE_PART_COUNT = 200;
const CHECK_TIMEOUT_MS = 120_000;

/** Throws the first issue of `request` that spans several fields. */
export async function requireSolvableJob(
  threadPool: Pick<ThreadPool, "runTask">,
  request: JobRequest,
): Promise<void> {
  const [issue] =
    request.parts.length > MAX_INLINE_PART_COUNT
      ? await threadPool.runTask("findJobIssues", request, CHECK_TIMEOUT_MS)
      : findJobIssues(request);
  if (issue) {
    throw new ApiError("invalid_request", issue.message, {
      field: issue.path.join("."),
    });
  }
}
