import type { TabCoordinator } from "@sheetwright/core/storage/tabCoordinator";

const channel = new BroadcastChannel("sheetwright");

export const tabCoordinator: TabCoordinator = {
  runExclusive: (lockName, task) => navigator.locks.request(lockName, task),
  publishChange: (topic) => channel.postMessage(topic),
  subscribeToChanges(topic, listener) {
    function handleMessage({ data }: MessageEvent): void {
      if (data === topic) listener();
    }
    channel.addEventListener("message", handleMessage);
    return () => channel.removeEventListener("message", handleMessage);
  },
};
