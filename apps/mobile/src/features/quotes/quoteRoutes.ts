import type { Href } from "expo-router";

/** Without `quoteId`, the screen opens the run's latest quote, or a new one. */
export function getQuoteRoute(
  projectId: string,
  runId: string,
  quoteId?: string,
): Href {
  const query = quoteId === undefined ? "" : `?quoteId=${quoteId}`;
  return `/projects/${projectId}/runs/${runId}/quote${query}`;
}
