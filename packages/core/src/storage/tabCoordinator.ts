import { Mutex } from "async-mutex";

/** Coordinates the app instances that share one storage: the website's tabs. */
export interface TabCoordinator {
  /** Runs `task` while no other task, in any tab, holds `lockName`. Not reentrant. */
  runExclusive<T>(lockName: string, task: () => Promise<T>): Promise<T>;
  /** Tells the other tabs that the stored data of `topic` has changed. */
  publishChange(topic: string): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToChanges(topic: string, listener: () => void): () => void;
}

/** Returns the coordinator of a platform that runs one app instance. */
export function createSingleTabCoordinator(): TabCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(lockName, task) {
      const mutex = mutexes.get(lockName) ?? new Mutex();
      mutexes.set(lockName, mutex);
      return mutex.runExclusive(task);
    },
    publishChange: () => undefined,
    subscribeToChanges: () => () => undefined,
  };
}
