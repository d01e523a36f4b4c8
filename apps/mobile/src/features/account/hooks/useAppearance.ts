import { z } from "zod";
import type { Appearance } from "@/lib/theme";
import {
  type StoredDocument,
  useStoredDocument,
} from "@/records/useStoredDocument";

const appearanceSchema = z.enum(["system", "light", "dark"]);

/** Subscribes to this device's appearance. `data` is null until the user has chosen one. */
export function useAppearance(): StoredDocument<Appearance> {
  return useStoredDocument("appearance", appearanceSchema);
}
