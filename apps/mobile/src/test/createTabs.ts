import { createSingleTabCoordinator } from "@sheetwright/core/storage/tabCoordinator";
import { act } from "@testing-library/react-native";

/** Returns the `tabs` dependency, and a function that reports another tab's write to the app. */
export function createTabs() {
  const listeners = new Set<() => void>();
  const tabs = {
    ...createSingleTabCoordinator(),
    subscribeToChanges(_: string, listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function notifyTabs() {
    await act(async () => {
      for (const listener of listeners) listener();
    });
  }

  return { tabs, notifyTabs };
}
