import { describe, expect, it } from "vitest";
import { applyKey, isKeyEnabled, type KeypadKey } from "./keypadKeys";

describe("applyKey", () => {
  it.each<[KeypadKey[], string]>([
    [["6", "00"], "600"],
    [["5", "9", ".", "7"], "59.7"],
    [[".", "5"], "0.5"],
    [["1", "2", "3/8"], "12 3/8"],
    [["3/4"], "3/4"],
    [["1", "2", "space", "5", "/16"], "12 5/16"],
    [["1", "2", "space", "1", "/", "3"], "12 1/3"],
    [["2", "3", "/32"], "23/32"],
    [["1", "2", "backspace"], "1"],
  ])("enters %j as %s", (keys, expected) => {
    expect(keys.reduce(applyKey, "")).toBe(expected);
  });

  it.each([
    ["12 3/8", "1/2", "12 1/2"],
    ["12 ", "1/2", "12 1/2"],
    ["12.25", "1/2", "12 1/2"],
    ["15/16", "1/2", "1/2"],
    ["12 5/16", "/32", "12 5/32"],
  ] as const)(
    "replaces the fraction of %s with key %s",
    (text, key, expected) => {
      expect(applyKey(text, key)).toBe(expected);
    },
  );

  it.each([
    ["1.5", "."],
    ["12 3/8", "."],
    ["", "space"],
    ["12 ", "space"],
    ["", "/16"],
    ["1.5", "/"],
    ["", "backspace"],
    ["123456789012", "3"],
  ] as const)("leaves %j unchanged by key %s", (text, key) => {
    expect(applyKey(text, key)).toBe(text);
  });
});

describe("isKeyEnabled", () => {
  it.each([
    ["7", "integer", true],
    ["backspace", "integer", true],
    [".", "integer", false],
    [".", "decimal", true],
    [".", "cm", true],
    ["3/8", "in", true],
    ["3/8", "mm", false],
    ["space", "decimal", false],
  ] as const)("key %s in format %s: %s", (key, format, expected) => {
    expect(isKeyEnabled(key, format)).toBe(expected);
  });
});
