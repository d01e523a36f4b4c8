import type { LabelAddress } from "@sheetwright/core/labels/labelLink";
import {
  skipToken,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { use } from "react";
import { useDependencies } from "@/dependencies";
import { useSessionStore } from "@/features/auth/sessionStoreContext";
import { SessionRecordsContext } from "@/records/useSyncEngine";
import { type LabelLocation, locateLabel } from "../actions/locateLabel";

/** Looks for a label again when the selected workspace changes or the device reconnects. */
export function useLabelLocation(
  address: LabelAddress,
): UseQueryResult<LabelLocation> {
  const { documents } = useDependencies();
  const sessionStore = useSessionStore();
  const { store, engine } = use(SessionRecordsContext);

  return useQuery({
    queryKey: ["labelLocation", store?.instanceId, address],
    queryFn: store
      ? () => locateLabel({ documents, sessionStore, store, engine }, address)
      : skipToken,
    networkMode: "always",
    refetchOnReconnect: true,
    gcTime: 0,
  });
}
