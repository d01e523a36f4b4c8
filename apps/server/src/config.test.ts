import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { parseServerConfig } from "./config";
import { TEST_SETTINGS } from "./test/settings";

const SETTINGS = {
  ...TEST_SETTINGS,
  DATABASE_URL: "postgresql://database.invalid/sheetwright",
};

describe("parseServerConfig", () => {
  it.each([
    "DATABASE_URL",
    "PUBLIC_URL",
    "AUTH_SECRET",
    "WEBHOOK_ENCRYPTION_KEY",
    "SMTP_URL",
    "MAIL_FROM",
  ])("names a missing %s", (name) => {
    expect(() => parseServerConfig({ ...SETTINGS, [name]: "" })).toThrow(
      `${name}: Missing`,
    );
  });

  it.each([
    ["AUTH_SECRET", "short"],
    ["WEBHOOK_ENCRYPTION_KEY", "c2hvcnQ="],
    ["PORT", "http"],
    ["WEBSITE_ORIGINS", "https://a.example,nonsense"],
  ])("names an invalid %s", (name, value) => {
    expect(() => parseServerConfig({ ...SETTINGS, [name]: value })).toThrow(
      name,
    );
  });

  it("has every setting listed in .env.example", () => {
    const example = readFileSync(
      new URL("../.env.example", import.meta.url),
      "utf8",
    );
    const names = Object.keys(parseServerConfig(SETTINGS));

    expect(names.filter((name) => !example.includes(`${name}=`))).toEqual([]);
  });
});
