/** `applyUpdate` restarts the app with the downloaded version. */
export type UpdateListener = (applyUpdate: () => void) => void;

/** The app stores update the phone apps. */
export async function watchForUpdates(
  _listener: UpdateListener,
): Promise<void> {}
