/** A phone gives an app no chance to delay its termination. */
export function useUnloadGuard(_hasUnsavedWork: () => boolean): void {}
