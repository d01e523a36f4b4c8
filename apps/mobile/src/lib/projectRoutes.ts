import type { Href } from "expo-router";

export function getEditorRoute(projectId: string): Href {
  return `/projects/${projectId}`;
}

/** `runId` is the run that is being recalculated. */
export function getCalculatingRoute(projectId: string, runId?: string): Href {
  const query = runId === undefined ? "" : `?sourceRunId=${runId}`;
  return `/projects/${projectId}/calculating${query}`;
}

export function getResultRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}`;
}

export function getWorkshopRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}/workshop`;
}

/** With the scope `unstarted`, the editor leaves out the sheets that are being cut. */
export function getLayoutEditorRoute(
  projectId: string,
  runId: string,
  sheetIndex: number,
  scope?: "unstarted" | "copy",
): Href {
  const query = `?sheetIndex=${sheetIndex}${scope ? `&scope=${scope}` : ""}`;
  return `/projects/${projectId}/runs/${runId}/edit${query}`;
}

export function getCompareRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}/compare`;
}

/** Starts a project from a part list. */
export const NEW_PROJECT_IMPORT_ROUTE: Href = "/import";

export function getImportRoute(projectId: string): Href {
  return `/projects/${projectId}/import`;
}

/** Without `quoteId`, the screen opens the run's latest quote, or a new one. */
export function getQuoteRoute(
  projectId: string,
  runId: string,
  quoteId?: string,
): Href {
  const query = quoteId === undefined ? "" : `?quoteId=${quoteId}`;
  return `/projects/${projectId}/runs/${runId}/quote${query}`;
}
