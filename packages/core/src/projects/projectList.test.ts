import { describe, expect, it } from "vitest";
import { createProject } from "../test/factories";
import { groupProjects } from "./projectList";

const WEDNESDAY = new Date("2027-02-17T12:00");

function createTimestamp(localDateTime: string) {
  return new Date(localDateTime).toISOString();
}

function listNames(groups: ReturnType<typeof groupProjects>) {
  return groups.map((group) => group.projects.map((project) => project.name));
}

describe("groupProjects", () => {
  it.each([
    ["2027-02-15T00:00", "This week"],
    ["2027-03-01T09:00", "This week"],
    ["2027-02-14T23:59", "Last week"],
    ["2027-02-08T00:00", "Last week"],
    ["2027-02-07T23:59", "February"],
    ["2026-02-07T09:00", "February 2026"],
  ])(
    "puts a project changed at %s under %s",
    (localDateTime, expectedTitle) => {
      const project = createProject({
        updatedAt: createTimestamp(localDateTime),
      });

      expect(groupProjects([project], "updatedAt", WEDNESDAY)[0].title).toBe(
        expectedTitle,
      );
    },
  );

  it.each(["updatedAt", "createdAt"] as const)(
    "orders groups and their projects by descending %s",
    (sortKey) => {
      const projects = [
        createProject({
          name: "Monday",
          [sortKey]: createTimestamp("2027-02-15T09:00"),
        }),
        createProject({
          name: "January",
          [sortKey]: createTimestamp("2027-01-10T09:00"),
        }),
        createProject({
          name: "Tuesday",
          [sortKey]: createTimestamp("2027-02-16T09:00"),
        }),
      ];

      expect(listNames(groupProjects(projects, sortKey, WEDNESDAY))).toEqual([
        ["Tuesday", "Monday"],
        ["January"],
      ]);
    },
  );

  it("orders names in natural order, ignoring case and accents", () => {
    const projects = ["Flat 10", "flat 2", "Étagère", "Desk"].map((name) =>
      createProject({ name }),
    );

    expect(listNames(groupProjects(projects, "name", WEDNESDAY))).toEqual([
      ["Desk", "Étagère", "flat 2", "Flat 10"],
    ]);
  });
});
