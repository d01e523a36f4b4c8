import { RecordStore } from "@sheetwright/core/records/recordStore";
import { skipToken } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useDependencies } from "@/dependencies";
import { useSession } from "@/features/auth/hooks/useSession";
import { type StorageQuery, useStorageQuery } from "@/records/useStorageQuery";

const GUEST_NAMESPACE = "guest";

/** Opens the session's record store once for all callers. `data` is undefined without a session. */
export function useSessionRecordStore(): StorageQuery<RecordStore> {
  const { documents } = useDependencies();
  const session = useSession();
  const namespace = session ? GUEST_NAMESPACE : null;

  return useStorageQuery(
    ["recordStore", namespace],
    namespace === null
      ? skipToken
      : () =>
          RecordStore.open({
            documents,
            namespace,
            userId: null,
            createId: randomUUID,
          }),
  );
}
