import { z } from "zod";
import { PAPER_SIZES } from "../documents/paperSize";
import { currencySchema } from "./fields";
import { deletableSchema } from "./recordMetadata";

/** Every workspace's one settings record has this ID, so devices that create it offline agree. */
export const WORKSPACE_SETTINGS_ID = "00000000-0000-0000-0000-000000000000";

export const workspaceSettingsValuesSchema = deletableSchema.extend({
  currency: currencySchema,
  paperSize: z.enum(PAPER_SIZES),
});
