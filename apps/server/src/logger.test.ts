import { DrizzleQueryError } from "drizzle-orm";
import { expect, it } from "vitest";
import { createLogger } from "./logger";

it("logs a failed query's cause without its parameters", () => {
  const lines = [];
  const logger = createLogger(
    { LOG_LEVEL: "error" },
    { write: (line) => lines.push(line) },
  );

  logger.error(
    new DrizzleQueryError(
      "select $1",
      ["a-secret"],
      new Error("deadlock detected"),
    ),
    "Request failed",
  );

  expect(lines[0]).toContain("deadlock detected");
  expect(lines[0]).not.toContain("a-secret");
});
