import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { createContext, use } from "react";

export const RecordStoreContext = createContext<RecordStore | null>(null);

/** Returns the record store of the current workspace. */
export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) {
    throw new Error("useRecordStore requires a RecordStoreContext provider");
  }
  return store;
}
