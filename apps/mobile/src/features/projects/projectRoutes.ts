import type { Href } from "expo-router";

export function getEditorRoute(projectId: string): Href {
  return `/projects/${projectId}`;
}

export function getCalculatingRoute(projectId: string): Href {
  return `/projects/${projectId}/calculating`;
}

export function getResultRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}`;
}

export function getWorkshopRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}/workshop`;
}

export function getLayoutEditorRoute(
  projectId: string,
  runId: string,
  sheetIndex: number,
): Href {
  return `/projects/${projectId}/runs/${runId}/edit?sheetIndex=${sheetIndex}`;
}

export function getCompareRoute(projectId: string, runId: string): Href {
  return `/projects/${projectId}/runs/${runId}/compare`;
}
