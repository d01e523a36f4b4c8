import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";

const SOURCE_DIRECTORY = join(import.meta.dirname, "../apps/mobile/src");
const TEST_PATH_PATTERN = /\.test\.|(^|\/)test\//;
const FEATURE_IMPORT_PATTERN = /(?<="@\/features\/)\w+/g;

function listImportedFeatures(directoryName) {
  const directory = join(SOURCE_DIRECTORY, directoryName);
  const sources = readdirSync(directory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !TEST_PATH_PATTERN.test(path))
    .map((path) => readFileSync(join(directory, path), "utf8"));
  return [...new Set(sources.join().match(FEATURE_IMPORT_PATTERN))];
}

const IMPORTS_BY_FEATURE = new Map(
  readdirSync(join(SOURCE_DIRECTORY, "features")).map((feature) => [
    feature,
    listImportedFeatures(`features/${feature}`).filter(
      (other) => other !== feature,
    ),
  ]),
);

/** Returns the import chains that continue `chain` back to its first feature. */
function listCycles(chain) {
  return IMPORTS_BY_FEATURE.get(chain.at(-1)).flatMap((feature) => {
    if (feature === chain[0]) return [...chain, feature].join(" → ");
    return chain.includes(feature) ? [] : listCycles([...chain, feature]);
  });
}

describe("the app's imports", () => {
  it("form no cycle between features", () => {
    expect(
      [...IMPORTS_BY_FEATURE.keys()].flatMap((feature) =>
        listCycles([feature]),
      ),
    ).toEqual([]);
  });

  it.each(["components", "lib", "platform", "records"])(
    "lead from %s to no feature",
    (directoryName) => {
      expect(listImportedFeatures(directoryName)).toEqual([]);
    },
  );
});
