import { describe, expect, it } from "vitest";
import { matchesQuery } from "./matchesQuery";

describe("matchesQuery", () => {
  it.each([
    ["Harlow kitchen", ""],
    ["Harlow kitchen", " KITCH "],
    ["Harlow kitchen", "kitchen harlow"],
    ["Café counter", "cafe"],
    ["Cafe counter", "café"],
    ["Køkken, Große Straße", "kokken strasse"],
    ["O’Neill wardrobe", "o'neill"],
    ["Кухня", "кух"],
  ])("finds %j with %j", (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it.each([
    ["Harlow kitchen", "harlow wardrobe"],
    ["Harlow kitchen", ".*"],
  ])("does not find %j with %j", (text, query) => {
    expect(matchesQuery(text, query)).toBe(false);
  });
});
