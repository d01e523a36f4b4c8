import { describe, expect, it } from "vitest";
import { describeStartError } from "./describeStartError";

const DATABASE_URL = "postgresql://maya@localhost/sheetwright_dev";

const createError = (code) => Object.assign(new Error("the cause"), { code });

describe("describeStartError", () => {
  it.each([
    ["ENOENT", "linux", "sudo service postgresql start"],
    ["ECONNREFUSED", "darwin", "brew services start postgresql"],
    ["28000", "linux", "sudo -u postgres createuser --createdb maya"],
  ])("answers %s on %s with `%s`", (code, platform, expectedCommand) => {
    expect(
      describeStartError(createError(code), DATABASE_URL, platform),
    ).toContain(expectedCommand);
  });

  it("finds the cause when both IPv4 and IPv6 were refused", () => {
    const error = new AggregateError([
      createError("ECONNREFUSED"),
      createError("ECONNREFUSED"),
    ]);

    expect(describeStartError(error, DATABASE_URL, "darwin")).toContain(
      "Cause: the cause",
    );
  });
});
