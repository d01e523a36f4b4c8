import {
  createMemoryKeyValueStore,
  type MemoryKeyValueStore,
} from "@sheetwright/core/test/memoryKeyValueStore";
import { openSyncDevice } from "@sheetwright/core/test/syncDevice";

type ServerConnection = Parameters<typeof openSyncDevice>[0];
type AppInstance = Awaited<ReturnType<typeof openSyncDevice>>;

/** A device whose app can be killed between any two storage writes. */
export class SimulatedDevice {
  app!: AppInstance;
  private readonly connection: ServerConnection;
  private readonly workspaceId: string;
  private storage: MemoryKeyValueStore;

  constructor(
    connection: ServerConnection,
    workspaceId: string,
    storage: MemoryKeyValueStore,
  ) {
    this.connection = connection;
    this.workspaceId = workspaceId;
    this.storage = storage;
  }

  killAfterWrites(writeCount: number) {
    this.storage.remainingWriteCount = writeCount;
  }

  isKilled() {
    return this.storage.remainingWriteCount === 0;
  }

  /** Starts again if the app is killed while it starts. */
  async startApp(): Promise<void> {
    try {
      this.app = await openSyncDevice(this.connection, {
        storage: this.storage,
        workspaceId: this.workspaceId,
      });
    } catch (error) {
      if (!this.isKilled()) throw error;
      await this.restartApp();
    }
  }

  /** The new app gets a copy of the storage, so that no task of the old one can still write. */
  async restartApp() {
    this.killAfterWrites(0);
    this.app?.engine.stopSyncing();
    const storage = createMemoryKeyValueStore();
    for (const [key, value] of this.storage.values)
      storage.values.set(key, value);
    this.storage = storage;
    await this.startApp();
  }
}
