import { readFileSync } from "node:fs";
import {
  getRunCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import { openGuestStore } from "@sheetwright/core/sync/guestWork";
import { RunDriver } from "@sheetwright/core/test/recutFactories";
import { isActiveSheet } from "@sheetwright/core/workshop/cutSheets";
import { describe, expect, it, onTestFinished } from "vitest";
import { getFixtureUrl, openStoredDevice } from "./test/storedDevice";
import { setUpTestServer } from "./test/testServer";

const server = setUpTestServer();

describe.each([1])(
  "a job with edited partial runs in format %i",
  (formatVersion) => {
    function openDevice() {
      const json = readFileSync(
        getFixtureUrl(formatVersion, "editedJob.json"),
        "utf8",
      );
      return openStoredDevice(server.url, JSON.parse(json));
    }

    async function signInAndSync() {
      const device = await openDevice();
      const user = await server.signIn();
      await device.sessionStore.startUserSession({
        account: await user.getAccount(),
        token: user.token,
      });
      const { engine } = await device.openOwnWorkspace();
      onTestFinished(() => engine.stopSyncing());
      await engine.syncNow();
      return user;
    }

    it("cuts each sheet in one run", async () => {
      const store = await openGuestStore(await openDevice());
      const [project] = await store.loadRecords(PROJECTS);
      const [run] = await store.loadRecords(getRunCollection(project.id));

      const { linkedRuns } = await new RunDriver(
        store,
        project.id,
        run.id,
      ).loadGroup();

      expect(
        linkedRuns.map(({ summary: { number, kind }, sheets }) => ({
          number,
          kind,
          sheetCount: sheets.filter(isActiveSheet).length,
        })),
      ).toEqual([
        { number: 1, kind: "computed", sheetCount: 1 },
        { number: 3, kind: "recut", sheetCount: 1 },
        { number: 5, kind: "continuation", sheetCount: 2 },
      ]);
    });

    it("uploads every version after a sign-in", async () => {
      const user = await signInAndSync();

      expect(await user.pullRecords("run")).toHaveLength(5);
    });

    it("uses none of the account's quota", async () => {
      const user = await signInAndSync();

      expect((await user.getAccount()).entitlement.monthlyCalcCount).toBe(0);
    });
  },
);
