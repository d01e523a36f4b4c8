import { readdirSync } from "node:fs";

const ROUTES_DIRECTORY = new URL("../apps/mobile/src/app", import.meta.url);

/** Returns the URL path of every screen, with `parameterText` in place of each parameter. */
export function listScreenPaths(parameterText: string): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /(^|\/)[^_+/][^/]*\.tsx$/.test(filePath))
    .map((filePath) =>
      `/${filePath}`
        .replace(/\(\w+\)\/|(\/index)?\.tsx$/g, "")
        .replace(/^\/index$/, "/")
        .replace(/\[\w+\]/g, parameterText),
    );
}
