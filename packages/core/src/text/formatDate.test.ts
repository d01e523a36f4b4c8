import { describe, expect, it } from "vitest";
import { formatDay } from "./formatDate";

const NOW = new Date("2027-01-08T00:30");

describe("formatDay", () => {
  it.each([
    ["2027-01-08T00:00", "Today"],
    ["2027-01-07T23:59", "Yesterday"],
    ["2027-01-05T12:00", "5 Jan"],
    ["2026-12-18T12:00", "18 Dec"],
    ["2026-01-31T12:00", "31 Jan 2026"],
  ])("formats %s as %s", (localDateTime, expectedText) => {
    expect(formatDay(new Date(localDateTime).toISOString(), NOW)).toBe(
      expectedText,
    );
  });
});
