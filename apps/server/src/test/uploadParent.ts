import {
  createShelfInputs,
  createShelfRun,
} from "@sheetwright/core/test/recutFactories";
import type { TestUser } from "./testClient";

/** Uploads a project and the run that its recuts and continuations belong to. */
export async function uploadParent(
  user: TestUser,
  overrides = {},
  sheetCount = 2,
) {
  const inputs = await user.pushProject(createShelfInputs({ qty: sheetCount }));
  const parent = { ...createShelfRun(inputs), plan: "pro" as const };
  await user.uploadRun(parent, overrides);
  return { inputs, parent };
}
