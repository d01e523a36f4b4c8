import { useGlobalSearchParams, usePathname, useSegments } from "expo-router";

/** Returns the current pathname with its query string. */
export function useCurrentPath(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams())
    .filter(([name]) => !segments.includes(`[${name}]`))
    .map(([name, value]) => [name, String(value)]);
  return queryEntries.length > 0
    ? `${pathname}?${new URLSearchParams(queryEntries)}`
    : pathname;
}
