import { SessionStore } from "@sheetwright/core/session/sessionStore";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useDependencies } from "@/dependencies";
import { SessionStoreContext } from "@/features/auth/sessionStoreContext";
import { useStorageQuery } from "@/records/useStorageQuery";

/** Renders `children` once the stored session has been read. */
export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { documents, tokenStore, tabs, serverUrl, httpAdapter } =
    useDependencies();
  const { data: sessionStore, error } = useStorageQuery(["sessionStore"], () =>
    SessionStore.open({
      documents,
      tokenStore,
      tabs,
      baseUrl: serverUrl,
      adapter: httpAdapter,
    }),
  );
  useEffect(() => sessionStore?.subscribeToOtherTabs(), [sessionStore]);

  if (error) throw error;
  if (!sessionStore) return null;
  return (
    <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>
  );
}
