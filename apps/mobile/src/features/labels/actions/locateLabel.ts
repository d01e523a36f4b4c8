import type { LabelAddress } from "@sheetwright/core/labels/labelLink";
import { findPartInstance } from "@sheetwright/core/labels/listLabels";
import { findRunProjectId } from "@sheetwright/core/labels/locateRun";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { SessionStore } from "@sheetwright/core/session/sessionStore";
import type { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { findRunWorkspaceId } from "@sheetwright/core/sync/findWorkspace";
import type { SyncEngine } from "@sheetwright/core/sync/syncEngine";
import { switchWorkspace } from "@/features/auth/actions/switchWorkspace";

interface LabelLookup {
  documents: DocumentStore;
  sessionStore: SessionStore;
  /** The selected workspace's. */
  store: RecordStore;
  /** Null for a guest. */
  engine: SyncEngine | null;
}

export type LabelLocation =
  | { status: "found"; projectId: string }
  | { status: "unknown" | "signInRequired" | "switchedWorkspace" };

async function locateInStore(
  { store, engine }: LabelLookup,
  address: LabelAddress,
): Promise<LabelLocation | null> {
  const { runId } = address;
  const projectId = await findRunProjectId(store, runId);
  if (!projectId) return null;
  const content = await (engine
    ? engine.loadRunContent(store, runId)
    : store.storage.readRunContent(runId));
  return content && findPartInstance(content, address)
    ? { status: "found", projectId }
    : { status: "unknown" };
}

/** Finds a label's project. If another of the user's workspaces holds it, that one is selected, and the lookup must be repeated with its store. */
export async function locateLabel(
  lookup: LabelLookup,
  address: LabelAddress,
): Promise<LabelLocation> {
  const localLocation = await locateInStore(lookup, address);
  if (localLocation) return localLocation;

  const { documents, sessionStore, engine } = lookup;
  const { session } = sessionStore.state.getState();
  if (session?.kind !== "user" || !engine) return { status: "signInRequired" };

  const workspaceId = await findRunWorkspaceId(
    { documents, client: sessionStore.apiClient, account: session.account },
    address.runId,
  );
  if (!workspaceId) return { status: "unknown" };
  if (workspaceId !== session.workspaceId) {
    await switchWorkspace(sessionStore, workspaceId);
    return { status: "switchedWorkspace" };
  }

  await engine.syncNow();
  const syncedLocation = await locateInStore(lookup, address);
  const { error } = engine.state.getState();
  if (!syncedLocation && error) throw error;
  return syncedLocation ?? { status: "unknown" };
}
