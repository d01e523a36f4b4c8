import type { MaterialSpec } from "./job";

function normalizeMaterialName(name: string): string {
  return name.normalize("NFC").trim().toLowerCase();
}

/** Returns the key on which parts, sheets and remnants match. */
export function getMaterialKey(spec: MaterialSpec): string {
  return `${normalizeMaterialName(spec.material)}|${spec.thicknessMm ?? ""}`;
}

/**
 * Returns the distinct material keys of `sheets` that `part` can mean. A blank
 * material or thickness matches any. A part is solvable with exactly one key.
 */
export function findMaterialKeys(
  part: MaterialSpec,
  sheets: readonly MaterialSpec[],
): string[] {
  const partKey = getMaterialKey(part);
  if (sheets.some((sheet) => getMaterialKey(sheet) === partKey)) {
    return [partKey];
  }

  const partName = normalizeMaterialName(part.material);
  const matchingSheets = sheets.filter(
    (sheet) =>
      (partName === "" || partName === normalizeMaterialName(sheet.material)) &&
      (part.thicknessMm === null || part.thicknessMm === sheet.thicknessMm),
  );
  return [...new Set(matchingSheets.map(getMaterialKey))];
}

/** Returns `findMaterialKeys` for `sheets`, memoized for jobs with thousands of parts. */
export function createMaterialMatcher(
  sheets: readonly MaterialSpec[],
): (part: MaterialSpec) => string[] {
  const cache = new Map<string, string[]>();
  return (part) => {
    // Not `getMaterialKey`, so that only a cache miss normalizes the name.
    const cacheKey = `${part.thicknessMm}|${part.material}`;
    const materialKeys = cache.get(cacheKey) ?? findMaterialKeys(part, sheets);
    cache.set(cacheKey, materialKeys);
    return materialKeys;
  };
}
