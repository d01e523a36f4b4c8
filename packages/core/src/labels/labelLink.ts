import { z } from "zod";
import { APP_LINK_PATHS } from "../api/appLinks";
import { idSchema } from "../records/fields";
import { partValuesSchema } from "../records/part";

/** Identifies one part instance of a run. It parses URL parameters. */
export const instanceAddressSchema = z.object({
  partCode: partValuesSchema.shape.code,
  instance: z
    .string()
    .regex(/^\d{1,5}$/)
    .transform(Number),
});

export const labelAddressSchema = instanceAddressSchema.extend({
  runId: idSchema,
});

export type InstanceAddress = z.infer<typeof instanceAddressSchema>;
export type LabelAddress = z.infer<typeof labelAddressSchema>;

const LABEL_URL_PATTERN = new RegExp(
  `^https?://[^/]+${APP_LINK_PATHS.label}/([^/]+)/([^/]+)/([^/]+)$`,
);

export function formatLabelPath({
  runId,
  partCode,
  instance,
}: LabelAddress): string {
  return `${APP_LINK_PATHS.label}/${runId}/${partCode}/${instance}`;
}

/** Returns null when `text` is not a label's link. The host is ignored, so labels outlive a change of domain. */
export function parseLabelUrl(text: string): LabelAddress | null {
  const [, runId, partCode, instance] = LABEL_URL_PATTERN.exec(text) ?? [];
  return (
    labelAddressSchema.safeParse({ runId, partCode, instance }).data ?? null
  );
}
