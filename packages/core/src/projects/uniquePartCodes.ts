import { groupBy } from "@sheetwright/solver/collections";
import { buildUpdateChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import type { RecordStore } from "../records/recordStore";
import { formatPartCode, getNextPartCodeIndex } from "./partCode";
import { type ProjectInputs, sortLiveRecords } from "./projectInputs";

/**
 * Two devices can assign the same code, but labels identify a part by it. This stores a new code
 * for all but the oldest part of each, and resolves to the codes of all parts by ID.
 */
export async function saveUniquePartCodes(
  store: RecordStore,
  projectId: string,
): Promise<Map<string, string>> {
  const collection = getPartCollection(projectId);
  const parts = await store.loadRecords(collection);
  const duplicates = [
    ...groupBy(sortLiveRecords(parts), ({ code }) => code).values(),
  ].flatMap((group) =>
    group
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
      .slice(1),
  );
  const firstCodeIndex = getNextPartCodeIndex(parts);
  await store.commitChanges(
    duplicates.map((part, index) =>
      buildUpdateChange(collection, part, {
        code: formatPartCode(firstCodeIndex + index),
      }),
    ),
  );
  const savedParts = await store.loadRecords(collection);
  return new Map(savedParts.map(({ id, code }) => [id, code]));
}

/** Unchanged parts keep their identity. */
export function applyPartCodes(
  inputs: ProjectInputs,
  codesById: ReadonlyMap<string, string>,
): ProjectInputs {
  const parts = inputs.parts.map((part) => {
    const code = codesById.get(part.id) ?? part.code;
    return code === part.code ? part : { ...part, code };
  });
  return { ...inputs, parts };
}
