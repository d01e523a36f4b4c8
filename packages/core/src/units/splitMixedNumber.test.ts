import { expect, it } from "vitest";
import { splitMixedNumber } from "./splitMixedNumber";

it.each([
  ["12 3/8", "12", " 3/8"],
  ["≈41 19/64", "≈41", " 19/64"],
  ["12 5/", "12", " 5/"],
  ["12 5", "12 5", ""],
  ["3/4", "3/4", ""],
  ["600.5", "600.5", ""],
])("splits %j into %j and %j", (text, whole, fraction) => {
  expect(splitMixedNumber(text)).toEqual({ whole, fraction });
});
