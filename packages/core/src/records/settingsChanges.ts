import { buildCreateChange } from "./changes";
import { WORKSPACE_SETTINGS } from "./collections";
import type { EntityValues } from "./entities";
import type { RecordChange } from "./operation";
import {
  EMPTY_BUSINESS_SETTINGS,
  WORKSPACE_SETTINGS_ID,
} from "./workspaceSettings";

/** Like any create, it changes nothing in a workspace that already has its settings. */
export function buildCreateSettingsChange({
  currency,
  paperSize,
}: Pick<
  EntityValues<"workspaceSettings">,
  "currency" | "paperSize"
>): RecordChange {
  return buildCreateChange(WORKSPACE_SETTINGS, WORKSPACE_SETTINGS_ID, {
    ...EMPTY_BUSINESS_SETTINGS,
    currency,
    paperSize,
  });
}
