import { describe, expect, it } from "vitest";
import { findDevelopmentSources } from "./findDevelopmentSources";

const ENTRY_SOURCE = "/apps/mobile/index.ts";

describe("findDevelopmentSources", () => {
  it.each(["/dev/billing/receipt.ts", "/packages/core/src/test/factories.ts"])(
    "reports %s",
    (source) => {
      expect(findDevelopmentSources([ENTRY_SOURCE, source])).toEqual([source]);
    },
  );

  it("accepts a dependency's own dev directory", () => {
    expect(
      findDevelopmentSources([
        ENTRY_SOURCE,
        "/node_modules/library/dev/index.js",
      ]),
    ).toEqual([]);
  });

  it("throws when the paths are not relative to the repository", () => {
    expect(() => findDevelopmentSources(["/index.ts"])).toThrow(ENTRY_SOURCE);
  });
});
