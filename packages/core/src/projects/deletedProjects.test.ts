import { describe, expect, it } from "vitest";
import { createProject } from "../test/factories";
import { listRestorableProjects } from "./deletedProjects";

const NOW = new Date("2027-01-31T12:00:00Z");

describe("listRestorableProjects", () => {
  it.each([
    ["2027-01-31T11:00:00Z", 30],
    ["2027-01-30T12:00:00Z", 29],
    ["2027-01-01T12:00:01Z", 1],
    ["2027-02-05T12:00:00Z", 30],
  ])(
    "gives a project deleted at %s %i remaining days",
    (deletedAt, expectedDayCount) => {
      const [entry] = listRestorableProjects(
        [createProject({ deletedAt })],
        NOW,
      );

      expect(entry.remainingDayCount).toBe(expectedDayCount);
    },
  );

  it.each([
    ["a live project", null],
    ["a project deleted 30 days ago", "2027-01-01T12:00:00Z"],
  ])("omits %s", (_, deletedAt) => {
    expect(listRestorableProjects([createProject({ deletedAt })], NOW)).toEqual(
      [],
    );
  });

  it("lists the latest deletion first", () => {
    const earlier = createProject({ deletedAt: "2027-01-10T12:00:00Z" });
    const later = createProject({ deletedAt: "2027-01-20T12:00:00Z" });

    const entries = listRestorableProjects([earlier, later], NOW);

    expect(entries.map((entry) => entry.project)).toEqual([later, earlier]);
  });
});
