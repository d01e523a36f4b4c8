import { openRecordStore } from "@sheetwright/core/test/factories";
import { createMemoryKeyValueStore } from "@sheetwright/core/test/memoryKeyValueStore";
import { Random } from "@sheetwright/solver/search/random";
import type { TestUser } from "../testClient";
import { FaultyNetwork } from "./faultyNetwork";
import { RandomEditor } from "./randomEditor";
import { SimulatedDevice } from "./simulatedDevice";

const STEP_COUNT = 150;
const GUEST_EDIT_COUNT = 6;
const MAX_WRITES_BEFORE_KILL = 12;

/**
 * Lets one device per user edit, sync and crash at random, then syncs all of them without
 * faults. The first user, who owns the workspace, starts with a guest's work to adopt.
 */
export async function runSimulation(
  seed: number,
  baseUrl: string,
  users: TestUser[],
) {
  const random = new Random(seed);
  const network = new FaultyNetwork(random);
  const editor = new RandomEditor(random);

  async function startDevice(user: TestUser, guestEditCount: number) {
    const storage = createMemoryKeyValueStore();
    const guestStore = await openRecordStore(storage);
    for (let index = 0; index < guestEditCount; index += 1)
      await editor.makeEdit(guestStore);

    const adapter = network.createAdapter(async () => {
      if (random.sampleBoolean(0.2)) await editor.makeEdit(device.app.store);
    });
    const connection = {
      baseUrl,
      adapter,
      token: user.token,
      account: await user.getAccount(),
    };
    const device = new SimulatedDevice(connection, user.workspaceId, storage);
    device.killAfterWrites(random.sampleIndex(MAX_WRITES_BEFORE_KILL));
    await device.startApp();
    return device;
  }

  async function runStep(device: SimulatedDevice) {
    const sample = random.sampleFloat();
    if (sample < 0.45) await editor.makeEdit(device.app.store);
    else if (sample < 0.83) await device.app.engine.syncNow();
    else if (sample < 0.95)
      device.killAfterWrites(random.sampleIndex(MAX_WRITES_BEFORE_KILL));
    else await network.deliverDelayedRequests();
    if (device.isKilled()) await device.restartApp();
  }

  const devices: SimulatedDevice[] = [];
  for (const user of users) {
    devices.push(
      await startDevice(user, devices.length === 0 ? GUEST_EDIT_COUNT : 0),
    );
  }
  for (let step = 0; step < STEP_COUNT; step += 1)
    await runStep(random.sampleItem(devices));

  network.isReliable = true;
  for (const device of devices) {
    if (device.isKilled()) await device.restartApp();
    device.killAfterWrites(Number.POSITIVE_INFINITY);
    await device.app.engine.syncNow();
  }
  await network.deliverDelayedRequests();
  for (const { app } of devices) await app.engine.syncNow();

  return {
    apps: devices.map(({ app }) => app),
    confirmedChanges: editor.confirmedChanges,
  };
}
