import { z } from "zod";
import { PAPER_SIZES } from "../documents/paperSize";
import {
  createLimitedTextSchema,
  currencySchema,
  optionalNameSchema,
  taxNameSchema,
  taxPctSchema,
} from "./fields";
import { deletableSchema } from "./recordMetadata";

/** Every workspace's one settings record has this ID, so devices that create it offline agree. */
export const WORKSPACE_SETTINGS_ID = "00000000-0000-0000-0000-000000000000";

const MAX_CONTACT_LENGTH = 500;
const MAX_CONTACT_LINE_COUNT = 8;

/** The letterhead of all quotes, and the tax of new ones. */
export const businessSettingsSchema = z.object({
  businessName: optionalNameSchema,
  contactDetails: createLimitedTextSchema(MAX_CONTACT_LENGTH).refine(
    (text) => text.split("\n").length <= MAX_CONTACT_LINE_COUNT,
    `Use at most ${MAX_CONTACT_LINE_COUNT} lines.`,
  ),
  taxName: taxNameSchema,
  taxPct: taxPctSchema.nullable(),
});

export type BusinessSettings = z.infer<typeof businessSettingsSchema>;

export const EMPTY_BUSINESS_SETTINGS: BusinessSettings = {
  businessName: "",
  contactDetails: "",
  taxName: "",
  taxPct: null,
};

export const workspaceSettingsValuesSchema = deletableSchema.extend({
  ...businessSettingsSchema.shape,
  currency: currencySchema,
  paperSize: z.enum(PAPER_SIZES),
});
