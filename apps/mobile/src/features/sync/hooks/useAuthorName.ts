import { useStore } from "zustand";
import { useRecordStore } from "@/records/recordStoreContext";

/** Returns the name of the author of a conflict, a cut mark or a remnant. `userId` is null for a deleted account. */
export function useAuthorName(userId: string | null): string {
  return useStore(
    useRecordStore().state,
    ({ feed }) => (userId && feed?.memberNames[userId]) || "Former member",
  );
}
