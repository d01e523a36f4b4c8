import { MAX_NAME_LENGTH } from "../records/fields";
import type { Project } from "../records/project";

const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;

/** Returns `formatName(number)` for the lowest number from `firstNumber` that none of `items` uses. */
function findUnusedName(
  items: readonly { name: string }[],
  firstNumber: number,
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(items.map(({ name }) => name));
  let number = firstNumber;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

/** Truncates `name`, without splitting a surrogate pair, so that the result fits `MAX_NAME_LENGTH`. */
function appendSuffix(name: string, suffix: string): string {
  const truncatedName = name.slice(0, MAX_NAME_LENGTH - suffix.length);
  return truncatedName.replace(/[\ud800-\udbff]$/, "") + suffix;
}

export function suggestProjectName(projects: readonly Project[]): string {
  const projectCount = projects.filter((project) => !project.isSample).length;
  return findUnusedName(
    projects,
    projectCount + 1,
    (number) => `Project ${number}`,
  );
}

/** Returns "Kitchen copy", then "Kitchen copy 2", for "Kitchen" or any copy of it. */
export function suggestCopyName(
  name: string,
  items: readonly { name: string }[],
): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, "");
  return findUnusedName(items, 1, (number) =>
    appendSuffix(baseName, number === 1 ? " copy" : ` copy ${number}`),
  );
}

/** Returns "Base 2" for "Base 1", and the name of a copy for a `name` that ends in no number. */
export function suggestNextName(
  name: string,
  items: readonly { name: string }[],
): string {
  // A longer number is a size, as in "Base 600".
  const match = /^(.+) (\d{1,2})$/.exec(name);
  if (!match) return suggestCopyName(name, items);
  return findUnusedName(items, Number(match[2]) + 1, (number) =>
    appendSuffix(match[1], ` ${number}`),
  );
}
