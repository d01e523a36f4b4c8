const PRODUCTION_ENTRY_SOURCE = "/apps/mobile/index.ts";
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/dev\/|^\/(apps|packages)\/[^/]+\/src\/(.+\/)?test\//;

/** Returns the `sources` of a source map that lie in dev/ or in a test directory of the project. */
export function findDevelopmentSources(sources: string[]): string[] {
  // Without this check, a change in Metro's path format would make every bundle pass.
  if (!sources.includes(PRODUCTION_ENTRY_SOURCE)) {
    throw new Error(`Expected sources to include ${PRODUCTION_ENTRY_SOURCE}`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
