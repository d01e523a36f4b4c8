import type { Remnant } from "../records/remnant";
import { getShortCode } from "../text/shortCode";

/** Returns what finds a remnant in the shop: `7K2M · Rack B`. */
export function describeRemnantLocation({
  id,
  location,
}: Pick<Remnant, "id" | "location">): string {
  return location ? `${getShortCode(id)} · ${location}` : getShortCode(id);
}
