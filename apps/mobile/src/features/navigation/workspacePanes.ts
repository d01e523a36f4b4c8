import { z } from "zod";

/** The focused route of the workspace's stack. `name` is its path under `app/(workspace)`. */
export interface WorkspaceRoute {
  name: string;
  params?: object;
}

export const SECTION_ROUTE_NAMES = [
  "index",
  "remnants",
  "deleted",
  "materials",
  "scan",
  "team",
  "account",
];

const CALCULATING_ROUTE_NAME = "projects/[projectId]/calculating";
const LAYOUT_EDITOR_ROUTE_NAME = "projects/[projectId]/runs/[runId]/edit";

const EDITOR_PANE_ROUTE_NAMES = [
  "projects/[projectId]/index",
  CALCULATING_ROUTE_NAME,
  "projects/[projectId]/runs/[runId]/index",
];

const FULL_WINDOW_ROUTE_NAMES = [
  "projects/[projectId]/runs/[runId]/workshop",
  LAYOUT_EDITOR_ROUTE_NAME,
];

const paramsSchema = z
  .object({ projectId: z.string(), unit: z.string() })
  .partial()
  .catch({});

/** A project opens Remnants with its `unit`, and that screen has Back instead of the drawer. */
export function isTopLevelRoute({
  name,
  params = {},
}: WorkspaceRoute): boolean {
  return SECTION_ROUTE_NAMES.includes(name) && !paramsSchema.parse(params).unit;
}

/** The back swipe of iOS would compete with the drawer's edge swipe, and with dragging a part to the right. */
export function allowsBackSwipe(route: WorkspaceRoute): boolean {
  return !isTopLevelRoute(route) && route.name !== LAYOUT_EDITOR_ROUTE_NAME;
}

export function isFullWindowRoute({ name }: WorkspaceRoute): boolean {
  return FULL_WINDOW_ROUTE_NAMES.includes(name);
}

export function isCalculatingRoute({ name }: WorkspaceRoute): boolean {
  return name === CALCULATING_ROUTE_NAME;
}

/** Returns the ID of the project whose editor a large window shows beside `route`. */
export function getEditorPaneProjectId(
  route: WorkspaceRoute,
): string | undefined {
  return EDITOR_PANE_ROUTE_NAMES.includes(route.name)
    ? paramsSchema.parse(route.params).projectId
    : undefined;
}
