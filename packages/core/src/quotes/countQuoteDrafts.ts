import type { DocumentStore } from "../storage/documentStore";
import { ignoreCorruption } from "../storage/storageError";
import { getQuoteDraftPrefix } from "../sync/namespaces";

/** Counts the quotes with unsaved edits under `namespaces`. */
export async function countQuoteDrafts(
  documents: DocumentStore,
  namespaces: readonly string[],
): Promise<number> {
  let draftCount = 0;
  for (const namespace of namespaces) {
    for (const key of await documents.listDocumentKeys(
      getQuoteDraftPrefix(namespace),
    )) {
      const drafts = await documents
        .readDocument<unknown[]>(key)
        .catch(ignoreCorruption);
      draftCount += drafts?.length ?? 0;
    }
  }
  return draftCount;
}
