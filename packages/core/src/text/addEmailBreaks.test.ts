import { expect, it } from "vitest";
import { addEmailBreaks } from "./addEmailBreaks";

it("adds a break opportunity before each separator", () => {
  expect(addEmailBreaks("anna_b.holt@oakline.example").split("\u200b")).toEqual(
    ["anna", "_b", ".holt", "@oakline", ".example"],
  );
});
