import { z } from "zod";
import {
  type StoredDocument,
  useStoredDocument,
} from "@/records/useStoredDocument";

const sessionSchema = z.object({ kind: z.literal("guest") });

type Session = z.infer<typeof sessionSchema>;

/** Subscribes to the persisted session. `data` is null until the user has left Welcome. */
export function useSession(): StoredDocument<Session> {
  return useStoredDocument("session", sessionSchema);
}
