import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createRunContent } from "../test/runFactories";
import { runContentSchema } from "./runContent";

describe("runContentSchema", () => {
  it("rejects a set label that PostgreSQL cannot read", () => {
    const recut = {
      runId: randomUUID(),
      sheetIndex: 0,
      instance: 1,
      qty: 1,
      setLabel: "Set\0",
      offcut: null,
    };

    const { error } = runContentSchema.safeParse({
      ...createRunContent(),
      recut,
    });

    expect(error.issues).toMatchObject([{ path: ["recut", "setLabel"] }]);
  });
});
